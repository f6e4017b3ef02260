import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components/atoms/haptics';
import { LabelChooser } from '@/components/organisms/label-chooser';
import { LabelNameForm } from '@/components/organisms/label-name-form';
import { useAction } from '@/hooks/use-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useMenu } from '@/hooks/use-menu';
import { useOverlays } from '@/hooks/use-overlays';
import type { Label, LabelKind } from '@/lib/labels/label';
import { formatLabelName } from '@/lib/labels/label-names';
import type { LabelUsage } from '@/lib/labels/list-labels';
import {
  useCreateLabelMutation,
  useDeleteLabelMutation,
  useMergeLabelMutation,
  useRenameLabelMutation,
} from '@/store/labels-api';

interface LabelActions {
  createLabel(): void;
  showMenu(label: LabelUsage): void;
}

export function useLabelActions(kind: LabelKind, labels: readonly LabelUsage[]): LabelActions {
  const { t } = useTranslation();
  const runAction = useAction();
  const confirm = useConfirm();
  const openMenu = useMenu();
  const { openSheet } = useOverlays();
  const [requestCreation] = useCreateLabelMutation();
  const [requestRename] = useRenameLabelMutation();
  const [requestMerge] = useMergeLabelMutation();
  const [requestDeletion] = useDeleteLabelMutation();

  function formatName(label: Label): string {
    return formatLabelName(kind, label.name);
  }

  function createLabel(): Promise<unknown> {
    return openSheet<Label>((close) => (
      <LabelNameForm
        kind={kind}
        title={t(`labels.${kind}.new`)}
        submitLabel={t('organise.create')}
        onSubmit={([name]) => requestCreation({ kind, name }).unwrap().then(close)}
      />
    ));
  }

  async function confirmMerge(label: LabelUsage, target: Label, title: string): Promise<void> {
    const names = { name: formatName(label), target: formatName(target) };
    const isConfirmed = await confirm({
      title,
      message: t('organise.mergeMessage', { ...names, count: label.itemCount }),
      confirmLabel: t('organise.mergeConfirm'),
    });
    if (isConfirmed) await requestMerge({ kind, id: label.id, targetId: target.id }).unwrap();
  }

  async function renameLabel(label: LabelUsage): Promise<void> {
    const labelWithName = await openSheet<Label | null>((close) => (
      <LabelNameForm
        kind={kind}
        title={t(`labels.${kind}.rename`)}
        submitLabel={t('organise.rename')}
        initialName={label.name}
        onSubmit={([name]) => requestRename({ kind, id: label.id, name }).unwrap().then(close)}
      />
    ));
    if (!labelWithName) return;
    await confirmMerge(
      label,
      labelWithName,
      t('organise.nameExists', { target: formatName(labelWithName) }),
    );
  }

  async function mergeLabel(label: LabelUsage): Promise<void> {
    const target = await openSheet<Label>((close) => (
      <LabelChooser
        kind={kind}
        title={t('organise.mergeInto', { name: formatName(label) })}
        labels={labels.filter((other) => other.id !== label.id)}
        onChoose={close}
      />
    ));
    if (target)
      await confirmMerge(label, target, t('organise.mergeTitle', { target: formatName(target) }));
  }

  async function deleteLabel(label: LabelUsage): Promise<void> {
    const isConfirmed = await confirm({
      title: t('organise.deleteTitle', { name: formatName(label) }),
      message: t(`labels.${kind}.deleteMessage`, { count: label.itemCount }),
      confirmLabel: t(`labels.${kind}.delete`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await requestDeletion({ kind, id: label.id }).unwrap();
    playHaptic('delete');
  }

  function showMenu(label: LabelUsage): Promise<void> {
    return openMenu({
      title: formatName(label),
      options: [
        { icon: 'edit', label: t('organise.rename'), onSelect: () => renameLabel(label) },
        labels.length > 1 && {
          icon: 'merge',
          label: t('organise.merge'),
          onSelect: () => mergeLabel(label),
        },
        {
          icon: 'delete',
          label: t('common.delete'),
          isDestructive: true,
          onSelect: () => deleteLabel(label),
        },
      ],
    });
  }

  return {
    createLabel: () => void runAction(createLabel),
    showMenu: (label) => void runAction(() => showMenu(label)),
  };
}

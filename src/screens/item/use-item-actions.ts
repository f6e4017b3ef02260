import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components/atoms/haptics';
import { useAction } from '@/hooks/use-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useCopyText } from '@/hooks/use-copy-text';
import { useMenu } from '@/hooks/use-menu';
import { useOverlays } from '@/hooks/use-overlays';
import type { ItemDetail } from '@/lib/items/item-detail';
import { hasText } from '@/lib/items/item-text';
import { useOpenEditDraftMutation, useUpdateDraftFieldsMutation } from '@/store/drafts-api';
import { useAppSelector } from '@/store/hooks';
import {
  useDeleteItemMutation,
  useRerunAIMutation,
  useSetItemPinnedMutation,
} from '@/store/items-api';

interface ItemActions {
  /** Opens the editor, with `body` in place of the item's text when it is given. */
  editItem(body?: string): void;
  /** Null while AI is unavailable or the item has no text. */
  rerunAI: (() => void) | null;
  showMenu(): void;
}

export function useItemActions(item: ItemDetail): ItemActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const confirm = useConfirm();
  const openMenu = useMenu();
  const copyText = useCopyText();
  const { showToast } = useOverlays();
  const [openEditDraft] = useOpenEditDraftMutation();
  const [updateDraftFields] = useUpdateDraftFieldsMutation();
  const [requestRerun] = useRerunAIMutation();
  const [setItemPinned] = useSetItemPinnedMutation();
  const [requestDeletion] = useDeleteItemMutation();
  const canUseAI = useAppSelector((state) => state.settings.aiAvailable) && hasText(item);

  async function editItem(body?: string): Promise<void> {
    const draftId = await openEditDraft(item.id).unwrap();
    if (body !== undefined) await updateDraftFields({ id: draftId, changes: { body } }).unwrap();
    navigation.navigate('Editor', { draftId });
  }

  async function rerunAI(): Promise<void> {
    const isConfirmed =
      Object.keys(item.edits).length === 0 ||
      (await confirm({
        title: t('item.rerunTitle'),
        message: t('item.rerunMessage'),
        confirmLabel: t('item.rerunConfirm'),
        cancelLabel: t('item.rerunDecline'),
      }));
    if (isConfirmed) await requestRerun(item.id).unwrap();
  }

  async function togglePin(): Promise<void> {
    await setItemPinned({ id: item.id, isPinned: !item.isPinned }).unwrap();
    showToast(t(item.isPinned ? 'item.unpinned' : 'item.pinned'));
  }

  async function deleteItem(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('item.deleteTitle', { title: item.title }),
      message: t('item.deleteMessage'),
      confirmLabel: t('item.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await requestDeletion(item.id).unwrap();
    playHaptic('delete');
    showToast(t('item.deleted'));
    // The user can leave while a large item is erased.
    if (navigation.isFocused()) navigation.goBack();
  }

  function askAboutItem(): void {
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Ask', params: { scopeItemId: item.id } }),
    );
  }

  function showMenu(): Promise<void> {
    return openMenu({
      title: item.title,
      options: [
        canUseAI && { icon: 'ask', label: t('item.ask'), onSelect: askAboutItem },
        { icon: 'pin', label: t(item.isPinned ? 'item.unpin' : 'item.pin'), onSelect: togglePin },
        item.body !== '' && {
          icon: 'copy',
          label: t('item.copyText'),
          onSelect: () => copyText(item.body),
        },
        canUseAI && { icon: 'ai', label: t('item.rerun'), onSelect: rerunAI },
        { icon: 'delete', label: t('common.delete'), isDestructive: true, onSelect: deleteItem },
      ],
    });
  }

  return {
    editItem: (body) => void runAction(() => editItem(body)),
    rerunAI: canUseAI ? () => void runAction(rerunAI) : null,
    showMenu: () => void runAction(showMenu),
  };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/atoms/icon-button';
import { Spinner } from '@/components/atoms/spinner';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useMenu } from '@/hooks/use-menu';
import { useOverlays } from '@/hooks/use-overlays';
import { useTransferErrorMessage } from '@/hooks/use-transfer-error-message';
import type { ItemDetail } from '@/lib/items/item-detail';
import { listItemFileTypes, type ItemFileType } from '@/lib/share/share-item';
import { formatDuration } from '@/lib/text/duration';
import { useShareItemMutation } from '@/store/transfer-api';

const ICON_NAMES = { pdf: 'pdf', md: 'document', wav: 'voice' } as const;

interface ShareItemButtonProps {
  item: ItemDetail;
}

export function ShareItemButton({ item }: ShareItemButtonProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useAction();
  const showMenu = useMenu();
  const { showToast } = useOverlays();
  const getErrorMessage = useTransferErrorMessage();
  const [shareItem, { isLoading }] = useShareItemMutation();

  async function shareAs(type: ItemFileType): Promise<void> {
    const { error } = await shareItem({ itemId: item.id, type });
    if (error) showToast(getErrorMessage(error));
  }

  function openMenu(): Promise<void> {
    const durationSec = item.clips.reduce((sum, clip) => sum + clip.durationSec, 0);
    const values = { count: item.pages.length, duration: formatDuration(durationSec) };
    return showMenu({
      title: t('shareItem.title'),
      message: t('shareItem.message'),
      options: listItemFileTypes(item).map((type) => ({
        label: t(`shareItem.${type}.label`),
        description: t(`shareItem.${type}.description`, values),
        icon: ICON_NAMES[type],
        onSelect: () => shareAs(type),
      })),
    });
  }

  return isLoading ? (
    <Spinner label={t('shareItem.preparing')} style={styles.spinner} />
  ) : (
    <IconButton icon="share" label={t('shareItem.title')} onPress={() => runAction(openMenu)} />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TARGET_SIZE, alignItems: 'center' } });

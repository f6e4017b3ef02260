import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/atoms/app-text';
import { Icon, type IconName } from '@/components/atoms/icon';
import { Touchable } from '@/components/atoms/touchable';
import { PageImage } from '@/components/molecules/page-image';
import { GUTTER, RADII, SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDependencies } from '@/hooks/use-dependencies';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';
import type { Draft, DraftPage } from '@/lib/drafts/draft';
import { useMovePageMutation, useRotatePageMutation } from '@/store/scan-api';

import { PageStrip } from './page-strip';
import { ScanHeader } from './scan-header';
import { useRemovePage } from './use-remove-page';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

function ToolButton({ icon, label, isDisabled, onPress }: ToolButtonProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tool, isLargeText && styles.largeTool]}
    >
      <Icon name={icon} />
      <AppText variant="caption" color="textPrimary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

interface PageReviewProps {
  draft: Draft;
  page: DraftPage;
  canRetake: boolean;
  onSelectPage(pageId: string): void;
  onRetake(): void;
  onClose(): void;
}

export function PageReview({
  draft,
  page,
  canRetake,
  onSelectPage,
  onRetake,
  onClose,
}: PageReviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fileStore } = useDependencies().library;
  const marginBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  const runAction = useAction();
  const removePage = useRemovePage(draft);
  const [rotatePage, rotation] = useRotatePageMutation();
  const [movePage] = useMovePageMutation();
  const pageKey = { draftId: draft.id, pageId: page.id };
  const pageIndex = draft.pages.indexOf(page);
  const pageCount = draft.pages.length;
  const title = t('scan.pagePosition', { number: pageIndex + 1, count: pageCount });
  useAnnouncement(title);

  function moveToIndex(targetIndex: number): void {
    void runAction(() => movePage({ ...pageKey, targetIndex }).unwrap());
  }

  return (
    <>
      <ScanHeader title={title} backIcon="back" onBack={onClose} />
      <View style={[styles.frame, { backgroundColor: colors.surfaceRecessed }]}>
        <PageImage uri={fileStore.getUri(page.imagePath)} variant="full" style={styles.image} />
      </View>
      <PageStrip pages={draft.pages} selectedPageId={page.id} onSelectPage={onSelectPage} />
      <View style={[styles.tools, { marginBottom, backgroundColor: colors.surface }]}>
        <ToolButton
          icon="camera"
          label={t('scan.review.retake')}
          isDisabled={!canRetake || rotation.isLoading}
          onPress={onRetake}
        />
        <ToolButton
          icon="rotateRight"
          label={t('scan.review.rotate')}
          isDisabled={rotation.isLoading}
          onPress={() => runAction(() => rotatePage(pageKey).unwrap())}
        />
        <ToolButton
          icon="arrowLeft"
          label={t('scan.review.moveEarlier')}
          isDisabled={pageIndex === 0}
          onPress={() => moveToIndex(pageIndex - 1)}
        />
        <ToolButton
          icon="arrowRight"
          label={t('scan.review.moveLater')}
          isDisabled={pageIndex === pageCount - 1}
          onPress={() => moveToIndex(pageIndex + 1)}
        />
        <ToolButton
          icon="delete"
          label={t('scan.review.remove')}
          onPress={() => removePage(page.id)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: SPACING.sm, padding: GUTTER, borderRadius: RADII.sheet },
  image: { flex: 1 },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: SPACING.md,
    marginHorizontal: SPACING.sm,
    borderRadius: RADII.card,
  },
  tool: {
    width: '20%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: 2,
  },
  largeTool: { width: '33%', paddingVertical: SPACING.sm },
});

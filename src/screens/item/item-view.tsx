import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/atoms/app-text';
import { FadeIn } from '@/components/atoms/fade-in';
import { IconButton } from '@/components/atoms/icon-button';
import { Notice } from '@/components/molecules/notice';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { GUTTER, SPACING } from '@/constants/theme';
import { joinCaptions, useItemCaptions } from '@/hooks/use-item-captions';
import type { ItemDetail } from '@/lib/items/item-detail';
import type { Passage } from '@/lib/items/passage';
import { PageStrip } from '@/screens/page-viewer/page-strip';
import { MemoPlayer } from '@/screens/playback/memo-player';
import { TranscribeButton } from '@/screens/playback/transcribe-button';

import { ConflictNotice } from './conflict-notice';
import { LabelChips } from './label-chips';
import { RelatedItems } from './related-items';
import { ShareItemButton } from './share-item-button';
import { SummaryCard } from './summary-card';
import { TextSection } from './text-section';
import { useItemActions } from './use-item-actions';

/** How much of the text before a highlight stays in view. */
const HIGHLIGHT_TOP_MARGIN = 160;
const SCROLL_EVENT_INTERVAL_MS = 16;

interface ItemViewProps {
  item: ItemDetail;
  passage?: Passage;
}

export function ItemView({ item, passage }: ItemViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useItemCaptions();
  const { editItem, rerunAI, showMenu } = useItemActions(item);
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const scrollView = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const [textY, setTextY] = useState<number | null>(null);
  const [highlightY, setHighlightY] = useState<number | null>(null);
  const [headingHeight, setHeadingHeight] = useState(Infinity);
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);

  useEffect(() => {
    if (textY === null || highlightY === null || hasScrolled.current) return;
    hasScrolled.current = true;
    scrollView.current?.scrollTo({
      y: Math.max(textY + highlightY - HIGHLIGHT_TOP_MARGIN, 0),
      animated: false,
    });
  }, [textY, highlightY]);

  const { id, source, body, pages, clips } = item;
  const hasBody = /\S/.test(body);
  const pageIndex = passage?.pageIndex ?? null;
  const passagePage = pageIndex === null ? undefined : pages[pageIndex];

  return (
    <>
      <ScreenHeader
        onBack={navigation.goBack}
        title={
          isHeadingHidden && (
            <FadeIn>
              <AppText variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {item.title}
              </AppText>
            </FadeIn>
          )
        }
      >
        <IconButton icon="edit" label={t('item.edit')} onPress={editItem} />
        <ShareItemButton item={item} />
        <IconButton icon="more" label={t('item.more')} onPress={showMenu} />
      </ScreenHeader>
      <ScrollView
        ref={scrollView}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={(event) => setIsHeadingHidden(event.nativeEvent.contentOffset.y > headingHeight)}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <View
          style={styles.heading}
          onLayout={(event) => setHeadingHeight(event.nativeEvent.layout.height)}
        >
          <AppText variant="overline" color={source}>
            {joinCaptions(
              t(`sources.${source}`),
              formatDateTime(item.createdAt),
              item.isPinned && t('home.groups.pinned'),
            )}
          </AppText>
          <AppText role="heading" variant="display" selectable>
            {item.title}
          </AppText>
        </View>
        <LabelChips item={item} />
        {item.conflictOfId !== null && (
          <ConflictNotice itemId={id} originalId={item.conflictOfId} />
        )}
        <SummaryCard item={item} onRerun={rerunAI} />
        <PageStrip pages={pages} />
        {clips.length > 0 && <MemoPlayer clips={clips} />}
        <View style={styles.text} onLayout={(event) => setTextY(event.nativeEvent.layout.y)}>
          {passagePage && pageIndex !== null && (
            <TextSection
              heading={t('item.pageText', { number: pageIndex + 1 })}
              text={passagePage.ocrText}
              highlight={passage}
              onHighlightLayout={setHighlightY}
            />
          )}
          {hasBody ? (
            <TextSection
              heading={t('item.fullText')}
              text={body}
              highlight={pageIndex === null ? passage : undefined}
              onHighlightLayout={setHighlightY}
            />
          ) : (
            <Notice message={t(clips.length > 0 ? 'item.noTranscript' : 'item.noText')} />
          )}
        </View>
        {clips.length > 0 && (
          <TranscribeButton clips={clips} hasText={hasBody} onTranscript={editItem} />
        )}
        <RelatedItems itemId={id} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
  heading: { gap: SPACING.xs },
  text: { gap: SPACING.md },
});

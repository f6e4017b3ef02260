import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { SPACING } from '@/constants/theme';
import { getTranscriptText, type Transcript } from '@/lib/recording/transcript';

/** Within this distance of the end, the view keeps following new words. */
const FOLLOW_DISTANCE = 48;
/** The transcript is already larger than reading text, and this scale matches it at 200%. */
const MAX_FONT_SCALE = 1.6;

interface LiveTranscriptProps {
  transcript: Transcript;
  /** Shown until the first word arrives. */
  hint: string | null;
  /** Notices. They follow the last word, so that they scroll into view at any text size. */
  children: ReactNode;
}

export function LiveTranscript({ transcript, hint, children }: LiveTranscriptProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const isFollowing = useRef(true);
  const lastOffset = useRef(0);
  const textHeight = useRef(0);
  const hasWords = getTranscriptText(transcript) !== '';

  /** Only a scroll upwards stops the following, because new words also move the end away. */
  function updateFollowing({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd < FOLLOW_DISTANCE) isFollowing.current = true;
    else if (contentOffset.y < lastOffset.current) isFollowing.current = false;
    lastOffset.current = contentOffset.y;
  }

  /** The offset is clamped to the end, unless a notice is so tall that its title would be hidden. */
  function scrollPastText(): void {
    if (isFollowing.current)
      scrollView.current?.scrollTo({ y: textHeight.current, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => updateFollowing(nativeEvent)}
      onContentSizeChange={scrollPastText}
      contentContainerStyle={styles.content}
      style={styles.scrollView}
    >
      {hasWords && (
        <AppText
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onLayout={({ nativeEvent }) => {
            textHeight.current = nativeEvent.layout.height;
            scrollPastText();
          }}
          style={styles.text}
        >
          {transcript.finalText}
          <AppText color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
            {transcript.interimText}
          </AppText>
        </AppText>
      )}
      {children}
      {!hasWords && hint && (
        <AppText color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
          {hint}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  text: { fontSize: 20, lineHeight: 30 },
});

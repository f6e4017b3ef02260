import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { SPACING } from '@/constants/theme';
import { getTranscriptText, type Transcript } from '@/lib/recording/transcript';

/** Within this distance of the end, the view keeps following new words. */
const FOLLOW_DISTANCE = 48;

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
  const hasWords = getTranscriptText(transcript) !== '';

  function updateFollowing({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    isFollowing.current = distanceToEnd < FOLLOW_DISTANCE;
  }

  return (
    <ScrollView
      ref={scrollView}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => updateFollowing(nativeEvent)}
      onContentSizeChange={() => {
        if (hasWords && isFollowing.current) scrollView.current?.scrollToEnd({ animated: false });
      }}
      contentContainerStyle={styles.content}
      style={styles.scrollView}
    >
      {hasWords && (
        <AppText style={styles.text}>
          {transcript.finalText}
          <AppText color="textSecondary" style={styles.text}>
            {transcript.interimText}
          </AppText>
        </AppText>
      )}
      {children}
      {!hasWords && hint && (
        <AppText color="textSecondary" style={styles.text}>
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

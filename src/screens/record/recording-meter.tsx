import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { FONTS, RADII, SOURCE_ACCENTS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { MAX_RECORDING_MS, type RecordingPhase } from '@/lib/recording/recording-state';
import { formatDuration } from '@/lib/text/duration';
import { Waveform } from '@/screens/playback/waveform';

const BAR_PITCH = 7.5;
const LIMIT_TEXT = formatDuration(MAX_RECORDING_MS / 1000);

interface RecordingMeterProps {
  phase: RecordingPhase;
  elapsedMs: number;
  recentLevels: readonly number[];
  waveformHeight: number;
}

/** The status, the timer, and the input level scrolling in from the right. */
export function RecordingMeter({
  phase,
  elapsedMs,
  recentLevels,
  waveformHeight,
}: RecordingMeterProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const isRecording = phase === 'recording';
  const elapsed = formatDuration(elapsedMs / 1000);
  const barCount = Math.floor(width / BAR_PITCH);
  const levels = Array.from({ length: barCount }, (_, index) => recentLevels.at(index - barCount));
  const accentColor = isRecording ? SOURCE_ACCENTS.voice : colors.textSecondary;

  return (
    <View style={styles.meter}>
      <View style={styles.status}>
        <View style={[styles.dot, { backgroundColor: accentColor }]} />
        <AppText role="heading" variant="overline" color={isRecording ? 'voice' : 'textSecondary'}>
          {t(`record.status.${phase}`)}
        </AppText>
      </View>
      <View
        accessible
        role="timer"
        aria-label={t('record.timerLabel', { elapsed, limit: LIMIT_TEXT })}
        style={styles.timer}
      >
        <AppText maxFontSizeMultiplier={1} style={styles.elapsed}>
          {elapsed.padStart(LIMIT_TEXT.length, '0')}
        </AppText>
        <AppText variant="mono">{t('record.limit', { limit: LIMIT_TEXT })}</AppText>
      </View>
      <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Waveform
          levels={levels.map((level) => level ?? 0)}
          width={width}
          height={waveformHeight}
          barWidth={4}
          splitIndex={isRecording ? Math.max(0, barCount - recentLevels.length) : barCount}
          leadingColor={colors.track}
          trailingColor={SOURCE_ACCENTS.voice}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACING.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: RADII.full },
  timer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  elapsed: { fontFamily: FONTS.monoMedium, fontSize: 56, lineHeight: 68 },
});

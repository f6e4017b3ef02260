import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Card } from '@/components/atoms/card';
import { Icon } from '@/components/atoms/icon';
import { Touchable } from '@/components/atoms/touchable';
import { Notice } from '@/components/molecules/notice';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { AudioClip } from '@/lib/items/item-content';
import { getMemoDurationSec } from '@/lib/recording/memo-timeline';
import { formatDuration } from '@/lib/text/duration';
import { useListMissingAudioQuery } from '@/store/recording-api';

import { SeekBar } from './seek-bar';
import { useMemoPlayback } from './use-memo-playback';

/** Above this scale the figures would leave no room for the waveform at 320 pt. */
const MAX_FONT_SCALE = 1.4;

interface MemoPlayerProps {
  clips: readonly AudioClip[];
}

/** Plays `clips` as one memo, skipping those whose file is missing. */
export function MemoPlayer({ clips }: MemoPlayerProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: missingPaths = [] } = useListMissingAudioQuery(clips.map((clip) => clip.filePath));
  const storedClips = clips.filter((clip) => !missingPaths.includes(clip.filePath));
  const playback = useMemoPlayback(storedClips);
  const [scrubPositionSec, setScrubPositionSec] = useState<number | null>(null);
  const positionSec = scrubPositionSec ?? playback.positionSec;
  const action = playback.isPlaying ? 'pause' : 'play';

  if (clips.length === 0) return null;
  if (storedClips.length === 0) {
    return (
      <Notice icon="fileError" title={t('player.missingTitle')} message={t('player.missing')} />
    );
  }

  return (
    <View style={styles.container}>
      <Card background="voiceBackground" style={styles.player}>
        <Touchable
          aria-label={t(`player.${action}`)}
          onPress={playback.togglePlayback}
          style={[styles.playButton, { backgroundColor: colors.primary }]}
        >
          <Icon name={action} size={18} color="onPrimary" isFilled />
        </Touchable>
        <SeekBar
          clips={storedClips}
          positionSec={positionSec}
          onScrub={setScrubPositionSec}
          onSeek={playback.seekTo}
        />
        <View aria-hidden style={styles.times}>
          <AppText variant="mono" color="voice" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatDuration(positionSec)}
          </AppText>
          <AppText variant="mono" color="voice" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatDuration(getMemoDurationSec(storedClips))}
          </AppText>
        </View>
        <Touchable
          aria-label={t('player.rateLabel', { rate: playback.rate })}
          onPress={playback.selectNextRate}
          style={styles.rateButton}
        >
          <View style={[styles.rateBadge, { backgroundColor: colors.surface }]}>
            <AppText variant="mono" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t('player.rate', { rate: playback.rate })}
            </AppText>
          </View>
        </Touchable>
      </Card>
      {playback.hasFailed && <Notice tone="danger" message={t('player.failed')} />}
      {missingPaths.length > 0 && <Notice icon="fileError" message={t('player.partlyMissing')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  player: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14 },
  playButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  times: { alignItems: 'flex-end' },
  rateButton: { minWidth: 46, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  rateBadge: { alignItems: 'center', padding: SPACING.xs, borderRadius: RADII.chip },
});

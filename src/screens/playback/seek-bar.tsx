import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TARGET_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { AudioClip } from '@/lib/items/item-content';
import { getMemoDurationSec, getMemoLevels } from '@/lib/recording/memo-timeline';
import { formatDuration } from '@/lib/text/duration';

import { Waveform } from './waveform';

const BAR_PITCH = 5.5;
const DRAG_THRESHOLD = 6;
const ACCESSIBILITY_STEP_SEC = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** Appended to a hexadecimal colour: 30% opacity. */
const UNPLAYED_ALPHA = '4D';

interface SeekBarProps {
  clips: readonly AudioClip[];
  positionSec: number;
  /** Receives the position under the finger during a drag, and null when the drag ends. */
  onScrub(positionSec: number | null): void;
  onSeek(positionSec: number): void;
}

export function SeekBar({ clips, positionSec, onScrub, onSeek }: SeekBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const durationSec = getMemoDurationSec(clips);
  const levels = getMemoLevels(clips, Math.floor(width / BAR_PITCH));

  const clampPosition = (seconds: number): number => Math.min(durationSec, Math.max(0, seconds));
  const getPositionAt = (x: number): number => clampPosition((x / width) * durationSec);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onScrub(getPositionAt(x)))
    .onEnd(({ x }) => onSeek(getPositionAt(x)))
    .onFinalize(() => onScrub(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x }, isSuccess) => isSuccess && onSeek(getPositionAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationSec)}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={t('player.positionValue', {
          position: formatDuration(positionSec),
          duration: formatDuration(durationSec),
        })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const direction = actionName === 'increment' ? 1 : -1;
          onSeek(clampPosition(positionSec + direction * ACCESSIBILITY_STEP_SEC));
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.bar}
      >
        <Waveform
          levels={levels}
          width={width}
          height={32}
          barWidth={3}
          splitIndex={Math.ceil((positionSec / durationSec) * levels.length)}
          leadingColor={colors.voice}
          trailingColor={colors.voice + UNPLAYED_ALPHA}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: MIN_TARGET_SIZE, justifyContent: 'center', overflow: 'hidden' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Icon } from '@/components/atoms/icon';
import { Touchable } from '@/components/atoms/touchable';
import { COLORS, RADII, SOURCE_ACCENTS, SPACING } from '@/constants/theme';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { ColorSchemeContext, useTheme } from '@/hooks/use-theme';
import type { RecordingPhase } from '@/lib/recording/recording-state';

const HALO_SIZE = 100;
const MAIN_BUTTON_SIZE = 80;
const SIDE_BUTTON_SIZE = 56;

interface RecordingControlsProps {
  phase: RecordingPhase;
  onStart(): void;
  onPause(): void;
  onStop(): void;
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <AppText aria-hidden variant="overline" maxFontSizeMultiplier={1.5}>
      {text}
    </AppText>
  );
}

export function RecordingControls({
  phase,
  onStart,
  onPause,
  onStop,
}: RecordingControlsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const guardPress = useDoubleTapGuard();
  const isIdle = phase === 'idle';
  const isRecording = phase === 'recording';
  const sideLabel = t(isRecording ? 'record.pause' : 'record.resume');

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {!isIdle && (
          <Touchable
            aria-label={sideLabel}
            onPress={() => guardPress(isRecording ? onPause : onStart)}
            style={styles.control}
          >
            <View style={styles.halo}>
              <View style={[styles.sideButton, { backgroundColor: colors.surface }]}>
                <Icon
                  name={isRecording ? 'pause' : 'voice'}
                  color={isRecording ? 'textPrimary' : 'voice'}
                  isFilled
                />
              </View>
            </View>
            <Caption text={sideLabel} />
          </Touchable>
        )}
      </View>
      <Touchable
        aria-label={t(isIdle ? 'record.start' : 'record.stop')}
        onPress={() => guardPress(isIdle ? onStart : onStop)}
        style={styles.control}
      >
        <View style={[styles.halo, { backgroundColor: colors.voiceBackground }]}>
          <View style={styles.mainButton}>
            {/* The accent is the same in both schemes, so its icon is always dark. */}
            <ColorSchemeContext value="light">
              {isIdle ? (
                <Icon name="voice" size={32} isFilled />
              ) : (
                <View style={styles.stopGlyph} />
              )}
            </ColorSchemeContext>
          </View>
        </View>
        <Caption text={t(isIdle ? 'record.startCaption' : 'record.stop')} />
      </Touchable>
      <View style={styles.side} />
    </View>
  );
}

const centredDisc = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADII.full,
} as const;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  side: { flex: 1, alignItems: 'center' },
  control: { alignItems: 'center', gap: SPACING.sm },
  halo: { ...centredDisc, width: HALO_SIZE, height: HALO_SIZE },
  mainButton: {
    ...centredDisc,
    width: MAIN_BUTTON_SIZE,
    height: MAIN_BUTTON_SIZE,
    backgroundColor: SOURCE_ACCENTS.voice,
  },
  sideButton: { ...centredDisc, width: SIDE_BUTTON_SIZE, height: SIDE_BUTTON_SIZE },
  stopGlyph: {
    width: 26,
    height: 26,
    borderRadius: RADII.chip,
    backgroundColor: COLORS.light.textPrimary,
  },
});

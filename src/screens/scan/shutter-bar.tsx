import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/atoms/touchable';
import { GUTTER, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import type { Shutter } from './use-shutter';

const SHUTTER_SIZE = 74;

interface ShutterBarProps {
  shutter: Shutter;
  isDisabled?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ShutterBar({
  shutter,
  isDisabled = false,
  leading,
  trailing,
}: ShutterBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.leading}>{leading}</View>
      <Touchable
        aria-label={t('scan.shutter')}
        disabled={isDisabled || !shutter.isReady || shutter.isCapturing}
        onPress={shutter.capturePhoto}
        style={[styles.ring, { borderColor: colors.primary }]}
      >
        <View style={[styles.disc, { backgroundColor: colors.primary }]}>
          {shutter.isCapturing && <ActivityIndicator color={colors.onPrimary} />}
        </View>
      </Touchable>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
  },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flex: 1, alignItems: 'flex-end' },
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADII.full,
  },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});

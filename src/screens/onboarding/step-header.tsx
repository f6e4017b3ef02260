import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/atoms/icon-button';
import { GUTTER, RADII } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

const STEPS = [1, 2, 3] as const;

export type Step = (typeof STEPS)[number];

export function StepHeader({ step, onBack }: { step: Step; onBack(): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const progressLabel = t('onboarding.progress', { step, stepCount: STEPS.length });
  useAnnouncement(progressLabel);

  return (
    <View style={styles.header}>
      {step > 1 && (
        <IconButton icon="back" label={t('common.back')} onPress={onBack} style={styles.back} />
      )}
      <View accessible role="progressbar" aria-label={progressLabel} style={styles.segments}>
        {STEPS.map((segment) => (
          <View
            key={segment}
            style={[
              styles.segment,
              { backgroundColor: segment <= step ? colors.primary : colors.track },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: GUTTER },
  back: { marginLeft: -10 },
  segments: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 4, borderRadius: RADII.full },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface QuestionBubbleProps {
  text: string;
  scopeTitle?: string | null;
}

export function QuestionBubble({ text, scopeTitle }: QuestionBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.question}>
      {scopeTitle && (
        <AppText variant="caption" numberOfLines={1}>
          {t('ask.about', { title: scopeTitle })}
        </AppText>
      )}
      <View style={[styles.bubble, { backgroundColor: colors.primary }]}>
        <AppText selectable color="onPrimary">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { alignSelf: 'flex-end', alignItems: 'flex-end', maxWidth: '86%', gap: SPACING.xs },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.card,
    borderBottomRightRadius: SPACING.xs,
  },
});

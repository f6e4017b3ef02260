import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Icon } from '@/components/atoms/icon';
import { ListGroup } from '@/components/molecules/list-group';
import { SPACING } from '@/constants/theme';

export const BASIC_FEATURES = ['scan', 'record', 'keywordSearch', 'sync'] as const;
export const AI_FEATURES = ['organise', 'meaningSearch', 'ask'] as const;

interface FeatureListProps {
  title: string;
  features: readonly (typeof BASIC_FEATURES | typeof AI_FEATURES)[number][];
  isAvailable: boolean;
  footnote?: string;
}

export function FeatureList({
  title,
  features,
  isAvailable,
  footnote,
}: FeatureListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={title} footnote={footnote}>
      <View style={styles.list}>
        {features.map((feature) => (
          <View key={feature} style={styles.row}>
            <Icon
              name={isAvailable ? 'check' : 'ai'}
              size={18}
              color={isAvailable ? 'success' : 'textSecondary'}
            />
            <AppText color={isAvailable ? 'textPrimary' : 'textSecondary'} style={styles.name}>
              {t(`aiStatus.features.${feature}`)}
            </AppText>
          </View>
        ))}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});

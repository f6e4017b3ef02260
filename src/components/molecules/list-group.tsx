import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Card } from '@/components/atoms/card';
import { SPACING } from '@/constants/theme';

import { SectionLabel } from './section-label';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function ListGroup({ title, footnote, children }: ListGroupProps): ReactElement {
  return (
    <View>
      {title && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.card}>{children}</Card>
      {footnote && (
        <AppText variant="secondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, paddingHorizontal: 14 },
  footnote: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});

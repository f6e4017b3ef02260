import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { SPACING } from '@/constants/theme';

interface PageHeadingProps {
  overline?: string;
  title: string;
  message: string;
}

export function PageHeading({ overline, title, message }: PageHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {overline && <AppText variant="overline">{overline}</AppText>}
      <AppText role="heading" variant="display" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  title: { maxWidth: 330 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Icon } from '@/components/atoms/icon';
import { IconTile } from '@/components/atoms/icon-tile';
import { Touchable } from '@/components/atoms/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';
import type { Citation } from '@/lib/chat/citations';

interface CitationRowProps {
  citation: Citation;
  number: number;
}

export function CitationRow({ citation, number }: CitationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, { backgroundColor: useTheme().colors.background }];

  if (citation.isDeleted) {
    return (
      <View style={rowStyle}>
        {!isLargeText && <IconTile icon="delete" size={36} />}
        <AppText variant="secondary" style={styles.text}>
          {t('ask.deletedSource')}
        </AppText>
      </View>
    );
  }

  const { itemId, title, source, quote, passage } = citation;
  const caption = quote === null ? t('ask.changedSource') : t('ask.quote', { quote });
  return (
    <Touchable
      aria-label={t('ask.source', { number, title, caption })}
      onPress={() => navigation.navigate('Item', { itemId, passage: passage ?? undefined })}
      style={rowStyle}
    >
      {!isLargeText && <IconTile icon={source} source={source} size={36} />}
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={isLargeText ? 3 : 1}>
          {title}
        </AppText>
        <AppText variant="secondary" numberOfLines={isLargeText ? 4 : 2}>
          {caption}
        </AppText>
      </View>
      <AppText variant="mono">{number}</AppText>
      <Icon name="chevronRight" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.sm,
    borderRadius: RADII.tile,
  },
  text: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppTextInput } from '@/components/atoms/app-text-input';
import { Card } from '@/components/atoms/card';
import { Icon } from '@/components/atoms/icon';
import { IconButton } from '@/components/atoms/icon-button';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { SearchMode } from '@/lib/search/search-types';

interface SearchFieldProps {
  value: string;
  mode: SearchMode;
  onChange(value: string): void;
}

export function SearchField({ value, mode, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.field}>
      <Icon name="search" size={20} color="textSecondary" />
      <AppTextInput
        label={t('search.field')}
        placeholder={t(isLargeText ? 'tabs.Search' : `search.placeholder.${mode}`)}
        variant="rowTitle"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          size={18}
          color="textSecondary"
          label={t('search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 0,
    paddingLeft: 14,
  },
  input: { flex: 1, minHeight: 48 },
});

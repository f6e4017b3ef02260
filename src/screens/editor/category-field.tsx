import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AIMarker } from '@/components/atoms/ai-marker';
import { AppText } from '@/components/atoms/app-text';
import { Icon } from '@/components/atoms/icon';
import { Touchable } from '@/components/atoms/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useOverlays } from '@/hooks/use-overlays';
import { useTheme } from '@/hooks/use-theme';
import { UNCATEGORISED_NAME } from '@/lib/drafts/draft';
import { useAppSelector } from '@/store/hooks';
import { useListLabelCountsQuery } from '@/store/labels-api';

import { CategoryPicker } from './category-picker';

interface CategoryFieldProps {
  categoryName: string | null;
  isFromAI: boolean;
  onChange(categoryName: string | null): void;
}

export function CategoryField({
  categoryName,
  isFromAI,
  onChange,
}: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runAction = useAction();
  const { openSheet } = useOverlays();
  const { data: categories = [] } = useListLabelCountsQuery('category');
  const isAIAvailable = useAppSelector((state) => state.settings.aiAvailable);

  function formatCategory(name: string | null): string {
    if (name === null) return t(isAIAvailable ? 'editor.letAIChoose' : 'editor.noCategory');
    return name === UNCATEGORISED_NAME ? t('labels.uncategorised') : name;
  }

  async function chooseCategory(): Promise<void> {
    const names = [
      ...new Set([null, ...categories.map(({ name }) => name), categoryName, UNCATEGORISED_NAME]),
    ];
    const options = names.map((name) => ({ label: formatCategory(name), categoryName: name }));
    const choice = await openSheet<string | null>((close) => (
      <CategoryPicker
        options={options}
        initialIndex={names.indexOf(categoryName)}
        onChoose={close}
      />
    ));
    if (choice !== undefined) onChange(choice);
  }

  const label = `${t('editor.category')}, ${formatCategory(categoryName)}`;
  return (
    <Touchable
      aria-label={isFromAI ? t('item.chosenByAI', { label }) : label}
      onPress={() => runAction(chooseCategory)}
      style={[styles.field, { backgroundColor: colors.surface }]}
    >
      <Icon name="category" />
      <View style={styles.text}>
        <View style={styles.label}>
          <AppText variant="rowTitle">{t('editor.category')}</AppText>
          {isFromAI && <AIMarker />}
        </View>
        <AppText color={categoryName === null ? 'textSecondary' : 'textPrimary'}>
          {formatCategory(categoryName)}
        </AppText>
      </View>
      <Icon name="chevronDown" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

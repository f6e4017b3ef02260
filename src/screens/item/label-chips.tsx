import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/atoms/chip';
import { ChipRow } from '@/components/atoms/chip-row';
import type { ItemDetail } from '@/lib/items/item-detail';
import { formatLabelName } from '@/lib/labels/label-names';
import type { TabRoutes } from '@/navigation/routes';

import { getAIFields } from './ai-fields';

/** The item's category and tags. A sparkle marks what AI chose, until the user edits it. */
export function LabelChips({ item }: { item: ItemDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { category, tags } = item;
  const categoryName = category?.name ?? t('labels.uncategorised');
  const { category: isCategoryFromAI, tags: areTagsFromAI } = getAIFields(item);

  function openSearch(params: TabRoutes['Search']): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Search', params }));
  }

  return (
    <ChipRow>
      <Chip
        label={categoryName}
        accessibilityLabel={
          isCategoryFromAI ? t('item.chosenByAI', { label: categoryName }) : categoryName
        }
        icon={isCategoryFromAI ? 'ai' : 'category'}
        onPress={() => openSearch({ categoryId: category?.id ?? null })}
      />
      {tags.map(({ tag }, index) => {
        const label = formatLabelName('tag', tag.name);
        return (
          <Chip
            key={tag.id}
            tone="recessed"
            isSmall
            label={label}
            accessibilityLabel={areTagsFromAI ? t('item.chosenByAI', { label }) : label}
            icon={areTagsFromAI && index === 0 ? 'ai' : undefined}
            onPress={() => openSearch({ tagId: tag.id })}
          />
        );
      })}
    </ChipRow>
  );
}

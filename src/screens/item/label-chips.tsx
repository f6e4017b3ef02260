import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/atoms/chip';
import { ChipRow } from '@/components/atoms/chip-row';
import type { ItemDetail } from '@/lib/items/item-detail';
import { formatLabelName } from '@/lib/labels/label-names';
import type { TabRoutes } from '@/navigation/routes';

/** The item's category and tags. A sparkle marks each one that AI chose and the user has not edited. */
export function LabelChips({ item }: { item: ItemDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { category, tags, edits } = item;

  function renderChip(
    label: string,
    isFromAI: boolean,
    params: NonNullable<TabRoutes['Search']>,
  ): ReactElement {
    const isTag = params.tagId !== undefined;
    return (
      <Chip
        key={params.tagId}
        label={label}
        accessibilityLabel={isFromAI ? t('item.chosenByAI', { label }) : label}
        tone={isTag ? 'recessed' : 'surface'}
        icon={isTag ? undefined : 'category'}
        trailingIcon={isFromAI ? 'ai' : undefined}
        onPress={() =>
          navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Search', params }))
        }
      />
    );
  }

  return (
    <ChipRow>
      {renderChip(
        category?.name ?? t('labels.uncategorised'),
        category !== null && edits.category === undefined,
        {
          categoryId: category?.id ?? null,
        },
      )}
      {tags.map(({ tag }) =>
        renderChip(formatLabelName('tag', tag.name), edits.tags === undefined, { tagId: tag.id }),
      )}
    </ChipRow>
  );
}

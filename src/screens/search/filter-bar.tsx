import { useIsFocused } from '@react-navigation/native';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/atoms/chip';
import { ListRow } from '@/components/molecules/list-row';
import { LabelChooser } from '@/components/organisms/label-chooser';
import { GUTTER, SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useMenu } from '@/hooks/use-menu';
import { useOverlays } from '@/hooks/use-overlays';
import { DATE_PRESETS, type DayRange } from '@/lib/dates/date-range';
import { ITEM_SOURCES } from '@/lib/items/item-content';
import type { LabelKind } from '@/lib/labels/label';
import { formatLabelName } from '@/lib/labels/label-names';
import { useListLabelCountsQuery } from '@/store/labels-api';

import { DateRangePicker } from './date-range-picker';
import type { SelectedFilters } from './use-search-state';

interface FilterBarProps {
  filters: SelectedFilters;
  onChange(filters: SelectedFilters): void;
}

interface FilterControl {
  key: keyof SelectedFilters;
  /** The chosen value in words, or null while the filter is off. */
  valueLabel: string | null;
  chooseValue(): Promise<void>;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useAction();
  const openMenu = useMenu();
  const { openSheet } = useOverlays();
  const options = { skip: !useIsFocused() };
  const { data: categories } = useListLabelCountsQuery('category', options);
  const { data: tags } = useListLabelCountsQuery('tag', options);
  const labelsByKind = { category: categories, tag: tags };

  function formatLabel(kind: LabelKind, id: string | null | undefined): string | null {
    if (id === undefined) return null;
    if (id === null) return t('labels.uncategorised');
    const label = labelsByKind[kind]?.find((candidate) => candidate.id === id);
    return label ? formatLabelName(kind, label.name) : t(`search.filters.${kind}Id`);
  }

  function formatDates(dates: SelectedFilters['dates']): string | null {
    if (typeof dates !== 'object') return dates ? t(`search.presets.${dates}`) : null;
    const days = [...new Set([dates.firstDay, dates.lastDay])];
    return days.map((day) => dayjs(day).format(t('dates.dateWithYear'))).join(' – ');
  }

  async function chooseLabel(kind: LabelKind): Promise<void> {
    const id = await openSheet<string | null>((close) => (
      <LabelChooser
        kind={kind}
        title={t(`search.filters.${kind}Id`)}
        labels={labelsByKind[kind] ?? []}
        onChoose={(label) => close(label.id)}
      >
        {kind === 'category' && (
          <ListRow
            title={t('labels.uncategorised')}
            hasChevron={false}
            onPress={() => close(null)}
          />
        )}
      </LabelChooser>
    ));
    if (id !== undefined) onChange({ ...filters, [`${kind}Id`]: id });
  }

  function chooseSource(): Promise<void> {
    return openMenu({
      title: t('search.filters.source'),
      options: ITEM_SOURCES.map((source) => ({
        icon: source,
        label: t(`sources.${source}`),
        onSelect: () => onChange({ ...filters, source }),
      })),
    });
  }

  async function chooseCustomDates(): Promise<void> {
    const dates = await openSheet<DayRange>((close) => <DateRangePicker onChoose={close} />);
    if (dates) onChange({ ...filters, dates });
  }

  function chooseDates(): Promise<void> {
    const presets = DATE_PRESETS.map((dates) => ({
      label: t(`search.presets.${dates}`),
      onSelect: () => onChange({ ...filters, dates }),
    }));
    return openMenu({
      title: t('search.filters.dates'),
      options: [...presets, { label: t('search.customOption'), onSelect: chooseCustomDates }],
    });
  }

  const controls: FilterControl[] = [
    {
      key: 'categoryId',
      valueLabel: formatLabel('category', filters.categoryId),
      chooseValue: () => chooseLabel('category'),
    },
    {
      key: 'tagId',
      valueLabel: formatLabel('tag', filters.tagId),
      chooseValue: () => chooseLabel('tag'),
    },
    {
      key: 'source',
      valueLabel: filters.source ? t(`sources.${filters.source}`) : null,
      chooseValue: chooseSource,
    },
    { key: 'dates', valueLabel: formatDates(filters.dates), chooseValue: chooseDates },
  ];
  const activeKeys = controls.filter(({ valueLabel }) => valueLabel !== null).map(({ key }) => key);

  return (
    // Active filters lead, and the key scrolls the row back to them when they change.
    <ScrollView
      key={activeKeys.join()}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {controls.map(
        ({ key, valueLabel }) =>
          valueLabel !== null && (
            <Chip
              key={key}
              tone="selected"
              trailingIcon="close"
              label={valueLabel}
              accessibilityLabel={t('search.removeFilter', { name: valueLabel })}
              onPress={() => onChange({ ...filters, [key]: undefined })}
            />
          ),
      )}
      {controls.map(
        ({ key, valueLabel, chooseValue }) =>
          valueLabel === null && (
            <Chip
              key={key}
              trailingIcon="chevronDown"
              label={t(`search.filters.${key}`)}
              onPress={() => runAction(chooseValue)}
            />
          ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  chips: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/atoms/button';
import { IconButton } from '@/components/atoms/icon-button';
import { EmptyState } from '@/components/molecules/empty-state';
import { LoadError } from '@/components/molecules/load-error';
import { LoadingState } from '@/components/molecules/loading-state';
import { Screen } from '@/components/molecules/screen';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { SegmentedControl } from '@/components/molecules/segmented-control';
import { GUTTER, RADII, SPACING } from '@/constants/theme';
import type { LabelKind } from '@/lib/labels/label';
import { formatLabelName } from '@/lib/labels/label-names';
import type { LabelUsage } from '@/lib/labels/list-labels';
import type { TabRoutes } from '@/navigation/routes';

import { LabelRow } from './label-row';
import { useLabelActions } from './use-label-actions';
import { useLabelUsage } from './use-label-usage';

const LABEL_KINDS = ['category', 'tag'] as const;

export function OrganiseScreen({
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Organise'>): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<LabelKind>('category');
  const { labels, uncategorised, isError, refetch } = useLabelUsage(kind);
  const { createLabel, showMenu } = useLabelActions(kind, labels ?? []);
  const list = useRef<FlatList<LabelUsage>>(null);
  useScrollToTop(list);
  const maxItemCount = Math.max(labels?.[0]?.itemCount ?? 0, uncategorised?.itemCount ?? 0);

  function renderEmptyList(): ReactElement | null {
    if (isError) return <LoadError onRetry={refetch} />;
    if (!labels) return <LoadingState />;
    if (uncategorised) return null;
    return (
      <EmptyState
        icon={kind}
        title={t(`labels.${kind}.emptyTitle`)}
        message={t(`labels.${kind}.emptyMessage`)}
      >
        <Button
          label={t(`labels.${kind}.emptyAction`)}
          icon="add"
          variant="secondary"
          isCompact
          onPress={createLabel}
        />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('organise.title')}>
        <IconButton
          icon="add"
          background="primary"
          label={t(`labels.${kind}.new`)}
          onPress={createLabel}
          style={styles.add}
        />
      </ScreenHeader>
      <View style={styles.kinds}>
        <SegmentedControl
          options={LABEL_KINDS.map((value) => ({ value, label: t(`labels.${value}.plural`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <FlatList
        key={kind}
        ref={list}
        data={labels}
        keyExtractor={(label) => label.id}
        renderItem={({ item: label }) => (
          <LabelRow
            name={formatLabelName(kind, label.name)}
            counts={label}
            maxItemCount={maxItemCount}
            isCreatedByAI={label.isCreatedByAI}
            onOpen={() => navigation.navigate('Search', { [`${kind}Id`]: label.id })}
            onShowMenu={() => showMenu(label)}
          />
        )}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          uncategorised && (
            <LabelRow
              name={t('labels.uncategorised')}
              counts={uncategorised}
              maxItemCount={maxItemCount}
              onOpen={() => navigation.navigate('Search', { categoryId: null })}
            />
          )
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  add: { marginRight: 10, borderRadius: RADII.tile },
  kinds: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
});

import { useNavigation, useScrollToTop } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { IconButton } from '@/components/atoms/icon-button';
import { Logo } from '@/components/atoms/logo';
import { LoadError } from '@/components/molecules/load-error';
import { LoadingState } from '@/components/molecules/loading-state';
import { Screen } from '@/components/molecules/screen';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { SectionLabel } from '@/components/molecules/section-label';
import { SavedItemRow } from '@/components/organisms/saved-item-row';
import { GUTTER, SPACING } from '@/constants/theme';
import { useCurrentHour } from '@/hooks/use-current-hour';
import { groupItems, type GroupedItem } from '@/lib/items/group-items';
import { SyncStoppedNotice } from '@/screens/sync/sync-stopped-notice';
import { useListDraftsQuery } from '@/store/drafts-api';
import { useListRecentItemsInfiniteQuery } from '@/store/items-api';

import { AdBanner } from './ad-banner';
import { AskBox } from './ask-box';
import { CAPTURE_BAR_CLEARANCE, CaptureBar } from './capture-bar';
import { DraftList } from './draft-list';
import { EmptyLibrary } from './empty-library';
import { Greeting } from './greeting';
import { OnlyCopyNotice } from './only-copy-notice';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentHour = useCurrentHour();
  const { data, isError, refetch, fetchNextPage, hasNextPage } = useListRecentItemsInfiniteQuery();
  const { data: drafts = [] } = useListDraftsQuery();
  const list = useRef<FlatList<GroupedItem>>(null);
  useScrollToTop(list);

  function renderItem({ item: { item, heading } }: { item: GroupedItem }): ReactElement {
    return (
      <View style={styles.entry}>
        {heading && (
          <SectionLabel>
            {heading === 'month'
              ? dayjs(item.createdAt).format(t('dates.month'))
              : t(`home.groups.${heading}`)}
          </SectionLabel>
        )}
        <SavedItemRow
          item={item}
          onPress={() => navigation.navigate('Item', { itemId: item.id })}
        />
      </View>
    );
  }

  function renderEmptyList(): ReactElement | null {
    if (isError) return <LoadError onRetry={refetch} />;
    if (!data) return <LoadingState />;
    if (drafts.length > 0) return null;
    return <EmptyLibrary />;
  }

  return (
    <Screen>
      <ScreenHeader
        title={
          <View style={styles.brand}>
            <Logo />
            <AppText variant="title">{t('common.appName')}</AppText>
          </View>
        }
      >
        <IconButton
          icon="settings"
          color="textSecondary"
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ScreenHeader>
      <View style={styles.body}>
        <FlatList
          ref={list}
          testID="recent-items"
          data={groupItems(data?.pages.flat() ?? [], currentHour)}
          keyExtractor={({ item }) => item.id}
          renderItem={renderItem}
          ListHeaderComponent={
            <View style={styles.header}>
              <Greeting currentHour={currentHour} />
              <AskBox />
              <SyncStoppedNotice />
              <OnlyCopyNotice />
              <DraftList drafts={drafts} />
            </View>
          }
          ListEmptyComponent={renderEmptyList()}
          onEndReached={() => hasNextPage && fetchNextPage()}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
        <CaptureBar />
      </View>
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: CAPTURE_BAR_CLEARANCE },
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  entry: { paddingBottom: SPACING.sm },
});

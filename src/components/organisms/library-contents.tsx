import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Card } from '@/components/atoms/card';
import { Icon } from '@/components/atoms/icon';
import { ListGroup } from '@/components/molecules/list-group';
import { ListRow } from '@/components/molecules/list-row';
import { SectionLabel } from '@/components/molecules/section-label';
import { SPACING } from '@/constants/theme';
import type { Contents } from '@/lib/archive/archive-format';
import { ITEM_SOURCES } from '@/lib/items/item-content';

const MIN_TILE_WIDTH = 84;

interface LibraryContentsProps {
  contents: Contents;
  footnote: string;
}

/** What an export holds, or will hold. */
export function LibraryContents({ contents, footnote }: LibraryContentsProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  function renderCount(count: number): ReactElement {
    return <AppText variant="mono">{t('common.count', { count })}</AppText>;
  }

  return (
    <View>
      <SectionLabel>{t('transfer.contents.title')}</SectionLabel>
      <View style={styles.tiles}>
        {ITEM_SOURCES.map((source) => {
          const count = contents.itemCounts[source];
          return (
            <Card
              key={source}
              accessible
              background={`${source}Background`}
              style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
            >
              <Icon name={source} color={source} />
              <AppText variant="title" style={styles.count}>
                {t('common.count', { count })}
              </AppText>
              <AppText variant="secondary" color={source}>
                {t(`transfer.contents.${source}`, { count })}
              </AppText>
            </Card>
          );
        })}
      </View>
      <ListGroup footnote={footnote}>
        <ListRow
          icon="category"
          title={t('transfer.contents.labels')}
          value={renderCount(contents.categoryCount + contents.tagCount)}
        />
        <ListRow
          icon="ask"
          title={t('transfer.contents.chat')}
          value={renderCount(contents.chatMessageCount)}
        />
        <ListRow
          icon="profile"
          title={t('transfer.contents.profile')}
          value={t(`transfer.contents.${contents.hasProfile ? 'included' : 'empty'}`)}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingBottom: SPACING.sm },
  tile: { flexGrow: 1, padding: SPACING.md },
  count: { paddingTop: SPACING.sm },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/molecules/list-row';
import { Notice } from '@/components/molecules/notice';
import { SPACING } from '@/constants/theme';
import { sumItemCounts } from '@/lib/archive/archive-format';
import { formatFileSize } from '@/lib/share/file-size';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnlyCopy } from '@/store/transfer-api';

import { useLibrarySize } from './use-library-size';

export function ExportSettingsRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnlyCopy = useAppSelector(selectIsOnlyCopy);
  const { size } = useLibrarySize();

  function describeSize(): string {
    const count = size ? sumItemCounts(size.itemCounts) : 0;
    if (!size || count === 0) return t('export.oneFile');
    return `${t('common.itemCount', { count })} · ${formatFileSize(size.exportSize)}`;
  }

  return (
    <>
      {isOnlyCopy && (
        <View style={styles.notice}>
          <Notice icon="phone" message={t('onlyCopy.settings')} />
        </View>
      )}
      <ListRow
        icon="export"
        title={t('export.title')}
        subtitle={describeSize()}
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon="download"
        title={t('restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: 10, paddingBottom: SPACING.xs } });

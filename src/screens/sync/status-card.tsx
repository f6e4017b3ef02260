import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { Card } from '@/components/atoms/card';
import { Icon, type IconName } from '@/components/atoms/icon';
import { ProgressBar } from '@/components/atoms/progress-bar';
import { MIN_TARGET_SIZE, SPACING, type ColorName } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSync } from '@/store/sync/sync-slice';
import { requestSync } from '@/store/sync/sync-thunks';

import { getSyncStatus, type SyncStatus } from './sync-status';
import { useLastSyncTime } from './use-last-sync-time';
import { useProviderName } from './use-provider-name';

const STATUS_ICONS: Record<SyncStatus, { name: IconName; color?: ColorName }> = {
  checking: { name: 'refresh' },
  download: { name: 'download' },
  upload: { name: 'export' },
  offline: { name: 'offline' },
  failed: { name: 'cloudOff', color: 'danger' },
  incomplete: { name: 'alert' },
  waiting: { name: 'clock' },
  queued: { name: 'clock' },
  upToDate: { name: 'cloudCheck', color: 'success' },
};

export function StatusCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sync = useAppSelector(selectSync);
  const provider = useProviderName();
  const time = useLastSyncTime();
  const { isRunning, progress } = sync;
  const status = getSyncStatus(sync);
  const title = t(`sync.status.${status}`, { provider });
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <Card background="surfaceRecessed" style={styles.icon}>
        <Icon size={32} {...STATUS_ICONS[status]} />
      </Card>
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText variant="secondary" isCentered>
          {time ? t('sync.status.lastSynced', { time }) : t('sync.status.neverSynced')}
        </AppText>
      </View>
      {isRunning ? (
        <View style={styles.progress}>
          <ProgressBar
            label={title}
            progress={progress && progress.completedCount / progress.totalCount}
          />
          {progress && (
            <AppText variant="mono" isCentered>
              {t('sync.status.progressCount', { ...progress })}
            </AppText>
          )}
        </View>
      ) : (
        <Button
          label={t('sync.status.syncNow')}
          icon="refresh"
          isCompact
          onPress={() => void dispatch(requestSync())}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingTop: SPACING.xxl },
  icon: { alignSelf: 'center' },
  text: { gap: SPACING.xs },
  // As high as the button that it replaces, so that the rows below do not move.
  progress: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', gap: SPACING.sm },
});

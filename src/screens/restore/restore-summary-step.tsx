import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { Logo } from '@/components/atoms/logo';
import { EmptyState } from '@/components/molecules/empty-state';
import { ListGroup } from '@/components/molecules/list-group';
import { ListRow } from '@/components/molecules/list-row';
import { ScreenBody } from '@/components/molecules/screen-body';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Manifest } from '@/lib/archive/archive-format';
import type { RestoreResult } from '@/lib/archive/restore-archive';

const OUTCOME_ROWS = [
  { outcome: 'added', icon: 'add' },
  { outcome: 'existing', icon: 'check' },
  { outcome: 'conflict', icon: 'copy' },
] as const;

interface RestoreSummaryStepProps {
  result: RestoreResult;
  manifest: Manifest;
  onChoose(): void;
}

export function RestoreSummaryStep({
  result,
  manifest: { partNumber, partCount },
  onChoose,
}: RestoreSummaryStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = OUTCOME_ROWS.filter(({ outcome }) => outcome === 'added' || result[outcome] > 0);
  const isUpToDate = result.existing > 0 && result.added + result.conflict === 0;
  const summary =
    partCount > 1
      ? t('restore.partComplete', { returnObjects: true, partNumber, partCount })
      : t(isUpToDate ? 'restore.upToDate' : 'restore.complete', { returnObjects: true });
  useAnnouncement(summary.title);

  const footer = (
    <>
      <Button
        label={t('common.goHome')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
      />
      {partCount > 1 && (
        <Button label={t('restore.chooseAnotherPart')} variant="secondary" onPress={onChoose} />
      )}
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <EmptyState illustration={<Logo width={88} />} {...summary} />
      <ListGroup footnote={result.conflict > 0 ? t('restore.conflictFootnote') : undefined}>
        {rows.map(({ outcome, icon }) => (
          <ListRow
            key={outcome}
            icon={icon}
            title={t(`restore.outcomes.${outcome}`)}
            value={
              <AppText variant="mono">{t('common.itemCount', { count: result[outcome] })}</AppText>
            }
          />
        ))}
      </ListGroup>
    </ScreenBody>
  );
}

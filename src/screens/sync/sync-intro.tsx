import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/molecules/list-group';
import { ListRow } from '@/components/molecules/list-row';
import { PageHeading } from '@/screens/onboarding/page-heading';

import { SyncIllustration } from './sync-illustration';
import { useProviderName } from './use-provider-name';

export function SyncIntro(): ReactElement {
  const { t } = useTranslation();
  const provider = useProviderName();
  return (
    <>
      <SyncIllustration />
      <PageHeading title={t('sync.intro.title')} message={t('sync.intro.message')} />
      <ListGroup footnote={t('sync.intro.platforms')}>
        <ListRow
          icon="shield"
          title={t('sync.intro.encryptedTitle')}
          subtitle={t('sync.intro.encryptedMessage')}
        />
        <ListRow
          icon="cloud"
          title={t('sync.intro.accountTitle', { provider })}
          subtitle={t('sync.intro.accountMessage')}
        />
        <ListRow
          icon="merge"
          title={t('sync.intro.conflictTitle')}
          subtitle={t('sync.intro.conflictMessage')}
        />
      </ListGroup>
    </>
  );
}

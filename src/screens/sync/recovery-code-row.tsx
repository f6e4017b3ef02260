import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/button';
import { ListRow } from '@/components/molecules/list-row';
import { SheetHeader } from '@/components/molecules/sheet-header';
import { useAction } from '@/hooks/use-action';
import { useOverlays } from '@/hooks/use-overlays';

import { RecoveryCodeCard } from './recovery-code-card';
import { useProviderName } from './use-provider-name';

export function RecoveryCodeRow({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const runAction = useAction();
  const provider = useProviderName();

  function showCode(): Promise<void> {
    return openSheet((close) => (
      <>
        <SheetHeader title={t('sync.code.title')} message={t('sync.code.message', { provider })} />
        <RecoveryCodeCard code={code} background="background" />
        <Button label={t('common.done')} onPress={close} />
      </>
    ));
  }

  return (
    <ListRow
      icon="key"
      title={t('sync.code.title')}
      subtitle={t('sync.code.rowMessage')}
      onPress={() => runAction(showCode)}
    />
  );
}

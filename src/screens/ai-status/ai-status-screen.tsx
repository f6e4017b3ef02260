import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/molecules/screen';
import { ScreenBody } from '@/components/molecules/screen-body';
import { ScreenHeader } from '@/components/molecules/screen-header';

import { AIStatusDetails } from './ai-status-details';

export function AIStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <ScreenHeader title={t('aiStatus.title')} onBack={navigation.goBack} />
      <ScreenBody>
        <AIStatusDetails />
      </ScreenBody>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/molecules/screen';
import { ScreenHeader } from '@/components/molecules/screen-header';
import type { ExportResult } from '@/lib/archive/export-library';

import { CreateExportStep } from './create-export-step';
import { SaveExportStep } from './save-export-step';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [result, setResult] = useState<ExportResult | null>(null);

  return (
    <Screen>
      <ScreenHeader title={t('export.title')} onBack={navigation.goBack} />
      {result ? <SaveExportStep result={result} /> : <CreateExportStep onCreated={setResult} />}
    </Screen>
  );
}

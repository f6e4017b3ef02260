import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/hooks/use-dependencies';

export function useProviderName(): string {
  const { t } = useTranslation();
  return t(`sync.providers.${useDependencies().services.cloudStorage.provider}`);
}

import { useTranslation } from 'react-i18next';

/** Hermes has no `Intl.DisplayNames`. A language without a listed name is shown as its tag. */
export function useLanguageName(languageTag: string): string {
  const { t } = useTranslation();
  const names: Record<string, string> = t('speechLanguage.names', { returnObjects: true });
  const [languageCode = ''] = languageTag.split('-');
  return names[languageCode] ?? languageTag;
}

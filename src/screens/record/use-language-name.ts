import { useTranslation } from 'react-i18next';

/** Hermes has no `Intl.DisplayNames`. A language without a listed name is shown as its tag. */
export function useLanguageName(languageTag: string): string {
  const { t } = useTranslation();
  const [languageCode = ''] = languageTag.split('-');
  return t(`speechLanguage.names.${languageCode}`, { defaultValue: languageTag });
}

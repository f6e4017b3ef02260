import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Text components render strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

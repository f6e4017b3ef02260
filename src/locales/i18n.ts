import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './en/account.json';
import core from './en/core.json';
import recording from './en/recording.json';
import scan from './en/scan.json';
import search from './en/search.json';
import sync from './en/sync.json';
import transfer from './en/transfer.json';

const en = { ...core, ...account, ...recording, ...scan, ...search, ...sync, ...transfer };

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

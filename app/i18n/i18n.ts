import type { Language } from '@kitwarden/contract/users';
import { mapValues } from 'es-toolkit';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as account from './strings/account';
import * as capture from './strings/capture';
import * as common from './strings/common';
import * as errors from './strings/errors';
import * as exporting from './strings/exporting';
import * as gearList from './strings/gear-list';
import * as itemRecord from './strings/item-record';
import * as messaging from './strings/messaging';
import * as privacy from './strings/privacy';
import * as reporting from './strings/reporting';
import * as sync from './strings/sync';
import * as transfer from './strings/transfer';

/** Each export of these files is one table. Its Hungarian half has the English half's type. */
const TABLES = {
  ...account,
  ...capture,
  ...common,
  ...errors,
  ...exporting,
  ...gearList,
  ...itemRecord,
  ...messaging,
  ...privacy,
  ...reporting,
  ...sync,
  ...transfer,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {
        [Name in keyof typeof TABLES]: (typeof TABLES)[Name]['en'];
      };
    };
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: {
    en: { translation: mapValues(TABLES, table => table.en) },
    hu: { translation: mapValues(TABLES, table => table.hu) },
  },
  // React Native renders no markup, and the PDF templates escape their own input.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language as Language;
}

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as strings from './en-GB';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof strings;
  }
}

export function startI18n(): void {
  void i18next.use(initReactI18next).init({
    lng: 'en-GB',
    defaultNS: 'common',
    resources: { 'en-GB': { ...strings } },
    initAsync: false,
    // React draws every string as text, so nothing needs escaping.
    interpolation: { escapeValue: false },
  });
}

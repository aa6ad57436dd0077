import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, and a user's own text must never be read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

i18n.services.formatter?.add('lowercase', (value: string) => value.toLowerCase());

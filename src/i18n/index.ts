import { createInstance } from 'i18next';
import { usePreferences } from '../stores/preferencesStore';
import { en } from './locales/en';
import { hi } from './locales/hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'hi',
  resources: { en: { translation: en }, hi: { translation: hi } },
  initAsync: false,
  // React renders every value as text.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(({ language }, previous) => {
  if (language && language !== previous.language) void i18n.changeLanguage(language);
});

import { createInstance, type i18n } from 'i18next';

import type { Language } from '../core/services';
import { en } from './en';
import { hi } from './hi';

export { getLocalizedField } from './getLocalizedField';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'hi'] as const satisfies Language[];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
};

function createI18n(language: Language, translation: typeof en): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // Strings are rendered as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

const INSTANCES: Record<Language, i18n> = {
  en: createI18n('en', en),
  hi: createI18n('hi', hi),
};

/** Returns the instance that is fixed to `language`. Components use `useTranslation` instead. */
export function getI18n(language: Language): i18n {
  return INSTANCES[language];
}

import 'intl-pluralrules';
import type { Locale } from '@glomera/shared';
import { createInstance, type i18n, type TFunction } from 'i18next';
import { en } from './en';
import { insertNoBreakSpaces, type Translations } from './line-breaks';
import { ru } from './ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function createI18n(locale: Locale, translations: Translations): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    resources: { [locale]: { translation: insertNoBreakSpaces(translations) } },
    initAsync: false,
    // Without an explicit `keySeparator`, every lookup first tests whether the key is a sentence.
    keySeparator: '.',
    // Values are drawn as plain text, and a `$t(…)` or `{{…}}` inside one stays as typed.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}

export const i18nByLocale = { en: createI18n('en', en), ru: createI18n('ru', ru) };

/** For text made outside React, such as a notification's. */
export function translator(locale: Locale): TFunction {
  return i18nByLocale[locale].t;
}

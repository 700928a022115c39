import type { Locale } from '@glomera/shared';
import type { ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { i18nByLocale } from './translator';

/** Each language in its own words, so that anyone can find theirs. */
export const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'ru', label: 'Русский' },
] as const;

export function LocaleProvider(props: { locale: Locale; children: ReactNode }): ReactNode {
  return <I18nextProvider i18n={i18nByLocale[props.locale]}>{props.children}</I18nextProvider>;
}

export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}

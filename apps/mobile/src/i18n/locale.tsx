import type { Locale } from '@glomera/shared';
import { createContext, use, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { i18nByLocale } from './translator';

/** Each language in its own words, so that anyone can find theirs. */
export const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'ru', label: 'Русский' },
] as const;

// `useTranslation` also returns the language, but clones the i18n instance on every mount.
const LocaleContext = createContext<Locale>('en');

export function LocaleProvider(props: { locale: Locale; children: ReactNode }): ReactNode {
  return (
    <LocaleContext value={props.locale}>
      <I18nextProvider i18n={i18nByLocale[props.locale]}>{props.children}</I18nextProvider>
    </LocaleContext>
  );
}

export function useLocale(): Locale {
  return use(LocaleContext);
}

import type { en } from './en';

type WithRussianPlurals<Key> = Key extends `${infer Stem}_other`
  ? `${Stem}_${'few' | 'many' | 'other'}`
  : Key;

type Translated<Texts> = {
  [Key in keyof Texts as WithRussianPlurals<Key>]: Texts[Key] extends string
    ? string
    : Translated<Texts[Key]>;
};

/** The keys of an English area, with the four plural forms that Russian needs. */
export type Russian<Area extends keyof typeof en> = Translated<(typeof en)[Area]>;

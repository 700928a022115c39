import type { Unit } from '../clinical/measures';

// Every pattern here is matched against lower-case text with plain hyphens and single spaces.

/** Results that lab sheets print in words. None of them stands for a number. */
export const WORD_SPELLINGS = {
  negative:
    /^(-|neg(ative)?|nil|abs(ent)?|none( seen| detected)?|not (seen|detected|found)|отр(иц(ательн[а-я]*)?)?|отс(ут(ств[а-я]*)?)?|нет|не ?(обн(ар(уж[а-я]*)?)?|выявл[а-я]*|найден[а-я]*)|н\/о)$/,
  trace: /^(traces?|tr|сл(еды)?|±|\+\/?-)$/,
  plus1: /^(\+|1 ?\+|\+1)$/,
  plus2: /^(\+{2}|2 ?\+|\+2)$/,
  plus3: /^(\+{3}|3 ?\+|\+3)$/,
  plus4: /^(\+{4}|4 ?\+|\+4)$/,
  few: /^(rare|few|occ(asional)?|ед(ин(ичн[а-я]*)?)?(\.? в преп[а-я]*)?|(небольш|незнач)[а-я.]*( кол[а-я-]*)?)$/,
  moderate: /^(mod(erate)?|умерен[а-я.]*( кол[а-я-]*)?)$/,
  many: /^(many|numerous|много|(в )?(больш|знач)[а-я.]* кол[а-я-]*)$/,
  packed:
    /^(packed( field)?|full field|tntc|too numerous to count|сплошь|(густо )?(покрывают )?вс[её] пол[ея] зрения)$/,
};

export type LabWord = keyof typeof WORD_SPELLINGS;
export const LAB_WORDS = Object.keys(WORD_SPELLINGS) as LabWord[];

/** In this order, since `<=` starts as `<` does. */
export const COMPARATOR_SPELLINGS = {
  '<=': /^(<=|≤|< ?or ?=|up to|до|не более)/,
  '>=': /^(>=|≥|> ?or ?=|не менее)/,
  '<': /^(<|less than|below|менее|меньше|ниже)/,
  '>': /^(>|(more|greater) than|above|over|более|больше|с?выше)/,
};

export type Comparator = keyof typeof COMPARATOR_SPELLINGS;
export const COMPARATORS = Object.keys(COMPARATOR_SPELLINGS) as Comparator[];

/** What sheets print after a value outside their reference range. */
export const OUT_OF_RANGE_MARK = /( (h|l|high|low)| ?\((h|l|high|low)\)| ?[*↑↓]+)$/;

/** A unit copied from the sheet along with its value. */
export const UNIT_SPELLINGS: Partial<Record<Unit, RegExp>> = {
  ngml: /(ng\/ml|нг\/мл|(mc|[uµμ])g\/l|мкг\/л)$/,
  gl: /(g\/l|г\/л|‰)$/,
  gdl: /(g\/dl|г\/дл)$/,
  mgdl: /(mg\/dl|мг\/дл)$/,
  e9l: /(([x×х*·] ?| )10 ?([\^*e]?[9⁹]\/[lл]|[\^*e]?[3³]\/((mc|[uµμ])l|мкл))|(k|thousand)\/(mc|[uµμ])l|тыс\.?\/мкл)$/,
  ratio: /(g\/m?l|г\/м?л)$/,
  hpf: /((\/|per )?hpf|(в ?)?п[/.] ?зр?|в пол[ея] зр(ения)?)$/,
  ul: /((cells)?(\/|per )(mc|[uµμ])l|(кл(еток|\.)?)?(\/|в )мкл)$/,
};

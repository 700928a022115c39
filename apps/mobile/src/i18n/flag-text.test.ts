import { expect, it } from 'vitest';
import { createFlagText } from './flag-text';
import { createFormat } from './format';

const today = '2027-03-01';
const textIn = (locale, creatinineUnit = 'umol') =>
  createFlagText({ locale, format: createFormat(locale, 'UTC'), creatinineUnit, today });
const entry = (reason, fate = null) => ({ day: today, reason, fate });
const plain = (text) => text.replaceAll('\u00a0', ' ').replaceAll('\u2060', '');

const rise = (from, to, over = 'baseline') => ({
  rule: 'creatinine',
  over,
  fromMgdl: from / 88.4,
  creatinineMgdl: to / 88.4,
});

it.each([
  [rise(150, 208), 'Creatinine 208 µmol/L is 38% above the baseline of 150.'],
  [rise(120, 150), 'Creatinine 150 µmol/L is 25% above the baseline of 120.'],
  [rise(100, 150, 'week'), 'Creatinine rose 50% within 7 days, from 100 to 150 µmol/L.'],
  [rise(200, 227, 'two_days'), 'Creatinine rose from 200 to 227 µmol/L within 48 hours.'],
  [
    { rule: 'tacrolimus', value: 2, comparator: '<', side: 'below', min: 6, max: 10 },
    'Tacrolimus <2 ng/mL is below the target of 6–10.',
  ],
  [{ rule: 'fever', value: 100.4, unit: 'fahrenheit' }, 'A temperature of 100.4 °F is a fever.'],
  [
    { rule: 'blood_pressure', side: 'below', systolic: 85, diastolic: 50 },
    'Blood pressure 85/50 is low.',
  ],
  [
    { rule: 'weight', value: 72.4, unit: 'kg', gain: 2.3000000001, within: 'week' },
    'Weight rose by 2.3 kg within a week, to 72.4 kg.',
  ],
  [
    { rule: 'doses_missed', count: 2, name: 'Prograf' },
    'Prograf not taken: 2 critical doses missed or skipped in 7 days.',
  ],
  [{ rule: 'drug_paused', name: '$t(common.ok)' }, 'The patient paused $t(common.ok).'],
  [
    { rule: 'not_applied', title: 'Take 3 mg' },
    '“Take 3 mg” was acknowledged, but not applied within 24 hours.',
  ],
  [
    { rule: 'silence', since: '2027-02-26' },
    'Nothing has come from the patient’s phone since 26 Feb.',
  ],
  [{ rule: 'critical_mark', time: '07:52' }, 'Marked Critical at 07:52, the patient’s time.'],
])('words %j', (reason, sentence) => {
  expect(plain(textIn('en').full(entry(reason)))).toBe(sentence);
  for (const { brief, full } of [textIn('en'), textIn('ru')])
    expect(brief(entry(reason)) + full(entry(reason))).not.toMatch(/\{\{|undefined|flags\./);
});

it("gives creatinine in the reader's unit and language", () => {
  expect(plain(textIn('ru', 'mgdl').brief(entry(rise(88.4, 132.6))))).toBe(
    'Креатинин +50%: 1 → 1,5',
  );
});

it('says what has become of a reading', () => {
  const fateOf = (fate) => plain(textIn('en', 'mgdl').fate(entry(rise(100, 972), fate)));
  const corrected = { is: 'corrected', to: { of: 'creatinine', creatinineMgdl: 1.1 }, day: today };
  expect(fateOf(corrected)).toBe('Changed to 1.1 mg/dL');
  expect(fateOf({ ...corrected, day: '2027-02-20' })).toBe('Changed to 1.1 mg/dL, 20 Feb');
  expect(fateOf({ is: 'deleted' })).toBe('Deleted by the patient');
});

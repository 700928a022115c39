import { expect, it } from 'vitest';
import { regimenText } from './regimen-text';

const daily = {
  doseAmount: 3,
  doseUnit: 'mg',
  scheduleType: 'times',
  times: ['08:00'],
  slots: [{}],
  steps: [],
};

it.each([
  [
    { times: ['20:00', '08:00'], slots: [{ amount: 2.5 }, {}] },
    'ru',
    '3 + 2,5\u00a0мг · 08:00, 20:00',
  ],
  [{ scheduleType: 'weekdays', weekdays: [7, 1] }, 'en', '3\u00a0mg · Mon, Sun · 08:00'],
  [
    { scheduleType: 'interval', intervalDays: 2, doseUnit: 'sachet' },
    'ru',
    '3\u00a0sachet · через день · 08:00',
  ],
  [{ steps: [{ from: '2027-03-01', amounts: [1] }] }, 'en', '1\u00a0mg · 08:00'],
])('spells %j in %s', (fields, locale, text) => {
  expect(regimenText({ ...daily, ...fields }, '2027-03-01', locale)).toBe(text);
});

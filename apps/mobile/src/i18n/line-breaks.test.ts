import { expect, it } from 'vitest';
import { formatQuantity, insertNoBreakSpaces } from './line-breaks';
import { translator } from './translator';

it.each([
  ['68.5', 'kg', '68.5\u00a0kg'],
  ['208', 'мкмоль/л', '208\u00a0мкмоль/\u2060л'],
  ['6–10', 'ng/mL', '6–\u206010\u00a0ng/\u2060mL'],
  ['120/80', 'мм рт. ст.', '120/\u206080\u00a0мм\u00a0рт.\u00a0ст.'],
])('formats %s %s without a line break opportunity', (value, unit, expected) => {
  expect(formatQuantity(value, unit)).toBe(expected);
});

it.each([
  ['Up to 15 MB.', 'Up to 15\u00a0MB.'],
  ['За {{count}} дней', 'За {{count}}\u00a0дней'],
  ['Пунктир — смена дозы', 'Пунктир\u00a0— смена дозы'],
])('inserts a no-break space into %j', (text, expected) => {
  expect(insertNoBreakSpaces({ area: { text } })).toEqual({ area: { text: expected } });
});

it('keeps the space before a word that only starts like a unit', () => {
  expect(insertNoBreakSpaces({ text: '{{name}} читает' })).toEqual({ text: '{{name}} читает' });
});

it('applies no-break spaces to the app’s translations', () => {
  expect(translator('ru')('common.days', { count: 30 })).toBe('30\u00a0дней');
});

it('leaves interpolated user text unchanged', () => {
  expect(translator('en')('chat.list.own', { text: '3 days' })).toBe('You: 3 days');
});

import { expect, it } from 'vitest';
import { spreadsheetText } from './spreadsheet-text';

it.each([
  ['=1+1', "'=1+1"],
  ['+7 900', "'+7 900"],
  ['-2 kg', "'-2 kg"],
  ['@home', "'@home"],
  ['＝1+1', "'＝1+1"],
  ['fine;=1+1', "fine;'=1+1"],
  ['fine,"=1+1"', `fine,'"=1+1"`],
  ['fine\n=1+1', "fine\n'=1+1"],
  ['2-4', "'2-4"],
  ['7.4', "'7.4"],
  ['1/2', "'1/2"],
  ['007', "'007"],
])('keeps a spreadsheet from running or rewriting %j', (typed, written) => {
  expect(spreadsheetText(typed)).toBe(written);
});

it.each(['Ко-тримоксазол', 'anna@example.test', '2027-03-01', '2027-03-01 08:00', '1+', '120/80'])(
  'leaves %j alone',
  (text) => expect(spreadsheetText(text)).toBe(text),
);

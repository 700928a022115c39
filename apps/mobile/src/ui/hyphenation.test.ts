import { expect, it } from 'vitest';
import { hyphenateLongWords } from './hyphenation';

it.each([
  ['Метилпреднизолон', 'Метил-пред-ни-золон'],
  ['Альфакальцидол', 'Альфа-каль-цидол'],
  ['Гидрохлоротиазид', 'Гидро-хло-ро-тиазид'],
  ['неотправленные', 'неот-прав-ленные'],
  ['Иммуносупрессант', 'Имму-но-су-прес-сант'],
  ['Мария Константинопольская', 'Мария Констан-ти-но-поль-ская'],
])('hyphenates %s between syllables', (text, expected) => {
  expect(hyphenateLongWords(text)).toBe(expected.replaceAll('-', '\u00ad'));
});

it.each(['Микофеноловая кислота', 'Methylprednisolone', ''])('leaves %j unchanged', (text) => {
  expect(hyphenateLongWords(text)).toBe(text);
});

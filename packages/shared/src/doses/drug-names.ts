import { DRUGS, type Drug } from './drugs';

const CYRILLIC = 'абвгдеёжзийклмнопрстуфхцчшщъыьэюя';
const AS_HEARD = 'a b v g d e e j s i i k l m n o p r s t u f h k kh sh sh  i  e u a'.split(' ');
const TWINS = { cyrillic: 'авекмнорстух', latin: 'abekmhopctyx' };
const SHORTEST_WITH_A_SLIP = 8;
const MOST_SUGGESTIONS = 4;

const count = (word: string, letters: RegExp): number => word.match(letters)?.length ?? 0;

/** Letters that only one alphabet has decide first. */
function isCyrillic(word: string): boolean {
  const lead = count(word, /[бгдёж-йлпфц-я]/gi) - count(word, /[dfgijlnq-su-wz]/gi);
  return (lead || count(word, /[а-я]/gi) - count(word, /[a-z]/gi)) > 0;
}

/** A word typed on two keyboards has look-alike letters of the wrong alphabet. */
function inOneAlphabet(word: string): string {
  const { cyrillic, latin } = TWINS;
  const [from, to] = isCyrillic(word) ? [latin, cyrillic] : [cyrillic, latin];
  return [...word].map((letter) => to[from.indexOf(letter)] ?? letter).join('');
}

/** A name's words as they sound, so that «Програф», Prograf and Prograph are one word. */
function soundsOf(name: string): string[] {
  const words = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .match(/[a-zа-я]+/g);
  return (words ?? []).map((word) =>
    [...inOneAlphabet(word)]
      .map((letter) => AS_HEARD[CYRILLIC.indexOf(letter)] ?? letter)
      .join('')
      .replaceAll('ph', 'f')
      .replaceAll('th', 't')
      .replaceAll('c', 'k')
      .replaceAll('y', 'i')
      .replaceAll('z', 's')
      .replace(/(.)\1+/g, '$1'),
  );
}

/** One letter added, dropped or replaced, or two swapped. */
function isOneSlipApart(one: string, other: string): boolean {
  let at = 0;
  while (at < one.length && one[at] === other[at]) at += 1;
  const [rest, otherRest] = [one.slice(at), other.slice(at)];
  return (
    rest.slice(1) === otherRest.slice(1) ||
    rest.slice(1) === otherRest ||
    rest === otherRest.slice(1) ||
    rest.charAt(1) + rest.charAt(0) + rest.slice(2) === otherRest
  );
}

interface DrugName {
  name: string;
  drug: Drug;
}

let index: (DrugName & { sound: string })[] | undefined;

function knownNames(): NonNullable<typeof index> {
  return (index ??= DRUGS.flatMap((drug) =>
    [...drug.names.en, ...drug.names.ru].map((name) => ({
      name,
      drug,
      sound: soundsOf(name).join(' '),
    })),
  ));
}

/** The drug that a name stands for, in either alphabet, with a strength, a maker or a small slip. */
export function findDrug(name: string): Drug | null {
  const words = soundsOf(name);
  const phrase = ` ${words.join(' ')} `;
  const found =
    knownNames().find(({ sound }) => phrase.includes(` ${sound} `)) ??
    knownNames().find(
      ({ sound, drug }) =>
        drug.immunosuppressant &&
        sound.length >= SHORTEST_WITH_A_SLIP &&
        words.some((word) => isOneSlipApart(word, sound)),
    );
  return found?.drug ?? null;
}

/** Names that start as `typed` does, in the alphabet it is typed in. */
export function suggestDrugNames(typed: string): DrugName[] {
  const start = soundsOf(typed).join(' ');
  const letters = typed.trim().toLowerCase();
  if (start.length < 2) return [];
  return knownNames()
    .filter(({ name, sound }) => sound.startsWith(start) || name.toLowerCase().startsWith(letters))
    .filter(({ name }) => isCyrillic(name) === isCyrillic(typed) && name.toLowerCase() !== letters)
    .slice(0, MOST_SUGGESTIONS);
}

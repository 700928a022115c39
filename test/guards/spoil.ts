import type { Input } from './caller';

/** JSON that `JSON.stringify` cannot write. */
const verbatim = (json: string) => `<verbatim>${json}</verbatim>`;
const DEPTH = 10_000;

/** No field of any route takes these. */
const NEVER_VALID = ['a\0b', 'a\ud800', '\udfffa', verbatim('['.repeat(DEPTH) + ']'.repeat(DEPTH))];

const WRONG_TYPES = [undefined, null, true, '', 'text', [], [null], ['a', 'b'], {}];
const NUMBERS = [
  0,
  -1,
  0.5,
  5e-324,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  verbatim('1e999'),
  '9'.repeat(20),
];
const DAYS = ['2027-02-30', '0000-00-00', '1900-01-01', '2099-12-31', '9999-12-31', '24:60'];
const INSTANTS = [
  '2027-02-30T08:00:00.000Z',
  '2027-03-01T23:59:60Z',
  '1900-01-01T00:00:00+23:59',
  '2099-12-31T23:59:59.999999-23:59',
  '+275760-09-13T00:00:00.000Z',
  '2027-02-30T08:00:00.000Z~a',
  '2027-03-01T08:00:00.000Z~a',
];
const TEXTS = [
  'x'.repeat(5000),
  '__proto__',
  'constructor',
  `%_\\'"{},$1`,
  '\\u0000',
  '👩‍⚕️\u202e\n',
];
const ZONES = ['+03:00', 'europe/moscow'];

const VALUES = [NEVER_VALID, WRONG_TYPES, NUMBERS, DAYS, INSTANTS, TEXTS, ZONES].flat();
/** An address carries only whole text. A list is a parameter that is given twice. */
const ADDRESS_VALUES = [
  ['A', 'B'],
  ...VALUES.map(String).filter((text) => text.isWellFormed() && text && text.length < DEPTH),
];
const KEYS = ['a\0b', 'a\ud800', '__proto__', ' __proto__', 'constructor'];

interface Spoiled {
  path: string[];
  value: unknown;
  isNeverValid: boolean;
}

function pathsIn(value: unknown, path: string[]): string[][] {
  const entries = value && typeof value === 'object' ? Object.entries(value) : [];
  return [path, ...entries.flatMap(([key, inner]) => pathsIn(inner, [...path, key]))];
}

/** Every bad value in every place of an input, and bad keys in each object of its body. */
export function waysToSpoil(input: Input): Spoiled[] {
  const { params = {}, query = {}, body } = input;
  const inAddress = pathsIn({ params, query }, []).filter((path) => path.length > 1);
  const inBody = body && !Buffer.isBuffer(body) ? pathsIn(body, ['body']) : [];
  const isObject = (path) => path.reduce((outer, key) => outer[key], input)?.constructor === Object;
  const way = (path, value) => ({ path, value, isNeverValid: NEVER_VALID.includes(value) });
  return [
    ...inAddress.flatMap((path) => ADDRESS_VALUES.map((value) => way(path, value))),
    ...inBody.flatMap((path) => VALUES.map((value) => way(path, value))),
    ...inBody.filter(isObject).flatMap((path) => KEYS.map((key) => way([...path, key], 'text'))),
  ];
}

export function spoil(input, { path: [key, ...rest], value }: Omit<Spoiled, 'isNeverValid'>) {
  const inner = rest.length > 0 ? spoil(input[key], { path: rest, value }) : value;
  return Array.isArray(input) ? input.with(Number(key), inner) : { ...input, [key]: inner };
}

export function toJson(body: unknown) {
  return JSON.stringify(body)?.replace(/"<verbatim>(.*)<\/verbatim>"/, '$1');
}

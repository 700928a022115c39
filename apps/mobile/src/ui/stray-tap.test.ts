import { expect, it } from 'vitest';
import { isStrayTap } from './stray-tap';

let start = 0;

it.each([
  ['a finger that bounces', { after: 180, pageY: 408 }, true],
  ['a tap after a pause', { after: 400 }, false],
  ['a quick tap on the next row', { after: 180, pageY: 448 }, false],
  ['a mouse', { after: 180, pointerType: 'mouse' }, false],
  ['a screen reader', { after: 180, pageX: undefined, pageY: undefined }, false],
])('tells whether %s is stray', (_name, { after, ...second }, isStray) => {
  const first = { pageX: 200, pageY: 400, timestamp: (start += 10_000) };
  const taps = [first, { ...first, ...second, timestamp: start + after }];
  expect(taps.map((nativeEvent) => isStrayTap({ nativeEvent }))).toEqual([false, isStray]);
});

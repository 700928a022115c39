import { describe, expect, it } from 'vitest';
import { palettes } from './tokens';
import { tones } from './tones';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(first, second) {
  const [a, b] = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(a, b) / Math.min(a, b);
}

const pairs = (texts, grounds) => texts.flatMap((text) => grounds.map((on) => [text, on]));

const TEXT_PAIRS = [
  ...pairs(['ink', 'muted', 'brand', 'urgent', 'watch', 'steady'], ['page', 'card']),
  ...Object.values(tones).flatMap(({ text, fill }) => pairs([text, 'ink', 'muted'], [fill])),
  ...pairs(['onHeader', 'onHeaderMuted'], ['headerFrom', 'headerTo']),
  ...pairs(['onHeader', 'tabIdle'], ['tabBar']),
  ...pairs(['onBrand'], ['brand', 'urgent', 'ink']),
];

describe.each(Object.entries(palettes))('the %s palette', (_, colors) => {
  it('gives all text a contrast of 4.5', () => {
    expect(TEXT_PAIRS.filter(([text, on]) => contrast(colors[text], colors[on]) < 4.5)).toEqual([]);
  });

  it('gives control outlines a contrast of 3', () => {
    expect(contrast(colors.outline, colors.page)).toBeGreaterThanOrEqual(3);
    expect(contrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
  });
});

import { palettes } from '@glomera/shared/palette';

// The colours are shared, because the server draws the visit report in them.
export * from '@glomera/shared/palette';

/** Android picks no weight within a custom family, so each weight is a family. */
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const shadows = {
  flat: { boxShadow: `0 1px 3px ${palettes.light.ink}14` },
  raised: { boxShadow: `0 6px 16px ${palettes.light.ink}21` },
  floating: { boxShadow: `0 10px 30px ${palettes.light.ink}40` },
};

/** The app's width in a wide window. */
export const COLUMN_WIDTH = 560;

/** A colour's name in classes and CSS variables: `brandTint` is `brand-tint`. */
export function cssName(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { palettes, type ColorName } from '@glomera/shared';
import { create, type Font } from 'fontkit';

export type Sheet = PDFKit.PDFDocument;

export const COLORS = palettes.light;
const HAIRLINE = 0.5;

/** A stretch across the page, in points. */
export interface Column {
  left: number;
  width: number;
}

/** Something measured, which can then be drawn at any height of any page. */
export interface Piece {
  height: number;
  draw(top: number): void;
  /** Repeated above it when it opens a page. */
  heading?: Piece;
}

export interface TextStyle {
  size: number;
  strong?: boolean;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Longer text ends in an ellipsis. */
  mostLines?: number;
}

export const SMALL: TextStyle = { size: 7.5, color: 'muted' };

const typefaces = new Map<string, Font>();

/** Parsed once, and shared by all reports. */
function inter(weight: string): Font {
  let font = typefaces.get(weight);
  if (!font) {
    const file = `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
    font = create(readFileSync(createRequire(import.meta.url).resolve(file))) as Font;
    // Contextual alternates would print a typed `2x3` as `2×3`, and take half of a report's time.
    const layout = font.layout.bind(font);
    font.layout = (content: string) => layout(content, { calt: false });
    typefaces.set(weight, font);
  }
  return font;
}

function setFont(sheet: Sheet, { size, strong }: TextStyle): Sheet {
  // PDFKit takes a parsed font, which its typings do not say.
  const font = inter(strong ? '600SemiBold' : '400Regular') as unknown as Buffer;
  return sheet.font(font, size);
}

export function widthOf(sheet: Sheet, content: string, style: TextStyle): number {
  return setFont(sheet, style).widthOfString(content);
}

export function text(sheet: Sheet, content: string, column: Column, style: TextStyle): Piece {
  const { color = 'ink', align, mostLines = 8 } = style;
  const flowing = content.replace(/[\p{Cc} ]+/gu, ' ');
  const line = setFont(sheet, style).currentLineHeight(true);
  const whole = sheet.heightOfString(flowing, { width: column.width });
  const height = Math.min(whole, line * mostLines);
  const options = { width: column.width, height: height + line / 2, align };
  return {
    height,
    draw: (top) =>
      setFont(sheet, style)
        .fillColor(COLORS[color])
        .text(flowing, column.left, top, { ...options, ellipsis: whole > options.height }),
  };
}

/** One line, centred on `y`, that starts, is centred or ends at `x`. */
export function label(
  sheet: Sheet,
  content: string,
  [x, y]: [number, number],
  style: TextStyle,
): void {
  const before = { left: 0, center: 0.5, right: 1 }[style.align ?? 'left'];
  const left = x - before * widthOf(sheet, content, style);
  sheet
    .fillColor(COLORS[style.color ?? 'ink'])
    .text(content, left, y, { lineBreak: false, baseline: 'middle' });
}

export const gap = (height: number): Piece => ({ height, draw: () => undefined });

export function rule(sheet: Sheet, { left, width }: Column, color: ColorName = 'divider'): Piece {
  return {
    height: HAIRLINE,
    draw: (top) => sheet.rect(left, top, width, HAIRLINE).fill(COLORS[color]),
  };
}

export function stack(...pieces: Piece[]): Piece {
  return {
    height: pieces.reduce((sum, { height }) => sum + height, 0),
    draw(top) {
      for (const piece of pieces) {
        piece.draw(top);
        top += piece.height;
      }
    },
  };
}

export function sideBySide(pieces: Piece[], edge: 'top' | 'bottom' = 'top'): Piece {
  const height = Math.max(...pieces.map((piece) => piece.height));
  return {
    height,
    draw(top) {
      for (const piece of pieces) piece.draw(edge === 'top' ? top : top + height - piece.height);
    },
  };
}

/** Divides a column among items by their relative widths. */
export function divide<Item extends { width: number }>(
  whole: Column,
  items: Item[],
  gutter: number,
): (Item & Column)[] {
  const unit = (whole.width + gutter) / items.reduce((sum, { width }) => sum + width, 0);
  let next = whole.left;
  return items.map((item) => {
    const left = next;
    next += item.width * unit;
    return { ...item, left, width: next - left - gutter };
  });
}

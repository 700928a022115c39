import { BRAND_MARK, tones } from '@glomera/shared';
import type { Report, Tile } from '../../../domain/reports/report';
import {
  COLORS,
  divide,
  gap,
  label,
  sideBySide,
  SMALL,
  stack,
  text,
  widthOf,
  type Column,
  type Piece,
  type Sheet,
} from './sheet';

const MARK_SIZE = 22;
const TILE_PADDING = 7;
const STRIPE = 3;
const DETAIL = { size: 9 };
const DETAIL_GUTTER = 18;

export function masthead(sheet: Sheet, report: Report, whole: Column): Piece {
  const { left, width } = whole;
  const brand: Piece = {
    height: MARK_SIZE + 6,
    draw(top) {
      sheet
        .save()
        .translate(left - 1, top)
        .scale(MARK_SIZE / 100);
      sheet
        .path(BRAND_MARK.capsule)
        .lineWidth(9)
        .lineCap('round')
        .lineJoin('round')
        .stroke(COLORS.brand);
      sheet.path(BRAND_MARK.drop).fill(COLORS.brand).restore();
      const middle = top + MARK_SIZE / 2;
      const title = `${report.appName} · ${report.title}`;
      label(sheet, title, [left + MARK_SIZE + 4, middle], {
        size: 12,
        strong: true,
        color: 'brand',
      });
      label(sheet, report.period, [left + width, middle], { size: 10, align: 'right' });
      sheet.rect(left, top + MARK_SIZE + 5, width, 1).fill(COLORS.brand);
    },
  };
  return stack(brand, gap(10), text(sheet, report.patientName, whole, { size: 18, strong: true }));
}

/** Labelled facts, as many to a row as fit. */
export function details(sheet: Sheet, facts: Report['details'], whole: Column): Piece {
  const rows: Piece[][] = [];
  let used = Infinity;
  for (const fact of facts) {
    const natural = Math.max(widthOf(sheet, fact.label, SMALL), widthOf(sheet, fact.text, DETAIL));
    const width = Math.min(natural + 4, whole.width);
    if (used + width > whole.width) {
      rows.push([]);
      used = 0;
    }
    const column = { left: whole.left + used, width };
    // Allergies are never cut short.
    const value = text(sheet, fact.text, column, { ...DETAIL, mostLines: Infinity });
    rows.at(-1)?.push(stack(gap(5), text(sheet, fact.label, column, SMALL), gap(1), value));
    used += width + DETAIL_GUTTER;
  }
  return stack(...rows.map((row) => sideBySide(row)));
}

function tileContent(sheet: Sheet, tile: Tile & Column): Piece {
  const inner = {
    left: tile.left + STRIPE + TILE_PADDING,
    width: tile.width - STRIPE - TILE_PADDING - 4,
  };
  const value = tile.value ?? '—';
  const style = { size: 16, strong: true, color: tile.value ? 'ink' : 'muted' } as const;
  const figure: Piece = {
    height: 23,
    draw(top) {
      label(sheet, value, [inner.left, top + 11.5], style);
      if (tile.unit)
        label(sheet, tile.unit, [inner.left + widthOf(sheet, value, style) + 3, top + 14.6], SMALL);
    },
  };
  return stack(
    gap(TILE_PADDING),
    text(sheet, tile.label, inner, { size: 8, strong: true, color: 'muted' }),
    figure,
    ...tile.lines.map((line) => text(sheet, line, inner, { ...SMALL, size: 8 })),
    gap(TILE_PADDING),
  );
}

export function tiles(sheet: Sheet, all: Tile[], whole: Column): Piece {
  const placed = divide(
    whole,
    all.map((tile) => ({ ...tile, width: 1 })),
    7,
  );
  const content = sideBySide(placed.map((tile) => tileContent(sheet, tile)));
  const { height } = content;
  return {
    height,
    draw(top) {
      for (const { left, width, tone = 'neutral' } of placed) {
        sheet.save().roundedRect(left, top, width, height, 5).clip();
        sheet.rect(left, top, width, height).fill(COLORS.page);
        if (tone !== 'neutral')
          sheet.rect(left, top, STRIPE, height).fill(COLORS[tones[tone].mark]);
        sheet.restore();
      }
      content.draw(top);
    },
  };
}

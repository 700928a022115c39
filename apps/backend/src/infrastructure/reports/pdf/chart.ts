import {
  bandBox,
  CHART_HEIGHT,
  clamp,
  DOT_SPACING,
  layOutChart,
  linePath,
  placeMarkers,
  timeTickLabel,
  tones,
  type ChartData,
  type ChartLayout,
  type PlainFormat,
} from '@glomera/shared';
import {
  COLORS,
  label,
  widthOf,
  type Column,
  type Piece,
  type Sheet,
  type TextStyle,
} from './sheet';

/** The chart is laid out as on a phone, and printed smaller. */
const SCALE = 0.58;
const LABEL: TextStyle = { size: 13, color: 'muted' };

function drawBands(sheet: Sheet, layout: ChartLayout): void {
  for (const band of layout.bands) {
    const { left, right, top, bottom } = bandBox(layout, band);
    sheet.save().rect(left, top, right - left, bottom - top);
    sheet
      .fillOpacity(band.strong ? 0.22 : 0.12)
      .fill(COLORS[tones[band.tone].mark])
      .restore();
    if (right - left < widthOf(sheet, band.label, LABEL) + 8) continue;
    const middle = band.from ? top + 10 : (top + bottom) / 2;
    label(sheet, band.label, [right - 4, middle], { ...LABEL, align: 'right' });
  }
}

function drawAxes(sheet: Sheet, layout: ChartLayout, isRuled: boolean, format: PlainFormat): void {
  const { plot, x, y } = layout;
  for (const value of layout.valueTicks) {
    if (isRuled)
      sheet.moveTo(plot.left, y(value)).lineTo(plot.right, y(value)).stroke(COLORS.divider);
    label(sheet, format.number(value), [plot.left - 6, y(value)], { ...LABEL, align: 'right' });
  }
  for (const at of layout.timeTicks.ticks) {
    const name = timeTickLabel(layout, at, format);
    const half = widthOf(sheet, name, LABEL) / 2;
    const middle = clamp(x(at), half, plot.right - half);
    label(sheet, name, [middle, plot.bottom + 14], { ...LABEL, align: 'center' });
  }
}

function drawMarkers(sheet: Sheet, layout: ChartLayout, { markers = [] }: ChartData): void {
  const { top, bottom } = layout.plot;
  for (const { at, side, label: name } of placeMarkers(layout, markers)) {
    sheet.moveTo(at, top).lineTo(at, bottom).dash(3, { space: 4 }).stroke(COLORS.outline).undash();
    if (side === 'after') label(sheet, name, [at + 4, bottom - 11], LABEL);
    if (side === 'before') label(sheet, name, [at - 4, bottom - 11], { ...LABEL, align: 'right' });
  }
}

function drawSeries(sheet: Sheet, { plot, x, y }: ChartLayout, { points }: ChartData): void {
  const placed = (isHollow: boolean): [number, number][] =>
    points.filter(({ hollow }) => !!hollow === isHollow).map(({ at, value }) => [x(at), y(value)]);
  const joined = placed(false);
  const isSparse = joined.length * DOT_SPACING < plot.right - plot.left;
  sheet.lineJoin('round').lineWidth(isSparse ? 2 : 1.25);
  if (joined.length > 1) sheet.path(linePath(joined)).stroke(COLORS.ink);
  if (isSparse) for (const place of joined) sheet.circle(...place, 3.5).fill(COLORS.ink);
  for (const place of placed(true))
    sheet.circle(...place, 3.5).fillAndStroke(COLORS.card, COLORS.ink);
}

export function chart(sheet: Sheet, data: ChartData, column: Column, format: PlainFormat): Piece {
  const layout = layOutChart(data, column.width / SCALE, 0);
  return {
    height: CHART_HEIGHT * SCALE,
    draw(top) {
      sheet.save().translate(column.left, top).scale(SCALE).lineWidth(1);
      drawAxes(sheet, layout, !data.axis, format);
      drawBands(sheet, layout);
      drawMarkers(sheet, layout, data);
      drawSeries(sheet, layout, data);
      sheet.restore();
    },
  };
}

import { tones, WELLBEING_TONES } from '@glomera/shared';
import type { DayStrip } from '../../../domain/reports/report';
import { COLORS, label, rule, SMALL, type Column, type Piece, type Sheet } from './sheet';

const LANE = 11;
const NAMES_WIDTH = 50;
const TOTALS_WIDTH = 40;

/** A lane for each level and a mark for each day, so that it also reads in black and white. */
export function dayStrip(sheet: Sheet, { levels, ticks, scale }: DayStrip, whole: Column): Piece {
  const plot = { left: whole.left + NAMES_WIDTH, width: whole.width - NAMES_WIDTH - TOTALS_WIDTH };
  const day = plot.width / levels.length;
  return {
    height: LANE * (scale.length + 1),
    draw(top) {
      const middleOf = (lane: number): number => top + LANE * (lane + 0.5);
      scale.forEach(({ level, total, label: name }, lane) => {
        const middle = middleOf(lane);
        rule(sheet, plot).draw(middle);
        label(sheet, name, [whole.left, middle], SMALL);
        label(sheet, total, [whole.left + whole.width, middle], {
          ...SMALL,
          color: 'ink',
          align: 'right',
        });
        const color = COLORS[tones[WELLBEING_TONES[level]].mark];
        levels.forEach((marked, index) => {
          if (marked !== level) return;
          sheet
            .roundedRect(plot.left + index * day + 0.4, middle - 4, day - 0.8, 8, 1.2)
            .fill(color);
        });
      });
      for (const tick of ticks) {
        const x = plot.left + (tick.index + 0.5) * day;
        label(sheet, tick.label, [x, middleOf(scale.length)], { ...SMALL, align: 'center' });
      }
    },
  };
}

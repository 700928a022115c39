import { STAGE_FLOORS, stageSchema } from '../clinical/egfr';
import type { ChartBand } from './chart-layout';
import { STAGE_TONES } from './tones';

export const FULL_EGFR = 120;

export const STAGE_BANDS = stageSchema.options.map((stage, index, stages): ChartBand => {
  const above = stages[index - 1];
  return {
    label: stage,
    tone: STAGE_TONES[stage],
    strong: ['G1', 'G3b', 'G5'].includes(stage),
    min: STAGE_FLOORS[stage],
    max: above && STAGE_FLOORS[above],
  };
});

export const EGFR_AXIS = {
  span: [0, FULL_EGFR] as const,
  ticks: Object.values(STAGE_FLOORS).filter(Boolean),
};

import type { TacrolimusTarget } from '../clinical/tacrolimus-target';
import type { PlainFormat } from '../text/format';
import type { ChartBand } from './chart-layout';

/** `6–10`, without the unit. */
export function targetText({ min, max }: TacrolimusTarget, format: PlainFormat): string {
  return `${format.number(min)}–${format.number(max)}`;
}

/** One band for each target, oldest first, which ends where the next begins. */
export function targetBands(
  targets: readonly TacrolimusTarget[],
  format: PlainFormat,
): ChartBand[] {
  return targets.map((target, index) => ({
    ...target,
    label: targetText(target, format),
    tone: 'steady',
    strong: true,
    until: targets[index + 1]?.from,
  }));
}

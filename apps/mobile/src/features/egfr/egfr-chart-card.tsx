import { STAGE_FLOORS, stageOf, stageSchema, type Day, type EgfrResult } from '@glomera/shared';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { Chart } from '../../ui/chart/chart';
import type { ChartBand } from '../../ui/chart/layout';
import { Footnote } from '../../ui/notice';
import { FULL_EGFR } from './ring-card';
import { STAGE_TONES, StageBadge } from './stage-badge';

interface Props {
  /** Oldest first. */
  results: readonly Pick<EgfrResult, 'sampleDate' | 'egfr'>[];
  from?: Day;
  to?: Day;
  raised?: boolean;
}

const BANDS = stageSchema.options.map((stage, index, stages): ChartBand => {
  const above = stages[index - 1];
  return {
    label: stage,
    tone: STAGE_TONES[stage],
    strong: ['G1', 'G3b', 'G5'].includes(stage),
    min: STAGE_FLOORS[stage],
    max: above && STAGE_FLOORS[above],
  };
});

const AXIS = { span: [0, FULL_EGFR] as const, ticks: Object.values(STAGE_FLOORS).filter(Boolean) };

export function EgfrChartCard({ results, from, to, raised }: Props): ReactNode {
  const { t } = useTranslation();
  const points = useMemo(
    () => results.map(({ sampleDate, egfr }) => ({ at: sampleDate, value: egfr })),
    [results],
  );
  return (
    <Card raised={raised}>
      {points.length === 0 && <Footnote icon={ChartLine} text={t('egfr.history.noneInRange')} />}
      <Chart
        label={t('egfr.name')}
        unit={t('egfr.unit')}
        points={points}
        bands={BANDS}
        axis={AXIS}
        from={from}
        to={to}
        aside={({ value }) => <StageBadge stage={stageOf(value)} />}
      />
    </Card>
  );
}

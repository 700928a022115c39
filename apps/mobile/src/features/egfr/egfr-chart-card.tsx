import { EGFR_AXIS, STAGE_BANDS, stageOf, type Day, type EgfrResult } from '@glomera/shared';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { axisStart } from '../../domain/axis-start';
import { Card } from '../../ui/card';
import { Chart } from '../../ui/chart/chart';
import { Footnote } from '../../ui/notice';
import { StageBadge } from './stage-badge';

interface Props {
  /** Oldest first. */
  results: readonly Pick<EgfrResult, 'sampleDate' | 'egfr'>[];
  from?: Day;
  to?: Day;
  raised?: boolean;
}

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
        caption={t('egfr.name')}
        points={points}
        bands={STAGE_BANDS}
        axis={EGFR_AXIS}
        from={axisStart(from, points)}
        to={to}
        aside={({ value }) => <StageBadge stage={stageOf(value)} />}
      />
    </Card>
  );
}

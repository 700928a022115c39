import { scaleOf, vitalTrend, type Vital, type VitalType } from '@glomera/shared';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { axisStart } from '../../domain/axis-start';
import { useFormat } from '../../i18n/use-format';
import { Chart } from '../../ui/chart/chart';
import { Segmented } from '../../ui/segmented';
import { TrendCard, type TrendProps } from '../labs/trend-card';

interface Props extends TrendProps {
  type: VitalType;
  /** In any order. Other kinds are passed over. */
  vitals: readonly Vital[];
}

export function VitalCard({ type, vitals, raised, ...chart }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [wantsPulse, setWantsPulse] = useState(false);
  const hasPulse =
    type === 'pressure' && vitals.some((vital) => vital.type === type && vital.pulse);
  const series = hasPulse && wantsPulse ? 'pulse' : type;
  const { unit, points } = useMemo(() => vitalTrend(vitals, series), [vitals, series]);
  const [title, pulse] = [t(`vitals.type.${type}`), t('labs.measure.pulse')];

  return (
    <TrendCard
      title={hasPulse ? t('vitals.pressureAndPulse') : title}
      raised={raised}
      isEmpty={!unit}
    >
      {hasPulse && (
        <Segmented
          label={t('labs.chartedValue')}
          options={[
            { value: false, label: title },
            { value: true, label: pulse },
          ]}
          value={wantsPulse}
          onChange={setWantsPulse}
        />
      )}
      {unit && (
        <Chart
          {...chart}
          from={axisStart(chart.from, points)}
          label={series === 'pulse' ? pulse : title}
          unit={t(`labs.unit.${unit}`)}
          points={points}
          covers={scaleOf(series === 'pressure' ? 'systolic' : series, unit)}
          valueText={({ value, second }) =>
            second ? `${value}/${second}` : format.number(value, 1)
          }
        />
      )}
    </TrendCard>
  );
}

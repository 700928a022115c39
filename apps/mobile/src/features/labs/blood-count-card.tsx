import { labTrend, scaleOf, type LabResult } from '@glomera/shared';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { axisStart } from '../../domain/axis-start';
import { useLocale } from '../../i18n/locale';
import { Chart } from '../../ui/chart/chart';
import { Segmented } from '../../ui/segmented';
import { useCramped } from '../../ui/use-cramped';
import { TrendCard, type TrendProps } from './trend-card';

const COUNTS = ['hemoglobin', 'wbc', 'platelets'] as const;
/** What analysers print in every language. */
const CODES = { hemoglobin: 'HGB', wbc: 'WBC', platelets: 'PLT' };

export function BloodCountCard(props: TrendProps & { labs: readonly LabResult[] }): ReactNode {
  const { labs, raised, ...chart } = props;
  const { t } = useTranslation();
  const locale = useLocale();
  const isCramped = useCramped(375);
  const firstEntered = COUNTS.find((count) => labs.some(({ readings }) => readings[count]));
  const [count = firstEntered ?? COUNTS[0], setCount] = useState<(typeof COUNTS)[number]>();
  const { unit, points } = useMemo(() => labTrend(labs, count, locale), [labs, count, locale]);
  const options = COUNTS.map((value) => ({
    value,
    label: isCramped ? CODES[value] : t(`labs.measure.${value}`),
  }));

  return (
    <TrendCard title={t('labs.type.cbc')} raised={raised} isEmpty={!unit}>
      <Segmented
        label={t('labs.chartedValue')}
        options={options}
        value={count}
        onChange={setCount}
      />
      {unit && (
        <Chart
          {...chart}
          from={axisStart(chart.from, points)}
          label={t(`labs.measure.${count}`)}
          unit={t(`labs.unit.${unit}`)}
          points={points}
          covers={scaleOf(count, unit)}
          valueText={({ text }) => text}
        />
      )}
    </TrendCard>
  );
}

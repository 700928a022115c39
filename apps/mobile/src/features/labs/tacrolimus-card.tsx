import { doseText, type DailyDoseChange, type LabResult } from '@glomera/shared';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { timingOf } from '../../domain/lab-form';
import { labTrend } from '../../domain/lab-trends';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Chart } from '../../ui/chart/chart';
import type { ChartBand } from '../../ui/chart/layout';
import { useToday } from '../../ui/clock';
import { Text } from '../../ui/text';
import { TrendCard, type TrendProps } from './trend-card';

interface Props extends TrendProps {
  /** In any order. Other types are passed over. */
  labs: readonly LabResult[];
  doseChanges?: readonly DailyDoseChange[];
  /** The doctor's targets, each from its date. */
  bands?: readonly ChartBand[];
  children?: ReactNode;
}

export function TacrolimusCard(props: Props): ReactNode {
  const { labs, doseChanges = [], raised, children, ...chart } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  const today = useToday();
  const { points } = useMemo(() => labTrend(labs, 'level', locale), [labs, locale]);
  const markers = doseChanges
    .filter(({ day }) => day >= (chart.from ?? points[0]?.at ?? day) && day <= today)
    .map(({ day, amount, unit }) => ({ at: day, label: doseText(amount, unit, locale) }));
  const latest = markers.at(-1);
  const title = t('labs.measure.tacrolimus');

  return (
    <TrendCard title={title} raised={raised} isEmpty={points.length === 0}>
      <Chart
        {...chart}
        label={title}
        unit={t('labs.unit.ngml')}
        points={points}
        markers={markers}
        valueText={({ text }) => text}
        aside={({ lab, hollow }) => (
          <Badge
            tone={hollow ? 'neutral' : 'brand'}
            label={t(`labs.timingBadge.${timingOf(lab)}`)}
          />
        )}
      />
      {latest && points.length > 0 && (
        <Text variant="caption">
          {t('labs.doseLines', { dose: latest.label, day: format.dayShort(latest.at, today) })}
        </Text>
      )}
      {points.some(({ hollow }) => hollow) && <Text variant="caption">{t('labs.offTheLine')}</Text>}
      {children}
    </TrendCard>
  );
}

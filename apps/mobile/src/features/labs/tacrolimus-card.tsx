import {
  doseText,
  labTrend,
  scaleOf,
  targetBands,
  targetOn,
  targetText,
  type DailyDoseChange,
  type LabResult,
  type TacrolimusTarget,
} from '@glomera/shared';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { axisStart } from '../../domain/axis-start';
import { formatQuantity } from '../../i18n/line-breaks';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { Chart } from '../../ui/chart/chart';
import { useToday } from '../../ui/clock';
import { Text } from '../../ui/text';
import { LevelBadge } from './level-badge';
import { TrendCard, type TrendProps } from './trend-card';

interface Props extends TrendProps {
  /** In any order. Other types are passed over. */
  labs: readonly LabResult[];
  doseChanges?: readonly DailyDoseChange[];
  /** Oldest first. */
  targets?: readonly TacrolimusTarget[];
  children?: ReactNode;
}

export function TacrolimusCard(props: Props): ReactNode {
  const { labs, doseChanges = [], targets = [], raised, children, ...chart } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  const today = useToday();
  const { points } = useMemo(() => labTrend(labs, 'level', locale), [labs, locale]);
  const markers = doseChanges
    .filter(({ day }) => day >= (chart.from ?? points[0]?.at ?? day) && day <= today)
    .map(({ day, amount, unit }) => ({ at: day, label: doseText(amount, unit, locale) }));
  const latest = markers.at(-1);
  const target = targetOn(targets, today);
  const title = t('labs.measure.tacrolimus');

  return (
    <TrendCard title={title} raised={raised} isEmpty={points.length === 0}>
      <Chart
        {...chart}
        from={axisStart(chart.from, points)}
        label={title}
        unit={t('labs.unit.ngml')}
        points={points}
        covers={scaleOf('tacrolimus', 'ngml')}
        bands={targetBands(targets, format)}
        markers={markers}
        valueText={({ text }) => text}
        aside={({ lab }) => <LevelBadge lab={lab} targets={targets} />}
      />
      {target && (
        <Text variant="caption">
          {t('labs.target', {
            range: formatQuantity(targetText(target, format), t('labs.unit.ngml')),
            day: format.dayShort(target.from, today),
          })}
        </Text>
      )}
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

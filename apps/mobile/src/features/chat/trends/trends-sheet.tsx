import { adherencePercent, sumDoseCounts, type Trends } from '@glomera/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Card } from '../../../ui/card';
import { Chart } from '../../../ui/chart/chart';
import { Footnote } from '../../../ui/notice';
import { Sheet, type SheetProps } from '../../../ui/overlay/sheet';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { EgfrChartCard } from '../../egfr/egfr-chart-card';
import { WellbeingCalendar } from '../../wellbeing/wellbeing-calendar';
import { adherenceSeries } from './trend-series';

const PERCENT_TICKS = [0, 25, 50, 75, 100];

/** A snapshot's full charts. */
export function TrendsSheet({
  trends,
  ...sheet
}: Omit<SheetProps, 'children'> & { trends: Trends }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { from, to } = trends;
  const [month, setMonth] = useState(trends.wellbeing.at(-1)?.day ?? to);
  const results = trends.egfr.map(({ day, egfr }) => ({ sampleDate: day, egfr }));
  return (
    <Sheet {...sheet} subtitle={`${format.day(from)} – ${format.day(to)}`}>
      <View className="-mx-4 gap-2.5 bg-page px-4 py-3">
        <Section title={t('egfr.kidneyFunction')}>
          <EgfrChartCard results={results} from={from} to={to} />
        </Section>
        <Section title={t('chat.trends.adherence')}>
          <AdherenceCard trends={trends} />
        </Section>
        <Section title={t('chat.trends.wellbeing')}>
          <WellbeingCalendar
            entries={trends.wellbeing}
            month={month}
            onMonthChange={setMonth}
            today={to}
          />
        </Section>
      </View>
    </Sheet>
  );
}

function AdherenceCard({ trends }: { trends: Trends }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { points, span } = adherenceSeries(trends);
  const counts = sumDoseCounts(trends.doses);
  const percent = adherencePercent(counts);
  return (
    <Card className="gap-1">
      <Chart
        label={t('chat.trends.adherence')}
        unit={t('chat.trends.weekly')}
        points={points}
        axis={{ span, ticks: PERCENT_TICKS }}
        from={trends.from}
        to={trends.to}
        valueText={({ value }) => format.percent(value)}
      />
      {percent === null ? (
        <Footnote text={t('chat.trends.noDoses')} />
      ) : (
        <Text variant="detail">
          {t('chat.trends.taken', { ...counts, percent: format.percent(percent) })}
        </Text>
      )}
    </Card>
  );
}

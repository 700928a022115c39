import { adherencePercent, sumDoseCounts, type Trends } from '@glomera/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Sparkline } from '../../../ui/chart/sparkline';
import { Icon } from '../../../ui/icon';
import { Press } from '../../../ui/press';
import { DASH, Text } from '../../../ui/text';
import { useCramped } from '../../../ui/use-cramped';
import { adherenceSeries, egfrSeries, wellbeingSeries } from './trend-series';
import { TrendsSheet } from './trends-sheet';

/** The three trends at a glance. A tap opens their charts. */
export function TrendsCard({ trends }: { trends: Trends }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Press
        accessibilityHint={t('chat.trends.open')}
        onPress={() => setIsOpen(true)}
        className="gap-1.5"
      >
        <View className="flex-row items-center justify-between pt-1">
          <Text variant="label" className="shrink">
            {t('chat.trends.title')}
          </Text>
          <Icon icon={ChevronRight} color="muted" />
        </View>
        <TrendLines trends={trends} />
      </Press>
      {isOpen && (
        <TrendsSheet
          trends={trends}
          title={t('chat.trends.title')}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function TrendLines({ trends }: { trends: Trends }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const percent = adherencePercent(sumDoseCounts(trends.doses));
  const [result, mark] = [trends.egfr.at(-1), trends.wellbeing.at(-1)];
  return (
    <>
      <Line
        label={t('egfr.name')}
        value={result && format.number(result.egfr)}
        {...egfrSeries(trends)}
      />
      <Line
        label={t('chat.trends.adherence')}
        value={percent === null ? undefined : format.percent(percent)}
        {...adherenceSeries(trends)}
      />
      <Line
        label={t('chat.trends.wellbeing')}
        value={mark && t(`wellbeing.level.${mark.level}`)}
        {...wellbeingSeries(trends)}
      />
    </>
  );
}

function Line(
  props: { label: string; value?: string } & ComponentProps<typeof Sparkline>,
): ReactNode {
  const { label, value, ...sparkline } = props;
  const isCramped = useCramped(380);
  const name = (
    <Text variant="detail" color="ink">
      {label}
    </Text>
  );
  const figure = (
    <Text variant="strong" color={value ? 'ink' : 'muted'}>
      {value ?? DASH}
    </Text>
  );
  return (
    <View className="min-h-7 flex-row items-center gap-2">
      <View className="flex-1">
        {name}
        {isCramped && figure}
      </View>
      <Sparkline {...sparkline} width={80} />
      {!isCramped && <View className="min-w-[72px] items-end">{figure}</View>}
    </View>
  );
}

import type { EgfrResult } from '@glomera/shared';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { useToday } from '../../ui/clock';
import { Icon } from '../../ui/icon';
import { Loadable } from '../../ui/loadable';
import { Press } from '../../ui/press';
import { Text } from '../../ui/text';
import { useCramped } from '../../ui/use-cramped';
import { RingCard } from './ring-card';
import { useLastTwoResults } from './use-results';

export function LatestEgfrCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Loadable query={useLastTwoResults()} skeleton={[132]}>
      {([latest, previous]) => (
        <RingCard result={latest}>
          {latest ? (
            <LatestResult latest={latest} previous={previous} />
          ) : (
            <>
              <Text variant="label">{t('egfr.kidneyFunction')}</Text>
              <Text color="muted">{t('egfr.history.empty')}</Text>
            </>
          )}
          <Button
            variant="text"
            label={t('egfr.newCalculation')}
            onPress={() => router.push('/home/calculator')}
            alignStart
            className="-mb-2"
          />
        </RingCard>
      )}
    </Loadable>
  );
}

function LatestResult(props: { latest: EgfrResult; previous?: EgfrResult }): ReactNode {
  const { latest, previous } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const isStacked = useCramped();
  const drawn = format.dayRelative(latest.sampleDate, useToday());
  const before =
    previous &&
    t('egfr.was', {
      egfr: previous.egfr,
      day: format.dayShort(previous.sampleDate, latest.sampleDate),
    });
  return (
    <Press accessibilityHint={t('egfr.history.title')} onPress={() => router.push('/home/egfr')}>
      <View className="flex-row items-center justify-between">
        <Text variant="label" className="shrink">
          {t('egfr.kidneyFunction')}
        </Text>
        <Icon icon={ChevronRight} color="muted" />
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="strong">{`${t('egfr.name')} ${latest.egfr}`}</Text>
        <Text variant="detail">{t('egfr.unit')}</Text>
      </View>
      <View className={isStacked ? undefined : 'flex-row flex-wrap gap-x-1'}>
        <Text variant="detail">{before && !isStacked ? `${drawn} ·` : drawn}</Text>
        {!!before && (
          <Text variant="detail" className="max-w-full">
            {before}
          </Text>
        )}
      </View>
    </Press>
  );
}

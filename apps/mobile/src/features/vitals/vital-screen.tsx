import { startOfDay } from '@glomera/shared';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../session/use-local-query';
import { RangePicker, rangeReaching, rangeStart, type Range } from '../../ui/chart/range-picker';
import { useClock, useToday } from '../../ui/clock';
import { Loadable } from '../../ui/loadable';
import { Screen } from '../../ui/screen/screen';
import { ReadingAdvice } from '../flags/reading-advice';
import { useRecentVitals } from './use-recent-vitals';
import { useRoutedVitalType } from './use-routed-vital-type';
import { VitalCard } from './vital-card';
import { VitalList } from './vital-list';
import { VitalSheet } from './vital-sheet';

/** One kind of reading: its trend, and the readings of the same period. */
export function VitalScreen(): ReactNode {
  const { t } = useTranslation();
  const type = useRoutedVitalType();
  const today = useToday();
  const { timeZone } = useClock();
  const latest = useRecentVitals().data?.find((vital) => vital.type === type);
  const [range = rangeReaching(latest?.day ?? today, today), setRange] = useState<Range>();
  const [isAdding, setAdding] = useState(false);
  const from = rangeStart(range, today);
  const query = useRecords('vital', { from: from && startOfDay(from, timeZone) });
  const data = useMemo(
    () => query.data?.filter((vital) => vital.type === type),
    [query.data, type],
  );
  const add = (): void => setAdding(true);

  return (
    <Screen
      title={t(`vitals.type.${type}`)}
      back
      actions={[{ icon: Plus, label: t('common.add'), onPress: add }]}
      scroll={false}
    >
      <Loadable query={{ ...query, data }} skeleton={[48, 320, 200]}>
        {(vitals) => (
          <VitalList
            type={type}
            vitals={vitals}
            emptyTitle={t(from ? 'labs.nothingInPeriod' : 'vitals.empty')}
            onAdd={add}
            top={
              <>
                <ReadingAdvice kinds={['vital']} />
                <RangePicker value={range} onChange={setRange} />
                {vitals.length > 0 && (
                  <VitalCard raised type={type} vitals={vitals} from={from} to={today} />
                )}
              </>
            }
          />
        )}
      </Loadable>
      {isAdding && <VitalSheet type={type} onClose={() => setAdding(false)} />}
    </Screen>
  );
}

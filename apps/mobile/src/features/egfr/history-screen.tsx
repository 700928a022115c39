import { startOfDay, type Day } from '@glomera/shared';
import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordPages, useRecords } from '../../session/use-local-query';
import { RangePicker, rangeReaching, rangeStart, type Range } from '../../ui/chart/range-picker';
import { useClock, useToday } from '../../ui/clock';
import { EmptyState } from '../../ui/empty-state';
import { Loadable } from '../../ui/loadable';
import { List } from '../../ui/screen/list';
import { Screen } from '../../ui/screen/screen';
import { Section } from '../../ui/section';
import { ReadingAdvice } from '../flags/reading-advice';
import { EgfrChartCard } from './egfr-chart-card';
import { ResultRow, ResultSheet } from './result-row';

/** The chart opens on the shortest range that holds this many results. */
const RESULTS_FOR_A_TREND = 3;

export function EgfrHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, loadMore } = useRecordPages('egfr');
  const [chosenId, setChosenId] = useState<string>();
  const chosen = query.data?.find(({ id }) => id === chosenId);
  const trendStart = query.data?.slice(0, RESULTS_FOR_A_TREND).at(-1);
  const add = {
    icon: Plus,
    label: t('egfr.newCalculation'),
    onPress: () => router.push('./calculator'),
  };

  return (
    <Screen title={t('egfr.history.title')} back actions={trendStart && [add]} scroll={false}>
      <Loadable query={query} skeleton={[48, 300, 200]}>
        {(results) => (
          <List
            joined
            data={results}
            keyExtractor={({ id }) => id}
            renderItem={(result) => (
              <ResultRow result={result} onPress={() => setChosenId(result.id)} />
            )}
            onEndReached={loadMore}
            header={
              trendStart && (
                <>
                  <ReadingAdvice kinds={['egfr']} />
                  <Trend reaching={trendStart.sampleDate} />
                  <Section title={t('egfr.history.results')} />
                </>
              )
            }
            empty={
              <EmptyState
                icon={ChartLine}
                title={t('egfr.history.empty')}
                message={t('egfr.history.emptyHint')}
                action={add}
              />
            }
          />
        )}
      </Loadable>
      {chosen && <ResultSheet result={chosen} onClose={() => setChosenId(undefined)} />}
    </Screen>
  );
}

function Trend({ reaching }: { reaching: Day }): ReactNode {
  const today = useToday();
  const [range = rangeReaching(reaching, today), setRange] = useState<Range>();
  const from = rangeStart(range, today);
  const { timeZone } = useClock();
  const query = useRecords('egfr', { from: from && startOfDay(from, timeZone), oldestFirst: true });
  return (
    <>
      <RangePicker value={range} onChange={setRange} />
      <Loadable query={query} skeleton={[300]}>
        {(results) => <EgfrChartCard raised results={results} from={from} to={today} />}
      </Loadable>
    </>
  );
}

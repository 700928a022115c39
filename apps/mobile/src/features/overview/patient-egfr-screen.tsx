import { recordRoutes, startOfDay } from '@glomera/shared';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatQuantity } from '../../i18n/line-breaks';
import { useFormat } from '../../i18n/use-format';
import { useUser } from '../../session/app-context';
import { useServerPages } from '../../session/use-server-pages';
import { RangePicker, rangeReaching, rangeStart } from '../../ui/chart/range-picker';
import { EmptyState } from '../../ui/empty-state';
import { Loadable } from '../../ui/loadable';
import { Row } from '../../ui/row';
import { List } from '../../ui/screen/list';
import { Screen } from '../../ui/screen/screen';
import { Section } from '../../ui/section';
import { EgfrChartCard } from '../egfr/egfr-chart-card';
import { EgfrFigure } from '../egfr/egfr-figure';
import { useFlagText } from '../flags/use-flag-text';
import { RoutedPatient, type PatientProps } from './routed-patient';
import { usePatientRecords } from './use-patient-records';

export function PatientEgfrRoute(): ReactNode {
  return <RoutedPatient screen={PatientEgfrScreen} />;
}

/** Every creatinine is in the doctor's unit, whichever the patient typed it in. */
function PatientEgfrScreen({ patient }: PatientProps): ReactNode {
  const { patientId, displayName, egfr, today } = patient;
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFlagText(today);
  const unit = t(`egfr.units.${useUser().creatinineUnit}`);
  const { query, loadMore } = useServerPages(recordRoutes.egfr.list, {
    params: { patientId },
    query: { limit: 50 },
  });
  return (
    <Screen title={t('egfr.history.title')} subtitle={displayName} back scroll={false}>
      <Loadable query={query} skeleton={[48, 300, 200]}>
        {(pages) => (
          <List
            joined
            data={pages.flatMap(({ items }) => items)}
            keyExtractor={({ id }) => id}
            renderItem={(result) => (
              <Row
                title={format.day(result.sampleDate)}
                detail={t('egfr.history.creatinine', {
                  quantity: formatQuantity(text.creatinine(result.creatinineMgdl), unit),
                })}
                accessory={<EgfrFigure egfr={result.egfr} stage={result.stage} />}
              />
            )}
            onEndReached={loadMore}
            header={egfr && <Trend patient={patient} />}
            empty={
              <EmptyState
                icon={ChartLine}
                title={t('egfr.history.empty')}
                message={t('overview.appearsHere')}
              />
            }
          />
        )}
      </Loadable>
    </Screen>
  );
}

function Trend({ patient: { patientId, today, timeZone, egfrResults } }: PatientProps): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState(rangeReaching(egfrResults[0]?.sampleDate ?? today, today));
  const from = rangeStart(range, today);
  const query = usePatientRecords('egfr', patientId, { from: from && startOfDay(from, timeZone) });
  const data = useMemo(() => query.data && [...query.data].reverse(), [query.data]);
  return (
    <>
      <RangePicker value={range} onChange={setRange} />
      <Loadable query={{ ...query, data }} skeleton={[300]}>
        {(results) => <EgfrChartCard raised results={results} from={from} to={today} />}
      </Loadable>
      <Section title={t('egfr.history.results')} />
    </>
  );
}

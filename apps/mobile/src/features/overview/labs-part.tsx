import { recordRoutes } from '@glomera/shared';
import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { routeKey } from '../../api/query-keys';
import { useAccount } from '../../session/app-context';
import { useServerPages } from '../../session/use-server-pages';
import { EmptyState } from '../../ui/empty-state';
import { Loadable } from '../../ui/loadable';
import { List } from '../../ui/screen/list';
import { LabFilterChips, type LabFilter } from '../labs/lab-filter-chips';
import { LabRow } from '../labs/lab-row';
import { LabTrend } from './lab-trend';
import type { PatientProps } from './routed-patient';

const A_SCREENFUL = 12;

interface Props extends PatientProps {
  top: ReactNode;
  onSetTarget: () => void;
}

export function LabsPart({ patient, top, onSetTarget }: Props): ReactNode {
  const { patientId } = patient;
  const { t } = useTranslation();
  const { queryClient } = useAccount();
  const [filter, setFilter] = useState<LabFilter>('all');
  const { query, loadMore } = useServerPages(recordRoutes.lab.list, {
    params: { patientId },
    query: { limit: 100 },
  });
  const fetched = query.data?.flatMap(({ items }) => items) ?? [];
  const labs = fetched.filter(({ type }) => filter === 'all' || type === filter);
  const isSeeking = labs.length < A_SCREENFUL && query.hasNextPage;
  useEffect(() => {
    if (isSeeking) loadMore();
  });

  const charted = labs.find(({ type }) => type === (filter === 'cbc' ? filter : 'tacrolimus'));

  function open(lab: (typeof labs)[number]): void {
    // So that it opens at once, and offline too.
    const input = { params: { patientId, id: lab.id } };
    queryClient.setQueryData(routeKey(recordRoutes.lab.read, input), lab);
    router.push(`/patients/${patientId}/labs/${lab.id}`);
  }

  return (
    <List
      joined
      data={labs}
      keyExtractor={({ id }) => id}
      renderItem={(lab) => <LabRow lab={lab} onPress={() => open(lab)} />}
      onEndReached={loadMore}
      header={
        <>
          {top}
          {fetched.length > 0 && <LabFilterChips value={filter} onChange={setFilter} />}
          {charted && (
            <LabTrend
              key={filter}
              patient={patient}
              latest={charted}
              hasRangePicker={filter !== 'all'}
              onSetTarget={onSetTarget}
            />
          )}
        </>
      }
      empty={
        <Loadable query={{ ...query, data: isSeeking ? undefined : query.data }} skeleton={[200]}>
          {() => (
            <EmptyState
              icon={FlaskConical}
              title={t(filter === 'all' ? 'labs.empty' : 'labs.noneOfType')}
              message={t('overview.appearsHere')}
            />
          )}
        </Loadable>
      }
    />
  );
}

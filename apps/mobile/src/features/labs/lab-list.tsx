import type { LabResult } from '@glomera/shared';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { EmptyState } from '../../ui/empty-state';
import { Loadable } from '../../ui/loadable';
import { List } from '../../ui/screen/list';
import { useLastTwoResults } from '../egfr/use-results';
import { useUnsentFiles } from '../files/use-file';
import { LabFilterChips, type LabFilter } from './lab-filter-chips';
import { LAB_ICONS } from './lab-icons';
import { LabRow } from './lab-row';
import { OwnTrend } from './own-trends';
import { useLabs } from './use-labs';

export function LabList({ top, onAdd }: { top: ReactNode; onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<LabFilter>('all');
  const { query, loadMore } = useLabs(filter);
  const isFiltered = filter !== 'all';
  const charted = isFiltered ? filter : 'tacrolimus';
  const hasTrend = charted === 'tacrolimus' || charted === 'cbc';
  const latest = hasTrend && query.data?.find(({ type }) => type === charted);
  const emptyTitle = useLastTwoResults().data?.length ? 'labs.noOthers' : 'labs.empty';

  return (
    <Loadable query={query} skeleton={[48, 40, 320, 200]}>
      {(labs) => (
        <List
          joined
          data={labs}
          keyExtractor={({ id }) => id}
          renderItem={(lab) => (
            <LabRow
              lab={lab}
              badge={<UnsentFilesBadge lab={lab} />}
              onPress={() => router.push(`/labs/${lab.id}`)}
            />
          )}
          onEndReached={loadMore}
          header={
            <>
              {top}
              {(isFiltered || labs.length > 0 || query.isPlaceholderData) && (
                <LabFilterChips value={filter} onChange={setFilter} />
              )}
              {latest && <OwnTrend key={filter} latest={latest} hasRangePicker={isFiltered} />}
            </>
          }
          empty={
            <EmptyState
              icon={LAB_ICONS[charted]}
              title={t(isFiltered ? 'labs.noneOfType' : emptyTitle)}
              message={t(isFiltered ? `labs.about.${filter}` : 'labs.emptyHint')}
              action={{
                icon: Plus,
                label: t('labs.add'),
                onPress: isFiltered ? () => router.push(`/labs/new?type=${filter}`) : onAdd,
              }}
            />
          }
        />
      )}
    </Loadable>
  );
}

function UnsentFilesBadge({ lab }: { lab: LabResult }): ReactNode {
  const { t } = useTranslation();
  const unsent = useUnsentFiles().filter(({ payload }) => payload.labId === lab.id);
  if (unsent.length === 0) return null;
  return unsent.some(({ refusal }) => refusal) ? (
    <Badge icon={CloudOff} label={t('labs.uploadFailed')} className="mt-1" />
  ) : (
    <Badge icon={Clock} label={t('labs.filesQueued', { number: unsent.length })} className="mt-1" />
  );
}

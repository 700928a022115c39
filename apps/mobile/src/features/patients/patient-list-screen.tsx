import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WorklistItem } from '../../domain/worklist';
import { EmptyState } from '../../ui/empty-state';
import { Loadable } from '../../ui/loadable';
import { List } from '../../ui/screen/list';
import { Screen } from '../../ui/screen/screen';
import { SearchField } from '../../ui/search-field';
import { Section } from '../../ui/section';
import { Skeleton } from '../../ui/skeleton';
import { InviteCodeButton } from '../links/invite-code-button';
import { LinkRequestCard } from '../links/link-request-card';
import { usePendingLinks } from '../links/use-pending-links';
import { PatientRow } from './patient-row';
import { useWorklist } from './use-worklist';

export function PatientListScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { query, items, isPartial, loadMore } = useWorklist(useDeferredValue(search));
  const linked = query.data?.[0]?.total ?? 0;
  const waiting = usePendingLinks().length;
  const counts = [
    linked > 0 && t('patients.linked', { count: linked }),
    waiting > 0 && t('patients.waiting', { count: waiting }),
  ].filter(Boolean);
  const hasAnyone = counts.length > 0;
  const empty = hasAnyone ? (
    <EmptyState icon={Search} title={t('patients.noMatch')} message={t('patients.noMatchHint')} />
  ) : (
    <EmptyState icon={Users} title={t('patients.empty')} message={t('patients.emptyHint')} />
  );

  return (
    <Screen
      title={t('account.tabs.patients')}
      subtitle={hasAnyone && counts.join(' · ')}
      scroll={false}
      footer={<InviteCodeButton />}
    >
      <Loadable query={query} skeleton={[48, 96, 96, 96]}>
        {() => (
          <List
            data={items}
            keyExtractor={({ key }) => key}
            getItemType={({ type }) => type}
            renderItem={(item) => <Item item={item} />}
            onEndReached={loadMore}
            onEndReachedThreshold={3}
            header={
              hasAnyone && (
                <SearchField label={t('patients.search')} value={search} onChange={setSearch} />
              )
            }
            empty={isPartial ? undefined : empty}
            ListFooterComponent={isPartial ? <Skeleton heights={[96]} /> : null}
          />
        )}
      </Loadable>
    </Screen>
  );
}

function Item({ item }: { item: WorklistItem }): ReactNode {
  const { t } = useTranslation();
  if (item.type === 'patient') return <PatientRow patient={item.patient} />;
  if (item.type === 'request') return <LinkRequestCard key={item.key} link={item.link} />;
  return <Section title={t(`patients.sections.${item.heading}`)} count={item.count} />;
}

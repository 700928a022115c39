import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { Gutters } from './screen/gutters';
import { Skeleton } from './skeleton';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; isPaused?: boolean; refetch: () => unknown };
  /** The heights of the cards to come. */
  skeleton?: number[];
  children: (data: Data) => ReactNode;
}

/** Shows data whenever there is some, also after a failed refresh. Otherwise it says why not. */
export function Loadable<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Gutters>
      <Missing query={query} skeleton={skeleton} />
    </Gutters>
  );
}

function Missing({ query, skeleton }: Omit<Props<unknown>, 'children'>): ReactNode {
  const { t } = useTranslation();
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  if (!query.isPaused) return <Skeleton heights={skeleton} />;
  return (
    <EmptyState icon={CloudOff} title={t('common.offline')} message={t('common.loadsWhenOnline')} />
  );
}

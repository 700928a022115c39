import { flagRoutes } from '@glomera/shared';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useServerPages } from '../../session/use-server-pages';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Loadable } from '../../ui/loadable';
import { Footnote } from '../../ui/notice';
import { List } from '../../ui/screen/list';
import { Screen } from '../../ui/screen/screen';
import { RoutedPatient, type PatientProps } from '../overview/routed-patient';
import { FlagDetails } from './flag-details';

export function ReviewedFlagsRoute(): ReactNode {
  return <RoutedPatient screen={ReviewedFlagsScreen} />;
}

function ReviewedFlagsScreen({ patient }: PatientProps): ReactNode {
  const { patientId, displayName, today } = patient;
  const { t } = useTranslation();
  const format = useFormat();
  const { query, loadMore } = useServerPages(flagRoutes.reviewed, {
    params: { patientId },
    query: { limit: 30 },
  });
  return (
    <Screen title={t('flags.reviewed.title')} subtitle={displayName} back scroll={false}>
      <Loadable query={query} skeleton={[140, 140]}>
        {(pages) => (
          <List
            data={pages.flatMap(({ items }) => items)}
            keyExtractor={({ id }) => id}
            renderItem={({ reviewedAt: at, ...flag }) => (
              <Card className="gap-2.5">
                <FlagDetails key={flag.id} flag={flag} today={today} />
                <Footnote
                  icon={ListChecks}
                  text={t('flags.reviewed.at', { day: format.day(at), time: format.time(at) })}
                />
              </Card>
            )}
            onEndReached={loadMore}
            empty={
              <EmptyState
                icon={ListChecks}
                title={t('flags.reviewed.empty')}
                message={t('flags.reviewed.emptyHint')}
              />
            }
          />
        )}
      </Loadable>
    </Screen>
  );
}

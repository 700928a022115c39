import { privacyRoutes, type ViewDay, type Viewer } from '@glomera/shared';
import { useInfiniteQuery } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import type { ReactNode } from 'react';
import { routeKey } from '../../api/query-keys';
import { useFormat } from '../../i18n/use-format';
import { useAccount } from '../../session/app-context';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { useToday } from '../../ui/clock';
import { EmptyState } from '../../ui/empty-state';
import { Loadable } from '../../ui/loadable';
import { Footnote } from '../../ui/notice';
import { Row, RowGroup } from '../../ui/row';
import { List } from '../../ui/screen/list';
import { Screen } from '../../ui/screen/screen';
import { Section } from '../../ui/section';

const DAYS_PER_PAGE = 30;

export function RecordViewsScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: routeKey(privacyRoutes.recordViews),
    queryFn: ({ pageParam: cursor }) =>
      api.call(privacyRoutes.recordViews, { query: { cursor, limit: DAYS_PER_PAGE } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    staleTime: 0,
  });
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };

  return (
    <Screen title={t('privacy.views.title')} back scroll={false}>
      <Loadable query={query} skeleton={[40, 96, 96]}>
        {({ pages }) => {
          const days = pages.flatMap((page) => page.items);
          return (
            <List
              data={days}
              keyExtractor={({ day }) => day}
              renderItem={(views) => <DayOfViews {...views} />}
              header={days.length > 0 && <Footnote text={t('privacy.views.about')} />}
              empty={
                <EmptyState
                  icon={EyeOff}
                  title={t('privacy.views.none')}
                  message={t('privacy.views.about')}
                />
              }
              onEndReached={loadMore}
              ListFooterComponent={
                query.hasNextPage ? (
                  <Button
                    variant="text"
                    label={t('privacy.views.earlier')}
                    busy={query.isFetching}
                    onPress={loadMore}
                  />
                ) : null
              }
            />
          );
        }}
      </Loadable>
    </Screen>
  );
}

function DayOfViews({ day, viewers }: ViewDay): ReactNode {
  return (
    <Section title={useFormat().dayRelative(day, useToday())}>
      <RowGroup>
        {viewers.map((viewer, index) => (
          <ViewerRow key={index} {...viewer} />
        ))}
      </RowGroup>
    </Section>
  );
}

function ViewerRow({ doctorName, areas, firstAt, lastAt }: Viewer): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const name = doctorName ?? t('privacy.views.formerDoctor');
  const opened = areas.flatMap((area) => (area === 'list' ? [] : t(`privacy.views.area.${area}`)));
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      value={[...new Set([format.time(firstAt), format.time(lastAt)])].join('–')}
      detail={
        opened.length > 0
          ? t('privacy.views.opened', { areas: opened.join(', ') })
          : t('privacy.views.listOnly')
      }
    />
  );
}

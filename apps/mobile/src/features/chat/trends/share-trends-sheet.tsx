import { addDays, daySortTime, snapshotTrends, TREND_DAYS, type Trends } from '@glomera/shared';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../session/app-context';
import { useLocalQuery, useSetting } from '../../../session/use-local-query';
import { pullState } from '../../../storage/sync/pull';
import { Button } from '../../../ui/button';
import { useNow, useToday } from '../../../ui/clock';
import { Loadable } from '../../../ui/loadable';
import { Footnote } from '../../../ui/notice';
import { Sheet } from '../../../ui/overlay/sheet';
import { useToast } from '../../../ui/overlay/toast';
import { TrendsSheet } from './trends-sheet';

function isEmpty({ egfr, doses, wellbeing }: Trends): boolean {
  return egfr.length + doses.length + wellbeing.length === 0;
}

/** Shows exactly what the doctor will get, made from the device's own records. */
export function ShareTrendsSheet({
  threadId,
  onClose,
}: {
  threadId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { chat, records } = useAccount();
  const toast = useToast();
  const [now, today] = [useNow(), useToday()];
  // A day wider, since a local day can start before the same day in UTC.
  const window = { from: daySortTime(addDays(today, -TREND_DAYS)), oldestFirst: true };
  const query = useLocalQuery(
    ['egfr', 'dose', 'wellbeing'],
    ['trends', now],
    async () => {
      const egfr = await records.list('egfr', window);
      const doses = await records.list('dose', window);
      const wellbeing = await records.list('wellbeing', window);
      return snapshotTrends({ egfr, doses, wellbeing }, today, now);
    },
    { keepPrevious: true },
  );
  const hasHistory = useSetting(pullState).data?.phase === 'current';
  const sheet = { title: t('chat.trends.share'), onClose };
  const trends = query.data;

  if (!trends || !hasHistory || isEmpty(trends)) {
    return (
      <Sheet {...sheet}>
        <Loadable query={query}>
          {() => (
            <Footnote text={t(hasHistory ? 'chat.trends.nothing' : 'chat.trends.incomplete')} />
          )}
        </Loadable>
      </Sheet>
    );
  }

  function send(): void {
    onClose();
    chat.send(threadId, { trends }).catch(toast.error);
  }
  return (
    <TrendsSheet
      {...sheet}
      trends={trends}
      footer={<Button icon={Send} label={t('chat.composer.send')} onPress={send} />}
    />
  );
}

import { addDays, adherenceWindow, type DoseEvent } from '@glomera/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { LOCAL_QUERIES } from '../../api/query-keys';
import { useAccount, useUser } from '../../session/app-context';
import { useLocalQuery } from '../../session/use-local-query';
import { answerDoses, withAnswer, type DoseAnswer } from '../../storage/doses/dose-answers';
import { useClock, useToday } from '../../ui/clock';
import { haptics } from '../../ui/haptics';
import { useToast } from '../../ui/overlay/toast';

const TOPICS = ['dose'];
const NEARBY = 'nearby';

/** The doses of yesterday, today and tomorrow, and then the first ones after that. */
export function useNearbyDoses(): UseQueryResult<DoseEvent[]> {
  const { records } = useAccount();
  const window = adherenceWindow(3, addDays(useToday(), 1), useUser().timeZone);
  return useLocalQuery(
    TOPICS,
    [NEARBY, window],
    async () => {
      // Asked together, so that neither waits behind the sync that a change sets off.
      const [near, later] = await Promise.all([
        records.list('dose', window),
        records.list('dose', { from: window.to, oldestFirst: true, limit: 20 }),
      ]);
      return [...near, ...later.filter(({ dueAt }) => dueAt === later[0]?.dueAt)];
    },
    { keepPrevious: true },
  );
}

type SaveAnswer = (doses: DoseEvent[], answer: Omit<DoseAnswer, 'tappedAt'>) => Promise<void>;

/** Shows an answer at once, then stores it. If that fails, it says so and shows what is stored. */
export function useSaveAnswer(): SaveAnswer {
  const { t } = useTranslation();
  const { records, queryClient } = useAccount();
  const clock = useClock();
  const toast = useToast();

  const save: SaveAnswer = async (doses, given) => {
    const answer = { ...given, tappedAt: clock.now() };
    const nearby = { queryKey: [LOCAL_QUERIES, TOPICS, NEARBY] };
    const ids = new Set(doses.map(({ id }) => id));
    void queryClient.cancelQueries(nearby, { revert: false, silent: true });
    queryClient.setQueriesData<DoseEvent[]>(nearby, (shown) =>
      shown?.map((dose) => (ids.has(dose.id) ? withAnswer(dose, answer) : dose)),
    );
    const answered = await answerDoses(records, doses, answer).catch(toast.error);
    if (!answered?.length) return queryClient.invalidateQueries(nearby);
    haptics.save();
    if (answered.length === 1 || given.status === 'pending') return;
    toast.show(
      `${t(`doses.status.${given.status}`)}: ${t('doses.medications', { count: answered.length })}`,
      {
        label: t('doses.undo'),
        onPress: () => save(answered, { status: 'pending' }),
      },
    );
  };
  return save;
}

import { addDays, stampAfter, startOfDay, type EgfrResult } from '@glomera/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Calculation } from '../../domain/calculator-form';
import { useAccount, usePorts } from '../../session/app-context';
import { useRecords } from '../../session/use-local-query';
import { useClock } from '../../ui/clock';

/** Newest first. */
export function useLastTwoResults(): UseQueryResult<EgfrResult[]> {
  return useRecords('egfr', { limit: 2 });
}

/** Saves a new result, or a change to `edited`, and resolves with its id. */
export function useSaveResult(): (values: Calculation, edited?: EgfrResult) => Promise<string> {
  const { records } = useAccount();
  const { cryptography } = usePorts();
  const { timeZone } = useClock();

  return (values, edited) =>
    records.edit(async (editor) => {
      const id = edited?.id ?? cryptography.randomId();
      // Only the sample's day is known. Its results count from the day's start, in the order
      // entered, so the hour of typing never changes how far apart two samples are.
      const from = startOfDay(values.sampleDate, timeZone);
      const to = startOfDay(addDays(values.sampleDate, 1), timeZone);
      const [lastThatDay] = await editor.list('egfr', { from, to, limit: 1 });
      const measuredAt =
        edited?.sampleDate === values.sampleDate
          ? edited.measuredAt
          : stampAfter(lastThatDay?.measuredAt, Date.parse(from));
      await editor.write([{ kind: 'egfr', id, data: { ...values, measuredAt } }]);
      return id;
    });
}

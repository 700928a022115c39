import {
  amountsOn,
  blankAsNull,
  daySchema,
  daySortTime,
  medicationStatusOn,
  problem,
  TACROLIMUS,
  typedDay,
  type LabDay,
} from '@glomera/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { morningDoseOf } from '../../domain/doses/lab-hold';
import { typedPastTime } from '../../domain/doses/time-taken';
import { useFormat } from '../../i18n/use-format';
import { useAccount, usePorts } from '../../session/app-context';
import { useRecords } from '../../session/use-local-query';
import { Button } from '../../ui/button';
import { useClock, useToday } from '../../ui/clock';
import { DateField } from '../../ui/form/date-field';
import { FormSheet } from '../../ui/form/form-sheet';
import { TimeField } from '../../ui/form/time-field';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Footnote } from '../../ui/notice';
import { useToast } from '../../ui/overlay/toast';
import { Row, RowGroup } from '../../ui/row';

/** Plans a tacrolimus test, or changes or cancels a planned one. */
export function LabDaySheet({ test, onClose }: { test?: LabDay; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { records } = useAccount();
  const { cryptography } = usePorts();
  const [format, today, toast] = [useFormat(), useToday(), useToast()];
  const holdsADose = useRecords('medication').data?.some(
    (medication) =>
      medication.substance === TACROLIMUS &&
      medicationStatusOn(medication, today) === 'active' &&
      morningDoseOf(amountsOn(medication, today)),
  );
  const schema = z.object({
    day: typedDay.pipe(daySchema).refine((day) => day >= today, problem('past_date')),
    drawnAt: blankAsNull(typedPastTime(today, useClock())),
  });
  const form = useZodForm(schema, {
    day: test?.day ?? '',
    drawnAt: test?.drawnAt ? format.time(test.drawnAt) : '',
  });

  async function save({ day, drawnAt }: z.output<typeof schema>): Promise<void> {
    const planned = { ...test, day, drawnAt: day === today ? drawnAt : null };
    await records.save('labDay', test?.id ?? cryptography.randomId(), planned);
    toast.show(t('doses.lab.planned', { day: format.dayShort(day, today) }));
  }

  async function cancel(planned: LabDay): Promise<void> {
    await records.save('labDay', planned.id, { ...planned, cancelled: true });
    onClose();
    toast.show(t('doses.lab.cancelled'), {
      label: t('common.undo'),
      onPress: () => records.save('labDay', planned.id, planned).catch(toast.error),
    });
  }

  return (
    <FormSheet form={form} onSave={save} onClose={onClose} title={t('doses.lab.title')}>
      <DateField control={form.control} name="day" label={t('doses.lab.day')} min={today} />
      {test?.day === today && (
        <TimeField control={form.control} name="drawnAt" label={t('doses.lab.drawnAt')} optional />
      )}
      <Footnote
        text={t(holdsADose === false ? 'doses.lab.noTacrolimus' : 'doses.lab.explanation')}
      />
      {test && (
        <Button
          variant="dangerText"
          label={t('doses.lab.cancel')}
          onPress={() => cancel(test).catch(toast.error)}
        />
      )}
    </FormSheet>
  );
}

/** Today's and coming tests, each opening its editor. Nothing if there are none. */
export function PlannedTests(): ReactNode {
  const { t } = useTranslation();
  const [format, today] = [useFormat(), useToday()];
  const [edited, setEdited] = useState<LabDay | null>(null);
  const { data = [] } = useRecords('labDay', { from: daySortTime(today), oldestFirst: true });
  const tests = data.filter(({ cancelled }) => !cancelled);
  return (
    <>
      {tests.length > 0 && (
        <RowGroup>
          {tests.map((test) => (
            <Row
              key={test.id}
              icon={CalendarClock}
              title={t('doses.lab.add')}
              detail={[
                format.dayRelative(test.day, today),
                test.orderRevision !== null && t('doses.lab.ordered'),
              ]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => setEdited(test)}
            />
          ))}
        </RowGroup>
      )}
      {edited && <LabDaySheet test={edited} onClose={() => setEdited(null)} />}
    </>
  );
}

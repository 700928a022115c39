import { daySortTime, wellbeingLevelSchema, type Day, type WellbeingLevel } from '@glomera/shared';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useRecords } from '../../session/use-local-query';
import { monthStart } from '../../ui/calendar/months';
import { useToday } from '../../ui/clock';
import { Divider } from '../../ui/divider';
import { Loadable } from '../../ui/loadable';
import { Footnote } from '../../ui/notice';
import { ChoiceSheet } from '../../ui/overlay/choice-sheet';
import { SheetOption } from '../../ui/overlay/sheet';
import { useToast } from '../../ui/overlay/toast';
import { Screen } from '../../ui/screen/screen';
import { CriticalAdvice } from './critical-advice';
import { LEVELS } from './levels';
import { useMark } from './use-mark';
import { WellbeingCalendar } from './wellbeing-calendar';

export function WellbeingCalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [month = monthStart(today), setMonth] = useState<Day>();
  const [chosen, setChosen] = useState<Day>();
  const query = useRecords('wellbeing', {
    from: daySortTime(month),
    to: daySortTime(monthStart(month, 1)),
  });
  const entryOn = (day: Day) => query.data?.find((entry) => entry.day === day);
  const todays = entryOn(today);

  return (
    <Screen title={t('wellbeing.title')} back>
      {todays?.level === 'critical' && <CriticalAdvice entry={todays} />}
      <Loadable query={query} skeleton={[420]}>
        {(entries) => (
          <WellbeingCalendar
            entries={entries}
            today={today}
            month={month}
            onMonthChange={setMonth}
            onDayPress={setChosen}
          />
        )}
      </Loadable>
      <Footnote text={t('wellbeing.calendar.hint')} />
      {chosen && (
        <DaySheet
          day={chosen}
          level={entryOn(chosen)?.level}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Screen>
  );
}

function DaySheet(props: { day: Day; level?: WellbeingLevel; onClose: () => void }): ReactNode {
  const { day, level, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const mark = useMark();
  const change = (next: WellbeingLevel) => mark(day, next).catch(toast.error);

  async function remove(removed: WellbeingLevel): Promise<void> {
    await mark(day, null);
    const undo = { label: t('common.undo'), onPress: () => change(removed) };
    toast.show(t('wellbeing.calendar.deleted'), undo);
  }

  return (
    <ChoiceSheet
      title={format.dayWithWeekday(day)}
      onClose={onClose}
      options={wellbeingLevelSchema.options.map((value) => ({
        ...LEVELS[value],
        value,
        label: t(`wellbeing.level.${value}`),
      }))}
      value={level}
      onChange={change}
    >
      {level && (
        <>
          <Divider className="my-1" />
          <SheetOption
            danger
            icon={Trash}
            title={t('wellbeing.calendar.delete')}
            onPress={() => remove(level).catch(toast.error)}
          />
        </>
      )}
    </ChoiceSheet>
  );
}

import { wellbeingLevelSchema, type Day, type WellbeingEntry } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Calendar } from '../../ui/calendar/calendar';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Footnote } from '../../ui/notice';
import { LEVELS } from './levels';

interface Props {
  entries: readonly (Pick<WellbeingEntry, 'day' | 'level'> & Partial<WellbeingEntry>)[];
  /** Any day of the month shown. */
  month: Day;
  onMonthChange: (month: Day) => void;
  /** The patient's today, which may not be the viewer's. */
  today: Day;
  /** Leave it out for a calendar that is only read. */
  onDayPress?: (day: Day) => void;
}

/** A month of marks, over a legend that counts them. */
export function WellbeingCalendar({ entries, today, ...calendar }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shown = entries.filter(({ day }) => day.startsWith(calendar.month.slice(0, 7)));
  const marks = shown.map(({ day, level }) => [
    day,
    { ...LEVELS[level], label: t(`wellbeing.level.${level}`) },
  ]);
  const onceCritical = shown
    .filter(({ level, criticalAt }) => criticalAt && level !== 'critical')
    .map(({ day }) => day)
    .sort()
    .map((day) => format.dayShort(day));

  return (
    <Card raised flush>
      <View className="p-1.5">
        <Calendar {...calendar} max={today} marks={Object.fromEntries(marks)} />
      </View>
      <Divider />
      <View className="gap-2.5 p-3.5">
        {shown.length === 0 ? (
          <Footnote text={t('wellbeing.calendar.empty')} />
        ) : (
          <View className="flex-row flex-wrap gap-2">
            {wellbeingLevelSchema.options.map((level) => {
              const count = shown.filter((entry) => entry.level === level).length;
              const label = `${t(`wellbeing.level.${level}`)} · ${t('common.days', { count })}`;
              return count > 0 && <Badge key={level} {...LEVELS[level]} label={label} />;
            })}
          </View>
        )}
        {onceCritical.length > 0 && (
          <Footnote
            icon={LEVELS.critical.icon}
            text={t('wellbeing.calendar.onceCritical', { days: onceCritical.join(', ') })}
          />
        )}
      </View>
    </Card>
  );
}

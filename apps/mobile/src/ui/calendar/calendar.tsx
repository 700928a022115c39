import type { Day } from '@glomera/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar as MonthGrid } from 'react-native-calendars';
import { useFormat } from '../../i18n/use-format';
import { Icon } from '../icon';
import { IconButton } from '../icon-button';
import { Press } from '../press';
import { LiveText } from '../live-text';
import { Text } from '../text';
import { CalendarDay, DaysContext, type Days } from './calendar-day';
import { MonthChooser } from './month-chooser';
import { monthStart } from './months';

interface Props extends Days {
  /** Any day of the month shown. */
  month: Day;
  /** Gets the first day of the new month. */
  onMonthChange: (month: Day) => void;
  /** Opens on the list of years, for a date long ago. */
  yearFirst?: boolean;
}

const MONDAY = 1;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const UNPADDED = { paddingLeft: 0, paddingRight: 0 };

export function Calendar({ month, onMonthChange, yearFirst = false, ...days }: Props): ReactNode {
  const { t } = useTranslation();
  const title = `${useFormat().month(month)} ${month.slice(0, 4)}`;
  const [choosing, setChoosing] = useState(yearFirst);
  const { min, max } = days;

  if (choosing) {
    const choose = (chosen: Day): void => {
      onMonthChange(chosen);
      setChoosing(false);
    };
    return <MonthChooser min={min} max={max} onChoose={choose} />;
  }

  return (
    <View>
      <View className="flex-row items-center">
        <IconButton
          repeats
          icon={ChevronLeft}
          label={t('common.picker.previousMonth')}
          disabled={!!min && monthStart(month) <= min}
          onPress={() => onMonthChange(monthStart(month, -1))}
        />
        <Press
          aria-label={t('common.picker.chooseYear', { month: title })}
          onPress={() => setChoosing(true)}
          className="min-h-12 flex-1 flex-row items-center justify-center gap-1"
        >
          <LiveText variant="strong" className="shrink text-center">
            {title}
          </LiveText>
          <Icon icon={ChevronDown} size={18} color="muted" />
        </Press>
        <IconButton
          repeats
          icon={ChevronRight}
          label={t('common.picker.nextMonth')}
          disabled={!!max && monthStart(month, 1) > max}
          onPress={() => onMonthChange(monthStart(month, 1))}
        />
      </View>
      <DaysContext value={days}>
        {/* A fresh grid for each month, since a paged one announces the month in English. */}
        <MonthGrid
          key={month}
          current={month}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={Weekdays}
          dayComponent={CalendarDay}
          theme={THEME}
          style={UNPADDED}
        />
      </DaysContext>
    </View>
  );
}

function Weekdays(): ReactNode {
  const format = useFormat();
  return (
    <View aria-hidden className="flex-row py-1">
      {[1, 2, 3, 4, 5, 6, 7].map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {format.weekday(weekday)}
        </Text>
      ))}
    </View>
  );
}

import { typedDay, type Day } from '@glomera/shared';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Calendar } from '../calendar/calendar';
import { useToday } from '../clock';
import type { FieldProps } from './field';
import { PickerField, type PickerProps } from './picker-field';

/** These shape the calendar only. The form's schema judges what is typed. */
interface Bounds {
  min?: Day;
  max?: Day;
  yearFirst?: boolean;
}

/** Holds a `Day` or the text as typed. Read it with `typedDay`. */
export function DateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & Bounds,
): ReactNode {
  const { min, max, yearFirst, ...field } = props;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PickerField
      {...field}
      reader={typedDay}
      spell={format.day}
      placeholder={t('common.picker.dayPlaceholder')}
      button={{ icon: CalendarIcon, label: t('common.picker.openCalendar') }}
      renderPicker={(picker) => <DayPicker {...picker} {...{ min, max, yearFirst }} />}
    />
  );
}

function DayPicker({ value, onPick, yearFirst, ...bounds }: PickerProps & Bounds): ReactNode {
  const today = useToday();
  const [month, setMonth] = useState(value ?? today);
  return (
    <Calendar
      {...bounds}
      yearFirst={yearFirst && !value}
      month={month}
      onMonthChange={setMonth}
      selected={value}
      onDayPress={onPick}
    />
  );
}

import { typedTime } from '@glomera/shared';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../button';
import { ChoiceGrid } from '../choice-grid';
import { Field, type FieldProps } from './field';
import { PickerField, type PickerProps } from './picker-field';

const twoDigitSteps = (length: number, step: number) =>
  Array.from({ length }, (_, index) => String(index * step).padStart(2, '0')).map((value) => ({
    value,
    label: value,
  }));

const HOURS = twoDigitSteps(24, 1);
const MINUTES = twoDigitSteps(12, 5);

/** Holds `HH:mm` or the text as typed. Read it with `typedTime`. */
export function TimeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerField
      {...props}
      reader={typedTime}
      placeholder={t('common.picker.timePlaceholder')}
      button={{ icon: Clock, label: t('common.picker.openClock') }}
      renderPicker={(picker) => <TimePicker {...picker} />}
    />
  );
}

function TimePicker({ value = '08:00', onPick }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const [hour, setHour] = useState(value.slice(0, 2));
  const [minute, setMinute] = useState(value.slice(3));
  const time = `${hour}:${minute}`;
  const grids = [
    { label: t('common.picker.hour'), options: HOURS, value: hour, onChange: setHour },
    { label: t('common.picker.minute'), options: MINUTES, value: minute, onChange: setMinute },
  ];
  return (
    <View className="gap-3">
      {grids.map((grid) => (
        <Field key={grid.label} label={grid.label}>
          <ChoiceGrid {...grid} columns={6} />
        </Field>
      ))}
      <Button label={`${t('common.done')} · ${time}`} onPress={() => onPick(time)} />
    </View>
  );
}

import { regimenSchema } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Chip } from '../../../ui/chips';
import { SegmentedField } from '../../../ui/form/choice-fields';
import { Field } from '../../../ui/form/field';
import { FormCard } from '../../../ui/form/form-card';
import { NumberField } from '../../../ui/form/text-field';
import type { FormPart } from './form-part';
import { TimesFields } from './times-fields';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function ScheduleCard({ form }: FormPart): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'meds.editor' });
  const { control } = form;
  const type = useWatch({ control, name: 'scheduleType' });
  const types = regimenSchema.shape.scheduleType.options.map((value) => ({
    value,
    label: t(`scheduleType.${value}`),
  }));
  return (
    <FormCard title={t('schedule')}>
      <SegmentedField control={control} name="scheduleType" label={t('days')} options={types} />
      {type === 'weekdays' && <WeekdaysField form={form} label={t('weekdays')} />}
      {type === 'interval' && (
        <NumberField
          control={control}
          name="intervalDays"
          label={t('interval')}
          hint={t('intervalHint')}
          whole
        />
      )}
      <TimesFields form={form} />
    </FormCard>
  );
}

function WeekdaysField({ form, label }: FormPart & { label: string }): ReactNode {
  const format = useFormat();
  const { field, fieldState } = useController({ control: form.control, name: 'weekdays' });
  const toggled = (day: number): number[] =>
    WEEKDAYS.filter((each) => field.value.includes(each) !== (each === day));
  return (
    <Field label={label} problem={fieldState.error?.message}>
      <View role="group" aria-label={label} className="-mx-0.5 flex-row flex-wrap">
        {WEEKDAYS.map((day) => (
          <Chip
            key={day}
            label={format.weekday(day)}
            aria-label={format.weekday(day, 'long')}
            selected={field.value.includes(day)}
            onPress={() => field.onChange(toggled(day))}
            className="basis-1/4 px-0.5"
          />
        ))}
      </View>
    </Field>
  );
}

import { LIMITS } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { secondTime } from '../../../domain/doses/medication-fields';
import { FieldRow } from '../../../ui/form/form-card';
import { NumberField } from '../../../ui/form/text-field';
import { TimeField } from '../../../ui/form/time-field';
import { SwitchRow } from '../../../ui/switch-row';
import { useUnitText, type FormPart } from './form-part';
import { AddAnother, Removable } from './repeated-fields';

export function TimesFields({ form }: FormPart): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'meds.editor' });
  const { control, getValues, setValue } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'times' });
  const amountsDiffer = useWatch({ control, name: 'amountsDiffer' });
  const unit = useUnitText(form);
  const isSeveral = fields.length > 1;

  /** A taper step has an amount for each time, so it follows the times. */
  function changeSteps(change: (amounts: string[]) => string[]): void {
    getValues('steps').forEach(({ amounts }, at) =>
      setValue(`steps.${at}.amounts`, change(amounts)),
    );
  }

  function setAmountsDiffer(differ: boolean): void {
    if (differ) {
      fields.forEach((_, index) => setValue(`times.${index}.amount`, getValues('doseAmount')));
      changeSteps(([first = '']) => fields.map(() => first));
    } else {
      setValue('doseAmount', getValues('times.0.amount'));
    }
    setValue('amountsDiffer', differ, { shouldDirty: true });
  }

  function removeTime(index: number): void {
    remove(index);
    if (!amountsDiffer) return;
    changeSteps((amounts) => amounts.filter((_, at) => at !== index));
    if (fields.length === 2) setAmountsDiffer(false);
  }

  function addTime(): void {
    const time = isSeveral ? '' : secondTime(getValues('times.0.time'));
    append({ time, amount: '' }, { shouldFocus: time === '' });
    changeSteps((amounts) => [...fields.map((_, index) => amounts[index] ?? ''), '']);
  }

  return (
    <>
      {fields.map(({ id }, index) => {
        const place = { number: index + 1 };
        const removal = { label: t('removeTime', place), onPress: () => removeTime(index) };
        return (
          <Removable key={id} remove={isSeveral ? removal : undefined}>
            <FieldRow weights={[6, 5]}>
              <TimeField control={control} name={`times.${index}.time`} label={t('time', place)} />
              {amountsDiffer && (
                <NumberField
                  control={control}
                  name={`times.${index}.amount`}
                  label={t('doseAt', place)}
                  unit={unit}
                />
              )}
            </FieldRow>
          </Removable>
        );
      })}
      {fields.length < LIMITS.timesPerDay && <AddAnother label={t('addTime')} onPress={addTime} />}
      {isSeveral && (
        <View className="-my-2">
          <SwitchRow title={t('amountsDiffer')} value={amountsDiffer} onChange={setAmountsDiffer} />
        </View>
      )}
    </>
  );
}

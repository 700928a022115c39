import { MOST_TAPER_STEPS, typedTime } from '@glomera/shared';
import { Fragment, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../ui/clock';
import { Divider } from '../../../ui/divider';
import { DateField } from '../../../ui/form/date-field';
import { FormCard } from '../../../ui/form/form-card';
import { NumberField } from '../../../ui/form/text-field';
import { useUnitText, type FormPart } from './form-part';
import { AddAnother, Removable } from './repeated-fields';

/** The first and last day, and a taper as dated steps. */
export function CourseCard({ form }: FormPart): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'meds.editor' });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'steps' });
  const [times, amountsDiffer] = useWatch({ control, name: ['times', 'amountsDiffer'] });
  const [unit, today] = [useUnitText(form), useToday()];
  const amountLabels = amountsDiffer
    ? times.map(({ time }) => t('stepDoseAt', { time: typedTime.safeParse(time).data ?? '…' }))
    : [t('stepDose')];
  const addStep = (): void =>
    append({ from: '', amounts: times.map(() => '') }, { shouldFocus: false });

  return (
    <FormCard title={t('course')}>
      <DateField control={control} name="startDate" label={t('startDate')} />
      <DateField control={control} name="endDate" label={t('endDate')} optional />
      {fields.map(({ id }, at) => (
        <Fragment key={id}>
          <Divider />
          <Removable
            remove={{ label: t('removeStep', { number: at + 1 }), onPress: () => remove(at) }}
          >
            <DateField
              control={control}
              name={`steps.${at}.from`}
              label={t('step', { number: at + 1 })}
              min={today}
            />
            {amountLabels.map((label, index) => (
              <NumberField
                key={index}
                control={control}
                name={`steps.${at}.amounts.${index}`}
                label={label}
                unit={unit}
              />
            ))}
          </Removable>
        </Fragment>
      ))}
      {fields.length < MOST_TAPER_STEPS && <AddAnother label={t('addStep')} onPress={addStep} />}
    </FormCard>
  );
}

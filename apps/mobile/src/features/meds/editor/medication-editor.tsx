import type { Medication } from '@glomera/shared';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { blankFields, fieldsOf, isDoseRetyped } from '../../../domain/doses/medication-fields';
import { medicationFormSchema } from '../../../domain/doses/medication-form';
import { useFormat } from '../../../i18n/use-format';
import { Button } from '../../../ui/button';
import { useToday } from '../../../ui/clock';
import { FormCard } from '../../../ui/form/form-card';
import { TextField } from '../../../ui/form/text-field';
import { useSubmit } from '../../../ui/form/use-submit';
import { useUnsavedGuard } from '../../../ui/form/use-unsaved-guard';
import { useZodForm } from '../../../ui/form/use-zod-form';
import { Notice } from '../../../ui/notice';
import { goBack } from '../../../ui/screen/go-back';
import { Screen } from '../../../ui/screen/screen';
import { Text } from '../../../ui/text';
import { DoseTable } from '../../instructions/dose-table';
import { criticalWarning } from '../critical-warning';
import type { LiveOrder } from '../use-dose-orders';
import { CourseCard } from './course-card';
import { DrugCard } from './drug-card';
import type { FormPart } from './form-part';
import { ScheduleCard } from './schedule-card';
import { useSaveMedication } from './use-save-medication';

interface Props {
  id: string;
  /** As it was when the editor opened. Without it, a new one is added. */
  medication?: Medication;
  /** The doctor's dose change to fill in. */
  order?: LiveOrder;
}

export function MedicationEditor({ id, medication, order }: Props): ReactNode {
  const { t } = useTranslation();
  const { typed } = useFormat();
  const [openedOn] = useState(useToday());
  const [schema] = useState(() => medicationFormSchema(medication));
  const form = useZodForm(
    schema,
    medication ? fieldsOf(medication, openedOn, typed, order?.doseChange) : blankFields(openedOn),
  );
  const { isDirty, errors, submitCount } = form.formState;
  const saver = useSaveMedication(id, order);
  const leaveScreen = useUnsavedGuard(isDirty);

  const submit = useSubmit(form, async (edited) => {
    if (medication) {
      const opened = schema.safeParse(fieldsOf(medication, openedOn, typed)).data;
      if (!(await saver.edit(opened, edited))) return;
    } else {
      await saver.add(edited);
    }
    leaveScreen(goBack);
  });

  const footer = (
    <>
      {submitCount > 0 && Object.keys(errors).length > 0 && (
        <Text variant="detail" color="urgent" className="text-center">
          {t('meds.editor.hasProblems')}
        </Text>
      )}
      <Button label={t('common.save')} {...submit} />
    </>
  );

  return (
    <Screen
      title={t(medication ? 'meds.editor.editTitle' : 'meds.editor.newTitle')}
      back
      footer={footer}
    >
      {order && (
        <Notice
          icon={ClipboardList}
          title={t('meds.order.title')}
          message={t('meds.order.prefilled')}
        >
          <DoseTable change={order.doseChange} />
        </Notice>
      )}
      <DrugCard form={form} id={id} />
      {medication && <DoseWarning form={form} medication={medication} perTime={false} />}
      <ScheduleCard form={form} />
      {medication && <DoseWarning form={form} medication={medication} perTime />}
      <CourseCard form={form} />
      <FormCard>
        <TextField
          control={form.control}
          name="notes"
          label={t('meds.editor.notes')}
          optional
          multiline
        />
      </FormCard>
    </Screen>
  );
}

/** Appears as a critical dose is retyped, under whichever card holds the amounts. */
function DoseWarning(props: FormPart & { medication: Medication; perTime: boolean }): ReactNode {
  const { form, medication, perTime } = props;
  const { t } = useTranslation();
  const [today, { typed }] = [useToday(), useFormat()];
  const isShown = useWatch({
    control: form.control,
    compute: (fields) =>
      fields.amountsDiffer === perTime &&
      (medication.critical || fields.critical) &&
      isDoseRetyped(fieldsOf(medication, today, typed), fields),
  });
  return isShown && <Notice {...criticalWarning(t)} />;
}

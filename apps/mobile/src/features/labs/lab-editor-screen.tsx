import { labTypeSchema, type LabResult, type LabType } from '@glomera/shared';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { labFields, labFormSchema, lastUnit, TIMING_CHOICES } from '../../domain/lab-form';
import { usualUnit } from '../../domain/usual-units';
import { useAccount, usePorts, useUser } from '../../session/app-context';
import { Button } from '../../ui/button';
import { useToday } from '../../ui/clock';
import { SegmentedField } from '../../ui/form/choice-fields';
import { DateField } from '../../ui/form/date-field';
import { FieldProblem } from '../../ui/form/field';
import { FormCard } from '../../ui/form/form-card';
import { TextField } from '../../ui/form/text-field';
import { useRecheck } from '../../ui/form/use-recheck';
import { useSubmit } from '../../ui/form/use-submit';
import { useUnsavedGuard } from '../../ui/form/use-unsaved-guard';
import { useZodForm } from '../../ui/form/use-zod-form';
import { haptics } from '../../ui/haptics';
import { goBack } from '../../ui/screen/go-back';
import { Screen } from '../../ui/screen/screen';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { FileFields, useLabFilePicker } from './file-fields';
import { NamedValueFields } from './named-value-fields';
import { PanelFields, type LabForm } from './panel-fields';
import { saveLab } from './save-lab';
import { SavedLab } from './saved-lab';
import { useLabs } from './use-labs';

export function NewLabScreen(): ReactNode {
  const { t } = useTranslation();
  const type = labTypeSchema.catch('other').parse(useLocalSearchParams().type);
  const { data: earlier, isPending } = useLabs(type).query;
  if (!isPending) return <LabEditor key={type} type={type} earlier={earlier} />;
  return (
    <Screen title={t(`labs.type.${type}`)} back>
      <Skeleton heights={[240, 120]} />
    </Screen>
  );
}

export function EditLabScreen(): ReactNode {
  return <SavedLab>{(lab) => <LabEditor type={lab.type} edited={lab} />}</SavedLab>;
}

interface Props {
  type: LabType;
  edited?: LabResult;
  /** Results of this type, whose units a new one starts with. */
  earlier?: LabResult[];
}

function LabEditor({ type, edited, earlier = [] }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { cryptography } = usePorts();
  const user = useUser();
  const today = useToday();
  const form = useZodForm(
    labFormSchema(type, today),
    labFields({
      type,
      edited,
      today,
      unitFor: (key, measure) => lastUnit(earlier, key) ?? usualUnit(measure, user),
    }),
  );
  const { control, formState } = form;
  const { isDirty, errors } = formState;
  useRecheck(form);
  const picker = useLabFilePicker(form);
  const leaveScreen = useUnsavedGuard(isDirty || picker.busy);
  const submit = useSubmit(form, async (lab) => {
    const id = edited?.id ?? cryptography.randomId();
    await saveLab(account, id, lab);
    haptics.save();
    // A new result with files opens, so that the patient sees them go.
    if (!edited && lab.attachmentIds.length > 0) leaveScreen(() => router.replace(`/labs/${id}`));
    else leaveScreen(goBack);
  });

  const isPanel = type !== 'ultrasound' && type !== 'other';
  return (
    <Screen
      title={t(`labs.type.${type}`)}
      subtitle={t(edited ? 'labs.editor.editing' : 'labs.editor.adding')}
      back
      footer={
        <>
          <FieldProblem problem={errors.whole?.message} />
          <Button label={t('common.save')} disabled={picker.busy} {...submit} />
        </>
      }
    >
      <FormCard title={t(isPanel ? 'labs.editor.sample' : 'labs.editor.test')}>
        {!isPanel && (
          <TextField
            control={control}
            name="title"
            label={t('labs.editor.title')}
            placeholder={t(`labs.editor.titleExample.${type}`)}
            optional
          />
        )}
        <DateField control={control} name="takenAt" label={t('labs.editor.date')} max={today} />
        {type === 'tacrolimus' && <TimingField form={form} />}
      </FormCard>
      {type !== 'ultrasound' && (
        <FormCard title={t('labs.editor.values')}>
          {isPanel && <Text variant="detail">{t(`labs.editor.howTo.${type}`)}</Text>}
          {isPanel ? <PanelFields form={form} type={type} /> : <NamedValueFields form={form} />}
        </FormCard>
      )}
      <FileFields form={form} picker={picker} />
      {!isPanel && (
        <FormCard>
          <TextField
            control={control}
            name="conclusion"
            label={t('labs.conclusion')}
            multiline
            optional
          />
        </FormCard>
      )}
    </Screen>
  );
}

function TimingField({ form }: { form: LabForm }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'labs.editor.timing' });
  const options = TIMING_CHOICES.map((value) => ({ value, label: t(value) }));
  return (
    <SegmentedField
      control={form.control}
      name="timing"
      label={t('label')}
      hint={t('hint')}
      options={options}
    />
  );
}

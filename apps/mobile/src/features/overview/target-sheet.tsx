import {
  patientRoutes,
  tacrolimusTargetSchema,
  targetLevelSchema,
  targetOn,
  targetRoutes,
  targetText,
  typedDay,
  typedDecimal,
  type TacrolimusTarget,
} from '@glomera/shared';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { formatQuantity } from '../../i18n/line-breaks';
import { useFormat } from '../../i18n/use-format';
import { useServerMutation } from '../../session/use-server-query';
import { DateField } from '../../ui/form/date-field';
import { FieldRow } from '../../ui/form/form-card';
import { FormSheet } from '../../ui/form/form-sheet';
import { NumberField } from '../../ui/form/text-field';
import { useZodForm } from '../../ui/form/use-zod-form';
import { IconButton } from '../../ui/icon-button';
import { useConfirm } from '../../ui/overlay/confirm';
import { useToast } from '../../ui/overlay/toast';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import type { PatientProps } from './routed-patient';

const typedLevel = typedDecimal.pipe(targetLevelSchema);
const schema = z
  .object({ min: typedLevel, max: typedLevel, from: typedDay })
  .pipe(tacrolimusTargetSchema);

export function TargetSheet(props: PatientProps & { onClose: () => void }): ReactNode {
  const { patientId, today, tacrolimus } = props.patient;
  const { t } = useTranslation('translation', { keyPrefix: 'overview.target' });
  const format = useFormat();
  const set = useServerMutation(targetRoutes.set, [patientRoutes.overview]);
  const current = targetOn(tacrolimus.targets, today);
  const form = useZodForm(schema, {
    min: format.typed(current?.min),
    max: format.typed(current?.max),
    from: today,
  });
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={t('title')}
      subtitle={t('about')}
      onSave={({ from, ...body }) => set.mutateAsync({ params: { patientId, from }, body })}
      onClose={props.onClose}
    >
      <FieldRow>
        <NumberField control={control} name="min" label={t('min')} />
        <NumberField control={control} name="max" label={t('max')} />
      </FieldRow>
      <DateField control={control} name="from" label={t('from')} />
      {tacrolimus.targets.length > 0 && (
        <View>
          <Section title={t('history')} />
          {[...tacrolimus.targets].reverse().map((target) => (
            <TargetRow key={target.from} patientId={patientId} target={target} />
          ))}
        </View>
      )}
    </FormSheet>
  );
}

function TargetRow(props: { patientId: string; target: TacrolimusTarget }): ReactNode {
  const { patientId, target } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const removal = useServerMutation(targetRoutes.remove, [patientRoutes.overview]);
  const range = formatQuantity(targetText(target, format), t('labs.unit.ngml'));
  const day = format.day(target.from);

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('overview.target.removeTitle'),
      message: t('overview.target.removeMessage', { range, day }),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (isConfirmed)
      await removal.mutateAsync({ params: { patientId, from: target.from } }).catch(toast.error);
  }

  return (
    <Row
      title={range}
      detail={t('overview.target.since', { day })}
      trailing={
        <IconButton
          icon={Trash}
          label={t('overview.target.remove', { day })}
          disabled={removal.isPending}
          onPress={remove}
        />
      }
    />
  );
}

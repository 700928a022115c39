import {
  localTime,
  vitalText,
  vitalTrend,
  type RecordData,
  type Unit,
  type Vital,
  type VitalType,
} from '@glomera/shared';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usualUnit } from '../../domain/usual-units';
import { vitalFormSchema, type VitalFields } from '../../domain/vital-form';
import { formatQuantity } from '../../i18n/line-breaks';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { useAccount, usePorts, useUser } from '../../session/app-context';
import { Button } from '../../ui/button';
import { useClock, useToday } from '../../ui/clock';
import { DateField } from '../../ui/form/date-field';
import { FieldRow } from '../../ui/form/form-card';
import { FormSheet } from '../../ui/form/form-sheet';
import { NumberField } from '../../ui/form/text-field';
import { TimeField } from '../../ui/form/time-field';
import { useRecheck } from '../../ui/form/use-recheck';
import { useZodForm } from '../../ui/form/use-zod-form';
import { useConfirm } from '../../ui/overlay/confirm';
import { useToast } from '../../ui/overlay/toast';
import { MeasureField } from '../labs/measure-field';
import { useRecentVitals } from './use-recent-vitals';

interface Props {
  type: VitalType;
  edited?: Vital;
  onClose: () => void;
}

/** Adds a reading, or corrects or deletes `edited`. */
export function VitalSheet(props: Props): ReactNode {
  const { type, edited } = props;
  const user = useUser();
  const { data: recent = [], isPending } = useRecentVitals();
  if (isPending) return null;
  const { unit } = vitalTrend(edited ? [edited] : recent, type);
  return (
    <VitalForm {...props} unit={unit ?? usualUnit(type === 'pressure' ? 'systolic' : type, user)} />
  );
}

function VitalForm({ type, edited, unit, onClose }: Props & { unit: Unit }): ReactNode {
  const { t } = useTranslation();
  const { records } = useAccount();
  const { cryptography } = usePorts();
  const format = useFormat();
  const clock = useClock();
  const today = useToday();
  const pressure = edited?.type === 'pressure' ? edited : undefined;
  const form = useZodForm(vitalFormSchema(type, clock, edited), {
    day: edited?.day ?? today,
    time: edited?.time ?? localTime(clock.now(), clock.timeZone),
    systolic: format.typed(pressure?.systolic),
    diastolic: format.typed(pressure?.diastolic),
    pulse: format.typed(pressure?.pulse),
    value: format.typed(edited?.type === 'pressure' ? null : edited?.value),
    unit,
  });
  const { control } = form;
  useRecheck(form);

  async function save(vital: RecordData<'vital'>): Promise<void> {
    await records.save('vital', edited?.id ?? cryptography.randomId(), vital);
  }

  return (
    <FormSheet
      form={form}
      title={t(`vitals.type.${type}`)}
      subtitle={t(`vitals.about.${type}`)}
      onSave={save}
      onClose={onClose}
    >
      {type === 'pressure' ? (
        <PressureFields control={control} autoFocus={!edited} />
      ) : (
        <MeasureField form={form} measure={type} name="value" unitName="unit" autoFocus={!edited} />
      )}
      <FieldRow weights={[4, 3]}>
        <DateField control={control} name="day" label={t('vitals.day')} max={today} />
        <TimeField control={control} name="time" label={t('vitals.time')} />
      </FieldRow>
      {edited && <DeleteButton vital={edited} onDeleted={onClose} />}
    </FormSheet>
  );
}

function PressureFields(props: {
  control: Control<VitalFields, unknown, RecordData<'vital'>>;
  autoFocus: boolean;
}): ReactNode {
  const { control, autoFocus } = props;
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        <NumberField
          control={control}
          name="systolic"
          label={t('vitals.systolic')}
          whole
          autoFocus={autoFocus}
        />
        <NumberField control={control} name="diastolic" label={t('vitals.diastolic')} whole />
      </FieldRow>
      <NumberField
        control={control}
        name="pulse"
        label={t('labs.measure.pulse')}
        unit={t('labs.unit.bpm')}
        whole
        optional
      />
    </>
  );
}

function DeleteButton({ vital, onDeleted }: { vital: Vital; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const { records } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const { value, unit } = vitalText(vital, useLocale());
  const day = useFormat().dayLong(vital.day);

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('vitals.deleteTitle'),
      message: t('vitals.deleteMessage', { quantity: formatQuantity(value, unit), day }),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (isConfirmed) await records.remove('vital', vital.id).then(onDeleted, toast.error);
  }

  return <Button variant="dangerText" icon={Trash} label={t('vitals.delete')} onPress={remove} />;
}

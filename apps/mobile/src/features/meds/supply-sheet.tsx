import { doseUnitText, toInstant, type Medication } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isCountedInPieces,
  supplyFormSchema,
  type CountedSupply,
} from '../../domain/doses/supply-form';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { useAccount } from '../../session/app-context';
import { Button } from '../../ui/button';
import { useClock } from '../../ui/clock';
import { FormSheet } from '../../ui/form/form-sheet';
import { NumberField } from '../../ui/form/text-field';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Footnote } from '../../ui/notice';
import { useToast } from '../../ui/overlay/toast';

export function SupplySheet(props: { medication: Medication; onClose: () => void }): ReactNode {
  const { medication, onClose } = props;
  const { t } = useTranslation('translation', { keyPrefix: 'meds.supply' });
  const { schedule } = useAccount();
  const [clock, toast] = [useClock(), useToast()];
  const unit = doseUnitText(medication.doseUnit, useLocale());
  const inPieces = isCountedInPieces(medication);
  const perPiece = useFormat().typed(medication.supply?.perPiece);
  const form = useZodForm(supplyFormSchema(inPieces), { count: '', perPiece });

  function save(counted: CountedSupply | null): Promise<void> {
    const supply = counted && { ...counted, countedAt: toInstant(clock.now()) };
    return schedule.changeMedication(medication.id, (stored) => ({ ...stored, supply }));
  }

  return (
    <FormSheet
      form={form}
      onSave={save}
      onClose={onClose}
      title={t('title')}
      subtitle={medication.name}
    >
      <NumberField
        control={form.control}
        name="count"
        label={t(inPieces ? 'pieces' : 'amount')}
        unit={inPieces ? undefined : unit}
      />
      {inPieces && (
        <NumberField control={form.control} name="perPiece" label={t('perPiece')} unit={unit} />
      )}
      <Footnote text={t('explanation')} />
      {medication.supply && (
        <Button
          variant="dangerText"
          label={t('stop')}
          onPress={() => save(null).then(onClose, toast.error)}
        />
      )}
    </FormSheet>
  );
}

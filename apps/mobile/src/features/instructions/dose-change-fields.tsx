import {
  doseText,
  doseUnitText,
  medicationStatusOn,
  patientRoutes,
  regimenText,
  unchangedDoses,
  type DoseChange,
  type InstructionContent,
  type PatientOverview,
} from '@glomera/shared';
import Pill from 'lucide-react-native/icons/pill';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { useServerQuery } from '../../session/use-server-query';
import { FormCard } from '../../ui/form/form-card';
import { NumberField } from '../../ui/form/text-field';
import { Loadable } from '../../ui/loadable';
import { Footnote } from '../../ui/notice';
import { ChoiceSheet } from '../../ui/overlay/choice-sheet';
import { Row } from '../../ui/row';
import { amountsOnTopOf, type InstructionFields } from './instruction-form';

interface Props {
  form: UseFormReturn<InstructionFields, unknown, InstructionContent>;
  patientId: string;
}

/** One of the patient's medications, and a new amount for each of its times. */
export function DoseChangeFields({ form, patientId }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const format = useFormat();
  const overview = useServerQuery(patientRoutes.overview, { params: { patientId } });
  const chosen = useWatch({ control: form.control, name: 'doseChange' });

  // An instruction that is amended, or a saved overview, may be older than the patient's last edit.
  useEffect(() => {
    const data = overview.data;
    const typed = form.getValues();
    const entry = data?.medications.find(
      ({ medication }) => medication.id === typed.doseChange?.medicationId,
    );
    if (!data || !entry) return;
    const present = unchangedDoses(entry.medication, data.today);
    form.setValue('amounts', amountsOnTopOf(present, typed, format.typed));
    form.setValue('doseChange', present);
  }, [form, format, overview.data]);

  const titleFor = (change: DoseChange | null): string =>
    change ? t('instructions.form.suggestedTitle', { name: change.name }) : '';

  function choose(doseChange: DoseChange | null): void {
    const typed = form.getValues();
    const isOwnTitle = typed.title !== '' && typed.title !== titleFor(chosen);
    const title = isOwnTitle ? typed.title : titleFor(doseChange);
    const amounts = doseChange?.doses.map(({ amount }) => format.typed(amount)) ?? [];
    form.reset({ ...typed, title, doseChange, amounts }, { keepDefaultValues: true });
  }

  return (
    <FormCard title={t('instructions.form.medication')}>
      <Loadable query={overview} skeleton={[56]}>
        {(data) => <MedicationChoice overview={data} chosen={chosen} onChoose={choose} />}
      </Loadable>
      {chosen?.doses.map(({ time, previousAmount }, index) => (
        <NumberField
          key={chosen.medicationId + time}
          control={form.control}
          name={`amounts.${index}`}
          label={t('instructions.form.amount', { time })}
          hint={t('instructions.form.now', {
            amount: doseText(previousAmount, chosen.doseUnit, locale),
          })}
          unit={doseUnitText(chosen.doseUnit, locale)}
        />
      ))}
    </FormCard>
  );
}

interface ChoiceProps {
  overview: PatientOverview;
  chosen: DoseChange | null;
  onChoose: (change: DoseChange | null) => void;
}

function MedicationChoice({ overview, chosen, onChoose }: ChoiceProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const { today } = overview;
  const medications = overview.medications
    .map(({ medication }) => medication)
    .filter((medication) => medicationStatusOn(medication, today) !== 'ended');
  if (medications.length === 0 && !chosen)
    return <Footnote text={t('instructions.form.noMedications')} />;

  const options = [
    ...medications.map((medication) => ({
      value: medication.id,
      label: medication.name,
      detail: regimenText(medication, today, locale),
    })),
    { value: null, label: t('instructions.form.none'), detail: t('instructions.form.noneDetail') },
  ];

  function choose(id: string | null): void {
    const medication = medications.find((each) => each.id === id);
    onChoose(medication ? unchangedDoses(medication, today) : null);
  }

  return (
    <>
      <Row
        icon={Pill}
        title={chosen?.name ?? t('instructions.form.choose')}
        detail={
          chosen
            ? options.find(({ value }) => value === chosen.medicationId)?.detail
            : t('instructions.form.chooseDetail')
        }
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet<string | null>
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('instructions.form.medication')}
        options={options}
        value={chosen?.medicationId ?? null}
        onChange={choose}
      />
    </>
  );
}

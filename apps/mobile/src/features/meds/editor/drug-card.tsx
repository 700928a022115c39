import {
  DOSE_UNITS,
  doseUnitText,
  findDrug,
  MEDICATION_FORMS,
  medicationFormText,
} from '@glomera/shared';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../../i18n/locale';
import { SelectField } from '../../../ui/form/choice-fields';
import { FieldRow, FormCard } from '../../../ui/form/form-card';
import { NumberField } from '../../../ui/form/text-field';
import { SwitchField } from '../../../ui/form/toggle-fields';
import type { FormPart } from './form-part';
import { NameField } from './name-field';

/** A saved value that the editor does not offer stays a choice. */
function choices(
  offered: readonly string[],
  saved: string | undefined,
  spell: (value: string) => string,
) {
  const values = saved && !offered.includes(saved) ? [...offered, saved] : offered;
  return values.map((value) => ({ value, label: spell(value) }));
}

export function DrugCard({ form, id }: FormPart & { id: string }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'meds' });
  const locale = useLocale();
  const { control } = form;
  const saved = form.formState.defaultValues;
  const [name, critical, isTacrolimus, amountsDiffer] = useWatch({
    control,
    name: ['name', 'critical', 'isTacrolimus', 'amountsDiffer'],
  });
  const asksSubstance = (critical || isTacrolimus) && name.trim() !== '' && !findDrug(name);
  const units = choices(DOSE_UNITS, saved?.doseUnit, (unit) => doseUnitText(unit, locale));
  const forms = choices(MEDICATION_FORMS, saved?.form, (each) => medicationFormText(each, locale));
  const unitField = (
    <SelectField control={control} name="doseUnit" label={t('editor.unit')} options={units} />
  );

  return (
    <FormCard title={t('one')}>
      <NameField form={form} id={id} />
      {!amountsDiffer && (
        <FieldRow weights={[3, 2]}>
          <NumberField control={control} name="doseAmount" label={t('editor.dose')} />
          {unitField}
        </FieldRow>
      )}
      <FieldRow weights={[3, 2]}>
        <SelectField control={control} name="form" label={t('editor.form')} options={forms} />
        {amountsDiffer && unitField}
      </FieldRow>
      <View className="-my-2">
        <SwitchField
          control={control}
          name="critical"
          label={t('editor.critical')}
          hint={t('editor.criticalDetail')}
        />
        {asksSubstance && (
          <SwitchField
            control={control}
            name="isTacrolimus"
            label={t('editor.tacrolimus')}
            hint={t('editor.tacrolimusDetail')}
          />
        )}
      </View>
    </FormCard>
  );
}

import { MEASURES, type Measure } from '@glomera/shared';
import type { ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { NumberField } from '../../ui/form/text-field';
import { Segmented } from '../../ui/segmented';
import { useLargeText } from '../../ui/use-cramped';

interface Props<Values extends FieldValues, Output> extends Pick<
  TextInputProps,
  'autoFocus' | 'placeholder'
> {
  form: UseFormReturn<Values, unknown, Output>;
  measure: Measure;
  name: FieldPath<Values>;
  unitName: FieldPath<Values>;
  hint?: string;
}

/** These take `<`, a dash or words, which a number pad lacks. */
const BEYOND_DIGITS: Measure[] = ['tacrolimus', 'protein', 'leukocytes', 'erythrocytes'];
const FULL_KEYBOARD = {
  inputMode: undefined,
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** A value with its unit, which is a choice where the measure has two. */
export function MeasureField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { form, measure, name, unitName, ...input } = props;
  const { t } = useTranslation();
  const isStacked = useLargeText();
  const { field: unit } = useController({ control: form.control, name: unitName });
  const label = t(`labs.measure.${measure}`);
  const options = MEASURES[measure].units.map((value) => ({
    value,
    label: t(`labs.unit.${value}`),
  }));

  function chooseUnit(value: string): void {
    unit.onChange(value);
    if (form.getValues(name)) void form.trigger(name);
  }

  const choice = options.length > 1 && (
    <Segmented
      label={t('labs.unitOf', { label })}
      options={options}
      value={unit.value}
      onChange={chooseUnit}
    />
  );
  return (
    <View className="gap-1.5">
      <NumberField
        control={form.control}
        name={name}
        label={label}
        unit={choice ? undefined : options[0]?.label}
        {...input}
        {...(BEYOND_DIGITS.includes(measure) && FULL_KEYBOARD)}
        {...(choice && !isStacked && { trailing: <View className="min-w-32">{choice}</View> })}
      />
      {isStacked && choice}
    </View>
  );
}

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { cx } from '../cx';
import { Icon } from '../icon';
import { ChoiceSheet, type SheetChoice } from '../overlay/choice-sheet';
import { Press } from '../press';
import { Segmented } from '../segmented';
import { Text } from '../text';
import { Field, type FieldProps } from './field';

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly SheetChoice<unknown>[];
}

export function SegmentedField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { control, name, options, ...frame } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...frame} problem={fieldState.error?.message}>
      <Segmented
        label={frame.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}

/** For five choices or more, which open in a sheet. */
export function SelectField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { control, name, options, ...frame } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === field.value);
  const text = chosen?.label ?? t('common.notSet');
  return (
    <Field {...frame} problem={fieldState.error?.message}>
      <Press
        aria-label={`${frame.label}: ${text}`}
        onPress={() => setOpen(true)}
        className={cx(
          'min-h-12 flex-row items-center gap-1 rounded-control border bg-card py-2 pl-3.5 pr-2.5',
          fieldState.invalid ? 'border-urgent' : 'border-outline',
        )}
      >
        <Text color={chosen ? 'ink' : 'muted'} className="flex-1">
          {text}
        </Text>
        <Icon icon={ChevronDown} color="muted" />
      </Press>
      <ChoiceSheet
        visible={open}
        onClose={() => setOpen(false)}
        title={frame.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

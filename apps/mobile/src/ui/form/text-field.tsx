import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../icon-button';
import { Input, type InputProps } from '../input';
import { Text } from '../text';
import { Field, type FieldProps } from './field';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, 'ref' | 'invalid'>;

const THREE_LINES = { minHeight: 92 };

export function TextField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { control, name, label, hint, optional, className, onChangeText, onBlur, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...{ label, hint, optional, className }} problem={fieldState.error?.message}>
      <Input
        ref={field.ref}
        label={label}
        invalid={fieldState.invalid}
        value={field.value ?? ''}
        style={input.multiline && THREE_LINES}
        {...input}
        onChangeText={(text) => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        onBlur={(event) => {
          // Passing through an empty field is no mistake until the form is sent.
          if (field.value) field.onBlur();
          onBlur?.(event);
        }}
      />
    </Field>
  );
}

/** Holds the text as typed. Read it with `typedDecimal` or `typedAmount`. */
export function NumberField<Values extends FieldValues, Output>(
  props: Props<Values, Output> & { unit?: string; whole?: boolean },
): ReactNode {
  const { unit, whole, ...field } = props;
  return (
    <TextField
      inputMode={whole ? 'numeric' : 'decimal'}
      autoComplete="off"
      trailing={
        !!unit && (
          <Text variant="detail" maxFontSizeMultiplier={1.4} className="pr-3.5">
            {unit}
          </Text>
        )
      }
      {...field}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

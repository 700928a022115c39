import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { cx } from '../cx';
import { Icon } from '../icon';
import { Press } from '../press';
import { SwitchRow } from '../switch-row';
import { Text } from '../text';
import { FieldProblem, type FieldProps } from './field';

type Props<Values extends FieldValues, Output> = Omit<
  FieldProps<Values, Output>,
  'optional' | 'className'
>;

export function SwitchField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { control, name, label, hint } = props;
  const { field } = useController({ control, name });
  return <SwitchRow title={label} detail={hint} value={!!field.value} onChange={field.onChange} />;
}

export function CheckboxField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { control, name, label, hint } = props;
  const { field, fieldState } = useController({ control, name });
  const emptyBox = fieldState.invalid ? 'border-urgent' : 'border-outline';
  return (
    <View>
      <Press
        role="checkbox"
        aria-checked={!!field.value}
        onPress={() => field.onChange(!field.value)}
        className="min-h-12 flex-row gap-3 py-3"
      >
        <View
          className={cx(
            'h-6 w-6 items-center justify-center rounded-md border-2',
            field.value ? 'border-brand bg-brand' : emptyBox,
          )}
        >
          {!!field.value && <Icon icon={Check} size={18} color="onBrand" />}
        </View>
        <View className="flex-1">
          <Text>{label}</Text>
          {!!hint && <Text variant="detail">{hint}</Text>}
        </View>
      </Press>
      <FieldProblem problem={fieldState.error?.message} />
    </View>
  );
}

import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../icon';
import type { RowProps } from '../row';
import type { ChoiceProps, Option } from '../segmented';
import { Sheet, SheetOption, type SheetProps } from './sheet';

export type SheetChoice<Value> = Option<Value> & Pick<RowProps, 'detail' | 'icon' | 'tone'>;

interface Props<Value>
  extends Omit<SheetProps, 'children'>, Pick<ChoiceProps<Value>, 'value' | 'onChange'> {
  options: readonly SheetChoice<Value>[];
  /** More rows, under the choices. */
  children?: ReactNode;
}

/** A sheet that picks one value and closes. */
export function ChoiceSheet<const Value>(props: Props<Value>): ReactNode {
  const { options, value: current, onChange, children, ...sheet } = props;
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map(({ value, label, ...row }) => (
          <SheetOption
            key={String(value)}
            {...row}
            role="radio"
            aria-checked={value === current}
            title={label}
            trailing={value === current && <Icon icon={Check} size={22} color="brand" />}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}

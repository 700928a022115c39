import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { Press } from './press';
import { Text } from './text';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** The group's spoken name. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => unknown;
}

/** Two to four choices side by side. They wrap when the text is too large for one line. */
export function Segmented<const Value>(
  props: ChoiceProps<Value> & { invalid?: boolean },
): ReactNode {
  const { label, options, value, onChange, invalid } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cx(
        'flex-row flex-wrap rounded-control border bg-page',
        invalid ? 'border-urgent' : 'border-divider',
      )}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Press
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className="-my-px min-h-12 max-w-full grow px-[3px] py-1"
          >
            <View
              className={cx(
                'grow items-center justify-center rounded-md border px-1',
                chosen ? 'border-outline bg-card' : 'border-transparent',
              )}
            >
              <Text variant={chosen ? 'detailStrong' : 'detail'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Press>
        );
      })}
    </View>
  );
}

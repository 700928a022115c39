import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { Press } from './press';
import type { ChoiceProps } from './segmented';
import { Text } from './text';

/** Many short choices, such as years or hours, all in view at once. */
export function ChoiceGrid<Value>(props: ChoiceProps<Value> & { columns: number }): ReactNode {
  const { label, options, value: current, onChange, columns } = props;
  return (
    <View role="radiogroup" aria-label={label} className="-mx-0.5 flex-row flex-wrap">
      {options.map(({ value, label }) => (
        <Press
          key={label}
          role="radio"
          aria-checked={value === current}
          onPress={() => onChange(value)}
          className="min-h-12 p-0.5"
          style={{ width: `${Math.floor(1000 / columns) / 10}%` }}
        >
          <View
            className={cx(
              'grow items-center justify-center rounded-control',
              value === current ? 'bg-brand' : 'bg-page',
            )}
          >
            <Text color={value === current ? 'onBrand' : 'ink'} maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          </View>
        </Press>
      ))}
    </View>
  );
}

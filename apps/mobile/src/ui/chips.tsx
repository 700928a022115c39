import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { cx } from './cx';
import { Press } from './press';
import type { ChoiceProps } from './segmented';
import { Text } from './text';

interface ChipProps extends Pick<ViewProps, 'role' | 'aria-label' | 'className'> {
  label: string;
  /** Leave it out for a chip that only acts, such as a suggestion. */
  selected?: boolean;
  onPress: () => unknown;
}

export function Chip({ label, selected, onPress, className, ...aria }: ChipProps): ReactNode {
  return (
    <Press
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...aria}
      onPress={onPress}
      className={cx('min-h-12 min-w-12 max-w-full py-1', className)}
    >
      <View
        className={cx(
          'grow items-center justify-center rounded-[20px] border px-3.5 py-1',
          selected ? 'border-brand bg-brand' : 'border-outline bg-card',
        )}
      >
        <Text variant="detailStrong" color={selected ? 'onBrand' : 'ink'}>
          {label}
        </Text>
      </View>
    </Press>
  );
}

/** One choice out of many, on a line that scrolls past the screen's gutters. */
export function FilterChips<const Value>(props: ChoiceProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-4">
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              role="radio"
              label={option.label}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { cx } from './cx';
import { useColors } from './theme/theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The spoken name. */
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The outlined text box under every field. `className` styles the box, `style` the text. */
export function Input(props: InputProps): ReactNode {
  const { label, invalid, leading, trailing, className, onFocus, onBlur, ...input } = props;
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const accent = invalid ? colors.urgent : colors.brand;
  return (
    <View className={cx('min-h-12 flex-row items-center rounded-control bg-card', className)}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        cursorColor={colors.brand}
        maxFontSizeMultiplier={2}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        className="min-h-12 min-w-0 flex-1 px-3.5 py-3 font-regular text-[16px] text-ink web:outline-none"
      />
      {trailing}
      {/* The outline lies on top, so that its growing with focus moves nothing. */}
      <View
        className="absolute inset-0 rounded-control"
        style={{
          pointerEvents: 'none',
          borderWidth: focused ? 2 : 1,
          borderColor: focused || invalid ? accent : colors.outline,
        }}
      />
    </View>
  );
}

import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { hyphenateLongWords } from './hyphenation';
import { useColors } from './theme/theme';
import { fonts, type ColorName } from './theme/tokens';

/** Stands for a missing value. */
export const DASH = '—';

/** The `maxFontSizeMultiplier` at which a title is still larger than body text at 200%. */
export const TITLE_MAX_SCALE = 1.7;

const variants = StyleSheet.create({
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  title: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26 },
  value: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, fontVariant: ['tabular-nums'] },
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, fontVariant: ['tabular-nums'] },
});

interface Props extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
}

const MUTED_VARIANTS = ['detail', 'caption', 'label'];

export const Text = memo(function Text(props: Props): ReactNode {
  const { variant = 'body', color, style, children, ...nativeProps } = props;
  const colors = useColors();
  const name = color ?? (MUTED_VARIANTS.includes(variant) ? 'muted' : 'ink');
  // Soft hyphens in selectable text would be copied to the clipboard.
  const content =
    typeof children === 'string' && !props.selectable ? hyphenateLongWords(children) : children;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      // Android ignores soft hyphens by default. Hyphenation slows layout, so other text stays off.
      android_hyphenationFrequency={content === children ? undefined : 'normal'}
      {...nativeProps}
      style={[variants[variant], { color: colors[name] }, style]}
    >
      {content}
    </NativeText>
  );
});

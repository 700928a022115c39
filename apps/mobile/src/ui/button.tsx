import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { cx } from './cx';
import type { Glyph } from './icon';
import { LeadingIcon } from './leading-icon';
import { Press } from './press';
import { Text } from './text';
import { useColors } from './theme/theme';

const variants = {
  primary: { box: 'bg-brand', text: 'onBrand' },
  secondary: { box: 'border border-outline', text: 'ink' },
  danger: { box: 'bg-urgent', text: 'onBrand' },
  text: { box: '', text: 'brand' },
  dangerText: { box: '', text: 'urgent' },
} as const;

/** What a part of the kit needs to draw a button of its own. */
export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: Glyph;
}

interface Props extends Action {
  variant?: keyof typeof variants;
  busy?: boolean;
  disabled?: boolean;
  /** No side padding, for a button whose width is given. */
  tight?: boolean;
  /** Aligns the button and its label, also when wrapped, with the text above it. */
  alignStart?: boolean;
  className?: string;
  /** A fuller name, where several buttons share a label. */
  'aria-label'?: string;
}

export function Button(props: Props): ReactNode {
  const {
    label,
    icon,
    variant = 'primary',
    busy,
    disabled,
    tight,
    alignStart,
    className,
    ...rest
  } = props;
  const { box, text } = variants[variant];
  const colors = useColors();
  return (
    <Press
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      className={cx(
        'min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-2 rounded-control py-2',
        box,
        !!box && !tight && 'px-4',
        alignStart && 'self-start',
        disabled && 'opacity-50',
        className,
      )}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!busy && icon && <LeadingIcon icon={icon} color={text} />}
      <Text variant="strong" color={text} className={alignStart ? 'shrink' : 'shrink text-center'}>
        {label}
      </Text>
    </Press>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountBadge } from './badge';
import { cx } from './cx';
import { Icon, type Glyph } from './icon';
import { Press } from './press';

const variants = {
  plain: { box: 'rounded-full', icon: 'ink' },
  outline: { box: 'rounded-control border border-outline', icon: 'ink' },
  primary: { box: 'rounded-control bg-brand', icon: 'onBrand' },
  header: { box: 'rounded-full bg-on-header-tint', icon: 'onHeader' },
} as const;

export interface IconAction {
  icon: Glyph;
  /** The spoken name. */
  label: string;
  onPress: () => unknown;
  badge?: number;
  disabled?: boolean;
}

interface Props extends IconAction {
  variant?: keyof typeof variants;
  repeats?: boolean;
  className?: string;
}

export function IconButton(props: Props): ReactNode {
  const { icon, label, onPress, badge = 0, disabled, variant = 'plain', className } = props;
  const { t } = useTranslation();
  return (
    <Press
      aria-label={badge > 0 ? t('common.withNew', { label, count: badge }) : label}
      onPress={onPress}
      repeats={props.repeats}
      disabled={disabled}
      className={cx(
        'h-12 w-12 items-center justify-center',
        variants[variant].box,
        disabled && 'opacity-40',
        className,
      )}
    >
      <Icon icon={icon} size={22} color={variants[variant].icon} />
      <CountBadge
        count={badge}
        onGreen={variant === 'header'}
        className="absolute -right-1 top-0"
      />
    </Press>
  );
}

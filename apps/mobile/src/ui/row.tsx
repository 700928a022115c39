import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, use, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Card } from './card';
import { cx } from './cx';
import { Icon, IconTile, type Glyph } from './icon';
import { Press } from './press';
import { Text } from './text';
import type { Tone } from './theme/tones';
import { useCramped, useLargeText } from './use-cramped';

export interface RowProps extends Pick<ViewProps, 'role' | 'aria-label' | 'aria-checked'> {
  title: string;
  detail?: string;
  /** The current value of a setting. It moves under the title when both don't fit. */
  value?: string;
  icon?: Glyph;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. Put no button here if the row itself has `onPress`. */
  trailing?: ReactNode;
  /** A badge, figure or switch before `trailing`. With large text it moves under the title. */
  accessory?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => unknown;
}

/** Whether rows here draw a line above themselves. */
export const RowLines = createContext(false);

export function Row(props: RowProps): ReactNode {
  const {
    title,
    detail,
    value,
    icon,
    tone,
    leading,
    trailing,
    accessory,
    danger,
    onPress,
    disabled,
    ...aria
  } = props;
  const [isNarrow, isLarge] = [useCramped(), useLargeText()];
  const className = cx(
    'min-h-14 flex-row items-center gap-3 py-2.5',
    use(RowLines) && 'border-t border-divider',
    disabled && 'opacity-50',
  );
  const content = (
    <>
      {!isLarge && (leading ?? (icon && <IconTile icon={icon} tone={danger ? 'urgent' : tone} />))}
      <View className="flex-1">
        <View
          className={cx(!isNarrow && 'flex-row flex-wrap items-center justify-between gap-x-3')}
        >
          <Text variant="strong" color={danger ? 'urgent' : 'ink'} className="max-w-full">
            {title}
          </Text>
          {!!value && (
            <Text color="muted" numberOfLines={2} className="max-w-full">
              {value}
            </Text>
          )}
        </View>
        {!!detail && <Text variant="detail">{detail}</Text>}
        {isLarge && !!accessory && <View className="items-start pt-1.5">{accessory}</View>}
      </View>
      {!isLarge && accessory}
      {trailing === undefined ? onPress && <Icon icon={ChevronRight} color="muted" /> : trailing}
    </>
  );
  return onPress ? (
    <Press {...aria} onPress={onPress} disabled={disabled} className={className}>
      {content}
    </Press>
  ) : (
    <View {...aria} className={className}>
      {content}
    </View>
  );
}

/** A card of rows with lines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card flush>
      {/* Clipping the first line, not counting children, lets a child draw several rows or none. */}
      <View className="overflow-hidden px-3.5">
        <View className="-mt-px">
          <RowLines value>{children}</RowLines>
        </View>
      </View>
    </Card>
  );
}

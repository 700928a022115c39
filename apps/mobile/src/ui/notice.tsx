import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './button';
import { Card } from './card';
import type { Glyph } from './icon';
import { LeadingIcon } from './leading-icon';
import { useAnnouncement } from './live-text';
import { Text } from './text';
import { tones, type Tone } from './theme/tones';

interface NoticeProps {
  tone?: Tone;
  icon?: Glyph;
  title?: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

/** A tinted card for a warning, advice or a failure. An urgent one is announced. */
export function Notice(props: NoticeProps): ReactNode {
  const { tone = 'brand', icon, title, message, action, children } = props;
  const color = tone === 'neutral' ? 'ink' : tones[tone].text;
  const urgent = tone === 'urgent';
  useAnnouncement(urgent && [title, message].filter(Boolean).join('\n'));
  return (
    <Card stripe={tone} fill={tone} role={urgent ? 'alert' : undefined} className="gap-2.5">
      <View className="flex-row gap-2.5">
        {icon && <LeadingIcon icon={icon} size={22} color={color} />}
        <View className="flex-1 gap-0.5">
          {!!title && (
            <Text variant="strong" color={color}>
              {title}
            </Text>
          )}
          {!!message && (
            <Text variant="detail" color="ink">
              {message}
            </Text>
          )}
          {action && <Button {...action} variant="text" alignStart className="-mb-3 -mt-1" />}
        </View>
      </View>
      {children}
    </Card>
  );
}

/** A quiet line of small print. */
export function Footnote({ text, icon = Info }: { text: string; icon?: Glyph }): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      <LeadingIcon icon={icon} color="muted" />
      <Text variant="detail" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

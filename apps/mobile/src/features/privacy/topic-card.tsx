import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { IconTile, type Glyph } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme/tones';

interface Props {
  icon: Glyph;
  tone?: Tone;
  title: string;
  /** A paragraph per line. */
  text: string;
  raised?: boolean;
}

export function TopicCard({ icon, tone, title, text, raised }: Props): ReactNode {
  return (
    <Card raised={raised} className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <Text role="heading" aria-level={2} variant="strong" className="flex-1">
          {title}
        </Text>
      </View>
      {text.split('\n').map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Card>
  );
}

import type { Instant } from '@glomera/shared';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/theme';
import { tones } from '../../ui/theme/tones';

const TONES = {
  pending: 'neutral',
  waiting: 'watch',
  taken: 'steady',
  skipped: 'watch',
  missed: 'urgent',
} as const;

interface Props {
  status: keyof typeof TONES;
}

export function DoseBadge({ status }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`doses.status.${status}`)}
      tone={TONES[status]}
      icon={status === 'taken' ? Check : undefined}
    />
  );
}

/** A status in the shape of the button whose place it takes. */
export function DoseTile({ status, at }: Props & { at?: Instant | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { text, fill } = tones[TONES[status]];
  return (
    <View
      accessible
      aria-live="polite"
      className="min-h-12 min-w-12 flex-1 items-center justify-center rounded-control"
      style={{ backgroundColor: useColors()[fill] }}
    >
      <Text variant="captionStrong" color={text} className="text-center">
        {t(`doses.status.${status}`)}
      </Text>
      {at && (
        <Text variant="caption" color={text}>
          {format.time(at)}
        </Text>
      )}
    </View>
  );
}

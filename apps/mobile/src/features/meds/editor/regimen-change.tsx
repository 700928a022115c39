import type { Prescription } from '@glomera/shared';
import { dequal } from 'dequal/lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cx } from '../../../ui/cx';
import { Text } from '../../../ui/text';
import { useLargeText } from '../../../ui/use-cramped';
import { useRegimenWords } from '../use-regimen-words';

/** The old regimen beside the new, with what differs in bold. */
export function RegimenChange({
  before,
  after,
}: {
  before: Prescription;
  after: Prescription;
}): ReactNode {
  const { t } = useTranslation();
  const words = useRegimenWords();
  const isStacked = useLargeText();
  const isSameCourse = dequal(words.course(before), words.course(after));
  const linesOf = (regimen: Prescription): string[] => [
    ...words.doses(regimen).map(({ time, amount }) => `${time} · ${amount}`),
    ...(isSameCourse ? [] : words.course(regimen)),
    ...words.steps(regimen),
  ];
  const lines = { before: linesOf(before), after: linesOf(after) };
  const isKept = (line: string): boolean =>
    lines.before.includes(line) && lines.after.includes(line);
  if (dequal(lines.before, lines.after)) return null;

  return (
    <View className={cx('gap-2', !isStacked && 'flex-row')}>
      {(['before', 'after'] as const).map((side) => (
        <View
          key={side}
          role="group"
          aria-label={t(`meds.regimen.${side}`)}
          className={cx(
            'gap-0.5 rounded-control p-2',
            !isStacked && 'flex-1',
            side === 'after' ? 'bg-brand-tint' : 'bg-page',
          )}
        >
          <Text variant="label">{t(`meds.regimen.${side}`)}</Text>
          {lines[side].map((line) => (
            <Text key={line} variant={isKept(line) ? 'detail' : 'detailStrong'}>
              {line}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

import { doseText, localDay, type DoseEvent } from '@glomera/shared';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usualTimeOf } from '../../domain/doses/lab-hold';
import type { RemainingDose } from '../../domain/doses/remaining-today';
import { createFormat } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { Badge } from '../../ui/badge';
import { useNow } from '../../ui/clock';
import { Text } from '../../ui/text';

/** The rest of today under a new plan, with what it adds, drops or alters. Times are in `zone`. */
export function RemainingDoses({ rows, zone }: { rows: RemainingDose[]; zone: string }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const format = useMemo(() => createFormat(locale, zone), [locale, zone]);
  const today = localDay(useNow(), zone);
  if (rows.length === 0) return null;

  function facts(dose: DoseEvent): string[] {
    const at = usualTimeOf(dose);
    const when = localDay(at, zone) === today ? format.time(at) : format.instant(at, today);
    return [when, doseText(dose.doseAmount, dose.doseUnit, locale)];
  }

  return (
    <View>
      <Text variant="label" className="pb-1.5">
        {t('doses.rest.title')}
      </Text>
      {rows.map(({ dose, was, change }) => {
        const current = facts(dose);
        const before =
          was &&
          facts(was)
            .filter((fact) => !current.includes(fact))
            .join(' · ');
        return (
          <View
            key={dose.id}
            className="flex-row flex-wrap items-center justify-between gap-x-2 border-t border-divider py-2"
          >
            <View className="max-w-full">
              <Text variant="strong">{current.join(' · ')}</Text>
              <Text variant="detail">
                {before ? `${dose.name} · ${t('doses.rest.was', { before })}` : dose.name}
              </Text>
            </View>
            {(change === 'added' || change === 'dropped') && (
              <Badge tone="watch" label={t(`doses.rest.${change}`)} />
            )}
          </View>
        );
      })}
    </View>
  );
}

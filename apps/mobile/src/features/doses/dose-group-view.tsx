import { localDay } from '@glomera/shared';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOpenAt, type DoseGroup } from '../../domain/doses/dose-groups';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { useClock, useNow, useToday } from '../../ui/clock';
import { Text } from '../../ui/text';
import { DoseRow, useIsStacked } from './dose-row';
import type { DoseActions } from './use-dose-actions';

const TONES = { due: 'brand', missed: 'urgent', waiting: 'watch', done: 'neutral' } as const;

/** The doses of one minute, each with its own answer, and one tap for all of them. */
export function DoseGroupView(props: { group: DoseGroup; actions: DoseActions }): ReactNode {
  const { group, actions } = props;
  const { at, state, doses } = group;
  const { t } = useTranslation();
  const format = useFormat();
  const [now, today, { timeZone }] = [useNow(), useToday(), useClock()];
  const [time, day] = useMemo(
    () => [format.time(at), localDay(at, timeZone)],
    [format, at, timeZone],
  );
  const isStacked = useIsStacked(doses);
  const open = doses.filter((dose) => isOpenAt(dose, now));

  return (
    <View role="group" aria-label={`${format.dayRelative(day, today)}, ${time}`}>
      {day !== today && (
        <Text variant="label" className="-mb-2.5 pt-3">
          {format.dayRelative(day, today)}
        </Text>
      )}
      <View className="min-h-14 flex-row flex-wrap content-center items-center gap-x-2.5 py-1">
        <Text variant="value" className="py-2">
          {time}
        </Text>
        {state !== 'upcoming' && <Badge tone={TONES[state]} label={t(`doses.state.${state}`)} />}
        {open.length > 1 && (
          <Button
            variant="text"
            label={
              open.length === 2 ? t('doses.takeBoth') : t('doses.takeAll', { count: open.length })
            }
            onPress={() => actions.take(open)}
            className="ml-auto"
          />
        )}
      </View>
      {doses.map((dose) => (
        <DoseRow key={dose.id} dose={dose} time={time} actions={actions} isStacked={isStacked} />
      ))}
    </View>
  );
}

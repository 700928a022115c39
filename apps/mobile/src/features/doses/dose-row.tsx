import { doseStatusAt, doseText, isAnswerableAt, type DoseEvent } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { changedAmountOf, isOpenAt, isWaitingAt } from '../../domain/doses/dose-groups';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { useRecords } from '../../session/use-local-query';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { useNow } from '../../ui/clock';
import { Text } from '../../ui/text';
import { DoseBadge } from './dose-badge';
import type { DoseActions } from './use-dose-actions';

interface Props {
  dose: DoseEvent;
  /** Its group's time, which tells its buttons apart for a screen reader. */
  time: string;
  actions: DoseActions;
}

export function DoseRow(props: Props): ReactNode {
  const { dose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  const medication = useRecords('medication').data?.find(({ id }) => id === dose.medicationId);
  const changed = changedAmountOf(dose, medication);
  const remark =
    dose.status === 'taken' && dose.actedAt
      ? t('doses.takenAt', { time: format.time(dose.actedAt) })
      : dose.critical && t('doses.critical');

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5 border-t border-divider py-2.5">
      <View className="max-w-full grow">
        <Text variant="strong">{dose.name}</Text>
        <Text variant="detail">
          {[doseText(dose.doseAmount, dose.doseUnit, locale), remark].filter(Boolean).join(' · ')}
        </Text>
        {changed && (
          <Text variant="detailStrong" color="watch">
            {t('doses.amountChanged', { amount: doseText(changed.amount, changed.unit, locale) })}
          </Text>
        )}
      </View>
      <View className="ml-auto min-h-12 max-w-full flex-row flex-wrap items-center justify-end gap-2.5">
        <Controls {...props} />
      </View>
    </View>
  );
}

function Controls({ dose, time, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const button = (label: string, act: DoseActions['take']) => ({
    label,
    'aria-label': t('doses.actOn', { action: label, name: dose.name, time }),
    onPress: () => act([dose]),
  });

  if (isWaitingAt(dose, now)) return <Badge tone="watch" label={t('doses.afterTest')} />;
  if (isOpenAt(dose, now)) {
    return (
      <>
        <Button variant="secondary" {...button(t('doses.skip'), actions.skip)} />
        <Button {...button(t('doses.take'), actions.take)} />
      </>
    );
  }
  // The badge takes the place of Take, so that a double tap cannot land on Undo.
  return (
    <>
      {isAnswerableAt(dose, now) && (
        <Button variant="text" {...button(t('common.undo'), actions.undo)} />
      )}
      <DoseBadge status={doseStatusAt(dose, now)} />
    </>
  );
}

import {
  doseStatusAt,
  doseText,
  isAnswerableAt,
  type DoseEvent,
  type Medication,
} from '@glomera/shared';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { changedAmountOf, isOpenAt, isWaitingAt } from '../../domain/doses/dose-groups';
import { useLocale } from '../../i18n/locale';
import { useRecords } from '../../session/use-local-query';
import { Button } from '../../ui/button';
import { useNow } from '../../ui/clock';
import { cx } from '../../ui/cx';
import { Text } from '../../ui/text';
import { useCramped } from '../../ui/use-cramped';
import { DoseTile } from './dose-badge';
import type { DoseActions } from './use-dose-actions';

/** Fixed, so that an answer moves no row under the finger. */
const CONTROLS_WIDTH = { en: 148, ru: 176 };
const MARGINS_WIDTH = 68;
const LETTERS_IN_AN_AMOUNT = 10;
const LETTER_WIDTH = { en: 9, ru: 10 };

/** Whether a group's buttons go under the names, so that no name breaks inside a word. */
export function useIsStacked(doses: DoseEvent[]): boolean {
  const locale = useLocale();
  const words = doses.flatMap(({ name }) => name.split(/[\s-]/));
  const letters = Math.max(LETTERS_IN_AN_AMOUNT, ...words.map((word) => word.length));
  return useCramped(MARGINS_WIDTH + CONTROLS_WIDTH[locale] + letters * LETTER_WIDTH[locale]);
}

interface Props {
  dose: DoseEvent;
  /** Its group's time, which tells its buttons apart for a screen reader. */
  time: string;
  actions: DoseActions;
  isStacked: boolean;
}

export const DoseRow = memo(function DoseRow(props: Props): ReactNode {
  const { dose, isStacked } = props;
  const { t } = useTranslation();
  const locale = useLocale();
  const width = CONTROLS_WIDTH[locale] * useWindowDimensions().fontScale;
  const amount = doseText(dose.doseAmount, dose.doseUnit, locale);

  return (
    <View className="gap-1 border-t border-divider py-2.5">
      <View className={cx('gap-2', !isStacked && 'flex-row items-center')}>
        <View className={isStacked ? 'flex-row flex-wrap items-baseline gap-x-2' : 'flex-1'}>
          <Text variant="strong" className="max-w-full">
            {dose.name}
          </Text>
          <Text variant="detail">
            {dose.critical ? t('doses.criticalAmount', { amount }) : amount}
          </Text>
        </View>
        <View className="flex-row gap-2" style={!isStacked && { width }}>
          <Controls {...props} />
        </View>
      </View>
      {dose.status === 'pending' && <ChangeSinceDue dose={dose} />}
    </View>
  );
});

/** A dose stays as it was due, so the patient is told what has happened to its medication since. */
function ChangeSinceDue({ dose }: Pick<Props, 'dose'>): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const medications = useRecords('medication').data;

  function describe(medication: Medication | undefined): string | null {
    if (!medication) return t('meds.gone');
    if (medication.status !== 'active') return t('doses.sincePaused');
    const changed = changedAmountOf(dose, medication);
    return (
      changed &&
      t('doses.amountChanged', { amount: doseText(changed.amount, changed.unit, locale) })
    );
  }

  const change = medications && describe(medications.find(({ id }) => id === dose.medicationId));
  return (
    change && (
      <Text variant="detailStrong" color="watch">
        {change}
      </Text>
    )
  );
}

function Controls({ dose, time, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const button = (label: string, act: DoseActions['take']) => ({
    label,
    'aria-label': t('doses.actOn', { action: label, name: dose.name, time }),
    onPress: () => act([dose]),
    tight: true,
    className: 'flex-1',
  });

  if (isWaitingAt(dose, now)) return <DoseTile status="waiting" />;
  if (isOpenAt(dose, now)) {
    return (
      <>
        <Button variant="secondary" {...button(t('doses.skipShort'), actions.skip)} />
        <Button {...button(t('doses.take'), actions.take)} />
      </>
    );
  }
  // The answer takes the place of Take, so that a double tap cannot land on Undo.
  return (
    <>
      {isAnswerableAt(dose, now) && (
        <Button variant="text" {...button(t('doses.undo'), actions.undo)} />
      )}
      <DoseTile
        status={doseStatusAt(dose, now)}
        at={dose.status === 'taken' ? dose.actedAt : null}
      />
    </>
  );
}

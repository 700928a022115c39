import {
  doseText,
  orderedDoses,
  type DoseChange,
  type Locale,
  type Message,
} from '@glomera/shared';
import { present } from '../present';
import { exportWord } from './export-words';

/** `Tacrolimus: 08:00 2 mg → 1.5 mg` */
export function doseChangeText(change: DoseChange, locale: Locale): string {
  const dose = (amount: number): string => doseText(amount, change.doseUnit, locale);
  const times = orderedDoses(change).map(
    ({ time, previousAmount, amount }) => `${time} ${dose(previousAmount)} → ${dose(amount)}`,
  );
  return `${change.name}: ${times.join(' · ')}`;
}

/** All that a message says, its file aside. */
export function messageText({ body, trends, instruction }: Message, locale: Locale): string {
  const lines = instruction
    ? present(
        instruction.title,
        instruction.body,
        instruction.doseChange && doseChangeText(instruction.doseChange, locale),
        instruction.testDate && `${exportWord('testDate', locale)}: ${instruction.testDate}`,
      )
    : present(trends && `${exportWord('trends', locale)}: ${trends.from} – ${trends.to}`, body);
  return lines.join('\n');
}

import { amountsOn, doseDaysText, doseText, type Prescription } from '@glomera/shared';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { useToday } from '../../ui/clock';

interface RegimenWords {
  /** Each daily time with today's amount. */
  doses(regimen: Prescription): { time: string; amount: string }[];
  /** On which days, from when and until when. */
  course(regimen: Prescription): string[];
  /** The taper steps still to come. */
  steps(regimen: Prescription): string[];
}

export function useRegimenWords(): RegimenWords {
  const { t } = useTranslation();
  const [locale, format, today] = [useLocale(), useFormat(), useToday()];
  const on = (day: string) => ({ day: format.dayShort(day, today) });

  return {
    doses: (regimen) =>
      amountsOn(regimen, today).map(({ time, amount }) => ({
        time,
        amount: doseText(amount, regimen.doseUnit, locale),
      })),
    course: (regimen) => [
      doseDaysText(regimen, locale) ?? t('meds.regimen.daily'),
      t('meds.regimen.from', on(regimen.startDate)),
      ...(regimen.endDate ? [t('meds.regimen.until', on(regimen.endDate))] : []),
    ],
    steps: (regimen) =>
      regimen.steps
        .filter(({ from }) => from > today)
        .map(({ from }) => {
          const amounts = amountsOn(regimen, from).map(({ amount }) => amount);
          const amount = doseText(amounts, regimen.doseUnit, locale);
          return t('meds.regimen.step', { amount, ...on(from) });
        }),
  };
}

import type { Day } from '@glomera/shared';
import { createFlagText, type FlagText } from '../../i18n/flag-text';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { useUser } from '../../session/app-context';

/** Creatinine is given in the reader's own unit. `today` is the patient's. */
export function useFlagText(today: Day): FlagText {
  const { creatinineUnit } = useUser();
  return createFlagText({ locale: useLocale(), format: useFormat(), creatinineUnit, today });
}

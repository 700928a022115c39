import { useClock } from '../ui/clock';
import { createFormat, type Format } from './format';
import { useLocale } from './locale';

const formats: Record<string, Format> = {};

export function useFormat(): Format {
  const locale = useLocale();
  const { timeZone } = useClock();
  return (formats[`${locale} ${timeZone}`] ??= createFormat(locale, timeZone));
}

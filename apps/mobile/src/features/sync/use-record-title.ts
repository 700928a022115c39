import { sortTimeOf, type SyncRecord } from '@glomera/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';

export function useRecordTitle(): (record: SyncRecord) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (record) => {
    const { kind, data } = record;
    const at = sortTimeOf(record);
    // A record that has only a day sorts at its UTC midnight, which is another day in the west.
    const when = at && format.day(data && 'dueAt' in data ? at : at.replace('T00:00:00.000Z', ''));
    const name = data && 'name' in data ? data.name : null;
    return [t(`sync.kinds.${kind}`), name, kind !== 'medication' && when]
      .filter(Boolean)
      .join(' · ');
  };
}

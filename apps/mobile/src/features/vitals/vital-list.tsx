import type { Vital, VitalType } from '@glomera/shared';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/screen/list';
import { Section } from '../../ui/section';
import { VITAL_ICONS } from './vital-icons';
import { VitalRow } from './vital-row';
import { VitalSheet } from './vital-sheet';

interface Props {
  vitals: readonly Vital[];
  /** Left out where the list mixes kinds. */
  type?: VitalType;
  top: ReactNode;
  emptyTitle: string;
  onAdd: () => void;
}

/** The patient's own readings. A tap corrects or deletes one. */
export function VitalList({ vitals, type, top, emptyTitle, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const [edited, setEdited] = useState<Vital>();
  return (
    <>
      <List
        joined
        data={vitals}
        keyExtractor={({ id }) => id}
        renderItem={(vital) => (
          <VitalRow vital={vital} named={!type} onPress={() => setEdited(vital)} />
        )}
        header={
          <>
            {top}
            {vitals.length > 0 && <Section title={t(type ? 'vitals.readings' : 'vitals.recent')} />}
          </>
        }
        empty={
          <EmptyState
            icon={VITAL_ICONS[type ?? 'pressure']}
            title={emptyTitle}
            message={t(type ? `vitals.about.${type}` : 'vitals.emptyHint')}
            action={{ icon: Plus, label: t('vitals.add'), onPress: onAdd }}
          />
        }
      />
      {edited && (
        <VitalSheet type={edited.type} edited={edited} onClose={() => setEdited(undefined)} />
      )}
    </>
  );
}

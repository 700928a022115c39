import { VITAL_TYPES, type VitalType } from '@glomera/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../ui/overlay/sheet';
import { Row } from '../../ui/row';
import { VITAL_ICONS } from './vital-icons';
import { VitalSheet } from './vital-sheet';

/** Asks which reading, then for its numbers. */
export function AddVitalSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<VitalType>();
  if (chosen) return <VitalSheet type={chosen} onClose={onClose} />;
  return (
    <Sheet title={t('vitals.add')} onClose={onClose}>
      {VITAL_TYPES.map((type) => (
        <Row
          key={type}
          icon={VITAL_ICONS[type]}
          title={t(`vitals.type.${type}`)}
          detail={t(`vitals.about.${type}`)}
          trailing={null}
          onPress={() => setChosen(type)}
        />
      ))}
    </Sheet>
  );
}

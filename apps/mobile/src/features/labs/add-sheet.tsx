import { labTypeSchema } from '@glomera/shared';
import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../ui/divider';
import { Sheet, SheetOption } from '../../ui/overlay/sheet';
import { LAB_ICONS } from './lab-icons';

interface Props {
  onAddVital: () => void;
  onPlanTest: () => void;
  onClose: () => void;
}

export function AddSheet({ onAddVital, onPlanTest, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('labs.add')} onClose={onClose}>
      {labTypeSchema.options.map((type) => (
        <SheetOption
          key={type}
          icon={LAB_ICONS[type]}
          title={t(`labs.type.${type}`)}
          detail={t(`labs.about.${type}`)}
          onPress={() => router.push(`/labs/new?type=${type}`)}
        />
      ))}
      <Divider />
      <SheetOption
        icon={Calculator}
        title={t('labs.creatinine')}
        detail={t('labs.about.creatinine')}
        onPress={() => router.push('/labs/calculator')}
      />
      <SheetOption
        icon={HeartPulse}
        title={t('vitals.title')}
        detail={t('labs.about.vitals')}
        onPress={onAddVital}
      />
      <SheetOption
        icon={CalendarClock}
        title={t('doses.lab.add')}
        detail={t('doses.lab.addDetail')}
        onPress={onPlanTest}
      />
    </Sheet>
  );
}

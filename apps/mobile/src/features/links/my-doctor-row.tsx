import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/row';
import { useDoctorLink } from './use-doctor-link';

export function MyDoctorRow(): ReactNode {
  const { t } = useTranslation();
  const { data: link } = useDoctorLink();
  const name = link?.status === 'pending' ? t('links.pending.title') : link?.peer.displayName;
  return (
    <Row
      icon={Stethoscope}
      title={t('links.myDoctor')}
      value={link === null ? t('links.none') : name}
      onPress={() => router.push('/profile/doctor')}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen/screen';
import { LinkToDoctor } from './link-to-doctor';

export function MyDoctorScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('links.myDoctor')} back>
      <LinkToDoctor />
    </Screen>
  );
}

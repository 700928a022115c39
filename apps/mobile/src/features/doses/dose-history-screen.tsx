import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen/screen';
import { DoseLog } from './dose-log';

export function DoseHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('doses.history.title')} back scroll={false}>
      <DoseLog />
    </Screen>
  );
}

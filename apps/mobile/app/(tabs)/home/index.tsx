import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../src/ui/screen/screen';

export default function Tab(): ReactNode {
  return <Screen title={useTranslation().t('account.tabs.home')}>{null}</Screen>;
}

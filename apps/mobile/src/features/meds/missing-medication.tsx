import type { UseQueryResult } from '@tanstack/react-query';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { Loadable } from '../../ui/loadable';
import { Screen } from '../../ui/screen/screen';

/** The screen of a medication that is loading, could not be read, or has been deleted. */
export function MissingMedication({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('meds.one')} back>
      <Loadable query={query} skeleton={[140, 200]}>
        {() => <EmptyState icon={Pill} title={t('meds.gone')} />}
      </Loadable>
    </Screen>
  );
}

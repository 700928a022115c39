import type { LabResult } from '@glomera/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../session/use-local-query';
import { EmptyState } from '../../ui/empty-state';
import { Loadable } from '../../ui/loadable';
import { goBack } from '../../ui/screen/go-back';
import { Screen } from '../../ui/screen/screen';
import { LAB_ICONS } from './lab-icons';

/** The result that the route names, or a screen that says why it is not there. */
export function SavedLab({ children }: { children: (lab: LabResult) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = useRecord('lab', useLocalSearchParams<{ id: string }>().id);
  if (query.data) return children(query.data);
  const back = { label: t('common.close'), onPress: goBack };
  return (
    <Screen title={t('account.tabs.labs')} back>
      <Loadable query={query} skeleton={[160, 120]}>
        {() => <EmptyState icon={LAB_ICONS.other} title={t('errors.not_found')} action={back} />}
      </Loadable>
    </Screen>
  );
}

import { patientRoutes, type PatientOverview } from '@glomera/shared';
import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/http-client';
import { useServerQuery } from '../../session/use-server-query';
import { EmptyState } from '../../ui/empty-state';
import { Loadable } from '../../ui/loadable';
import { Screen } from '../../ui/screen/screen';
import { usePatientToday } from '../patients/use-patient-today';

export interface PatientProps {
  patient: PatientOverview;
}

interface Props {
  screen: ComponentType<PatientProps>;
}

/** Draws `screen` for the patient whom the route names, for as long as the link lasts. */
export function RoutedPatient({ screen }: Props): ReactNode {
  const { t } = useTranslation();
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const query = useServerQuery(patientRoutes.overview, { params: { patientId } });
  if (query.data) return <OnPatientsDay key={patientId} screen={screen} patient={query.data} />;
  return (
    <Screen title={t('overview.title')} back>
      {isRefusal(query.error, 'not_linked') ? (
        <EmptyState
          icon={Unlink}
          title={t('overview.noAccess')}
          message={t('overview.noAccessHint')}
          action={{ label: t('overview.toList'), onPress: () => router.dismissTo('/patients') }}
        />
      ) : (
        <Loadable query={query} skeleton={[90, 48, 280, 96]}>
          {() => null}
        </Loadable>
      )}
    </Screen>
  );
}

function OnPatientsDay({ screen: PatientScreen, patient }: Props & PatientProps): ReactNode {
  return <PatientScreen patient={{ ...patient, today: usePatientToday(patient) }} />;
}

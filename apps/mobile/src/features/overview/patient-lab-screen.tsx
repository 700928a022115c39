import { labTitle, recordRoutes } from '@glomera/shared';
import { useLocalSearchParams } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/http-client';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { useServerQuery } from '../../session/use-server-query';
import { EmptyState } from '../../ui/empty-state';
import { Loadable } from '../../ui/loadable';
import { Screen } from '../../ui/screen/screen';
import { LabDetail } from '../labs/lab-detail';
import { RoutedPatient, type PatientProps } from './routed-patient';

export function PatientLabRoute(): ReactNode {
  return <RoutedPatient screen={PatientLabScreen} />;
}

function PatientLabScreen({ patient: { patientId, displayName } }: PatientProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useServerQuery(recordRoutes.lab.read, { params: { patientId, id } });
  const isDeleted = isRefusal(query.error, 'not_found');
  const lab = isDeleted ? undefined : query.data;
  return (
    <Screen
      title={lab ? labTitle(lab, locale) : t('labs.results')}
      subtitle={lab ? `${displayName} · ${format.day(lab.takenAt)}` : displayName}
      back
    >
      {isDeleted ? (
        <EmptyState icon={FlaskConical} title={t('overview.labDeleted')} />
      ) : (
        <Loadable query={query}>{(found) => <LabDetail lab={found} />}</Loadable>
      )}
    </Screen>
  );
}

import { startOfDay } from '@glomera/shared';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RangePicker, rangeStart, type Range } from '../../ui/chart/range-picker';
import { EmptyState } from '../../ui/empty-state';
import { Loadable } from '../../ui/loadable';
import { List } from '../../ui/screen/list';
import { Screen } from '../../ui/screen/screen';
import { Section } from '../../ui/section';
import { useRoutedVitalType } from '../vitals/use-routed-vital-type';
import { VitalCard } from '../vitals/vital-card';
import { VITAL_ICONS } from '../vitals/vital-icons';
import { VitalRow } from '../vitals/vital-row';
import { RoutedPatient, type PatientProps } from './routed-patient';
import { usePatientRecords } from './use-patient-records';

export function PatientVitalRoute(): ReactNode {
  return <RoutedPatient screen={PatientVitalScreen} />;
}

function PatientVitalScreen({ patient }: PatientProps): ReactNode {
  const { patientId, displayName, today, timeZone } = patient;
  const { t } = useTranslation();
  const type = useRoutedVitalType();
  const [range, setRange] = useState<Range>('quarter');
  const from = rangeStart(range, today);
  const query = usePatientRecords('vital', patientId, { from: from && startOfDay(from, timeZone) });
  const data = useMemo(() => query.data?.filter((each) => each.type === type), [query.data, type]);
  return (
    <Screen title={t(`vitals.type.${type}`)} subtitle={displayName} back scroll={false}>
      <Loadable query={{ ...query, data }} skeleton={[48, 320, 200]}>
        {(vitals) => (
          <List
            joined
            data={vitals}
            keyExtractor={({ id }) => id}
            renderItem={(vital) => <VitalRow vital={vital} />}
            header={
              <>
                <RangePicker value={range} onChange={setRange} />
                {vitals.length > 0 && (
                  <>
                    <VitalCard raised type={type} vitals={vitals} from={from} to={today} />
                    <Section title={t('vitals.readings')} />
                  </>
                )}
              </>
            }
            empty={
              <EmptyState
                icon={VITAL_ICONS[type]}
                title={t('labs.nothingInPeriod')}
                message={t('overview.appearsHere')}
              />
            }
          />
        )}
      </Loadable>
    </Screen>
  );
}

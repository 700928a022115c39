import {
  medicationFormText,
  medicationStatusOn,
  TACROLIMUS,
  type Medication,
} from '@glomera/shared';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import TestTube from 'lucide-react-native/icons/test-tube';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/locale';
import { useRecord } from '../../session/use-local-query';
import { Button } from '../../ui/button';
import { useToday } from '../../ui/clock';
import { Notice } from '../../ui/notice';
import { Row, RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen/screen';
import { Section } from '../../ui/section';
import { DoseLog } from '../doses/dose-log';
import { LabDaySheet, PlannedTests } from '../doses/lab-day-sheet';
import { AdherenceCard } from './adherence-card';
import { MissingMedication } from './missing-medication';
import { RegimenCard } from './regimen-card';
import { SupplyRow } from './supply';
import { UnappliedOrders } from './unapplied-orders';
import { useMedicationAction } from './use-medication-action';
import { useOpenEditor } from './use-open-editor';

interface Props {
  medication: Medication;
}

export function MedicationDetailScreen(): ReactNode {
  const query = useRecord('medication', useLocalSearchParams<{ id: string }>().id);
  return query.data ? <Detail medication={query.data} /> : <MissingMedication query={query} />;
}

function Detail({ medication }: Props): ReactNode {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const { id, name, form, critical, substance } = medication;
  const kind = [medicationFormText(form, useLocale()), critical && t('doses.critical')];
  const edit = { icon: Pencil, label: t('common.edit'), onPress: () => openEditor({ id }) };
  const header = (
    <>
      <Standstill medication={medication} />
      <UnappliedOrders medicationId={id} />
      <RegimenCard medication={medication} />
      {substance === TACROLIMUS && <PlannedTests />}
      <AdherenceCard medicationId={id} />
      <Actions medication={medication} />
      <Section title={t('doses.history.log')} />
    </>
  );
  return (
    <Screen
      title={name}
      subtitle={kind.filter(Boolean).join(' · ')}
      back
      actions={[edit]}
      scroll={false}
    >
      <DoseLog medicationId={id} header={header} />
    </Screen>
  );
}

function Standstill({ medication }: Props): ReactNode {
  const { t } = useTranslation();
  const act = useMedicationAction(medication);
  const status = medicationStatusOn(medication, useToday());
  if (status === 'active') return null;
  const isPaused = status === 'paused';
  return (
    <Notice
      tone={isPaused && medication.critical ? 'watch' : 'neutral'}
      icon={isPaused ? Pause : CircleCheck}
      title={t(`meds.status.${status}`)}
      message={t('meds.noReminders')}
    >
      {isPaused && (
        <Button icon={Play} label={t('meds.resume.action')} onPress={() => act('resume')} />
      )}
    </Notice>
  );
}

function Actions({ medication }: Props): ReactNode {
  const { t } = useTranslation();
  const act = useMedicationAction(medication);
  const [isPlanning, setPlanning] = useState(false);
  const isActive = medicationStatusOn(medication, useToday()) === 'active';
  return (
    <RowGroup>
      <SupplyRow medication={medication} title={t('meds.supply.title')} />
      {isActive && medication.substance === TACROLIMUS && (
        <Row icon={TestTube} title={t('doses.lab.plan')} onPress={() => setPlanning(true)} />
      )}
      {isActive && (
        <Row
          icon={Pause}
          title={t('meds.pause.action')}
          trailing={null}
          onPress={() => act('pause')}
        />
      )}
      <Row
        icon={Trash}
        danger
        title={t('meds.delete.action')}
        trailing={null}
        onPress={() => act('delete')}
      />
      {isPlanning && <LabDaySheet onClose={() => setPlanning(false)} />}
    </RowGroup>
  );
}

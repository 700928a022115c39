import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { Footnote } from '../../ui/notice';
import { Row, RowGroup } from '../../ui/row';
import { Section } from '../../ui/section';
import { DASH } from '../../ui/text';
import { TileGrid } from '../../ui/tile';
import { EgfrChartCard } from '../egfr/egfr-chart-card';
import { VitalTiles } from '../vitals/vital-tiles';
import type { PatientProps } from './routed-patient';
import { AdherenceTile, CreatinineTile, InstructionsTile, TacrolimusTile } from './summary-tiles';
import { WellbeingWeek } from './wellbeing-week';

export const PARTS = ['summary', 'meds', 'labs', 'calendar'] as const;
export type Part = (typeof PARTS)[number];

export function SummaryPart(props: PatientProps & { onOpen: (part: Part) => void }): ReactNode {
  const { patient, onOpen } = props;
  const { patientId, linkId, egfrResults, vitals, today } = patient;
  const { t } = useTranslation();
  const open = (path: string): void => router.push(`/patients/${patientId}/${path}`);
  return (
    <>
      {egfrResults.length > 0 ? (
        <EgfrChartCard raised results={egfrResults} to={today} />
      ) : (
        <Card>
          <Footnote icon={ChartLine} text={t('egfr.noReading')} />
        </Card>
      )}
      <TileGrid>
        <AdherenceTile patient={patient} onPress={() => onOpen('meds')} />
        <TacrolimusTile patient={patient} onPress={() => onOpen('labs')} />
        <CreatinineTile patient={patient} onPress={() => open('egfr')} />
        <InstructionsTile
          patient={patient}
          onPress={() => router.push(`/patients/chat/${linkId}/instructions`)}
        />
      </TileGrid>
      <WellbeingWeek patient={patient} onPress={() => onOpen('calendar')} />
      <Section title={t('overview.about.title')}>
        <AboutPatient patient={patient} />
      </Section>
      <Section title={t('vitals.title')}>
        <VitalTiles vitals={vitals} onPress={(type) => open(`vitals/${type}`)} />
      </Section>
    </>
  );
}

function AboutPatient({ patient }: PatientProps): ReactNode {
  const { organ, transplantDate, allergies, birthDate, sex } = patient.profile;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <RowGroup>
      <Row title={t('profile.organ')} value={organ ? t(`profile.organs.${organ}`) : DASH} />
      <Row
        title={t('profile.transplantDate.title')}
        value={transplantDate ? format.day(transplantDate) : DASH}
      />
      {/* As a value, a long list would be cut short. */}
      <Row
        title={t('profile.allergies.title')}
        {...(allergies ? { detail: allergies } : { value: t('overview.about.notEntered') })}
      />
      <Row title={t('profile.birthDate.title')} value={birthDate ? format.day(birthDate) : DASH} />
      <Row title={t('profile.sex')} value={sex ? t(`egfr.sexes.${sex}`) : DASH} />
    </RowGroup>
  );
}

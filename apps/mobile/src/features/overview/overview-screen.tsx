import { ageOn, daysBetween, type PatientOverview } from '@glomera/shared';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen/screen';
import { Segmented } from '../../ui/segmented';
import { useShortTime } from '../chat/use-short-time';
import { useThreads } from '../chat/use-threads';
import { Verdict } from '../flags/verdict';
import { CalendarPart } from './calendar-part';
import { LabsPart } from './labs-part';
import { MedsPart } from './meds-part';
import { OverviewMenu } from './overview-menu';
import { RoutedPatient, type PatientProps } from './routed-patient';
import { PARTS, SummaryPart, type Part } from './summary-part';
import { TargetSheet } from './target-sheet';

export function OverviewRoute(): ReactNode {
  return <RoutedPatient screen={OverviewScreen} />;
}

function useSubtitle({ profile, today, lastSyncAt }: PatientOverview): string {
  const { t } = useTranslation('translation', { keyPrefix: 'overview.header' });
  const shortTime = useShortTime();
  const { birthDate, transplantDate: grafted } = profile;
  const years = grafted ? ageOn(grafted, today) : 0;
  const facts = [
    birthDate && t('age', { count: ageOn(birthDate, today) }),
    grafted &&
      grafted <= today &&
      (years > 0
        ? t('transplantYear', { year: years + 1 })
        : t('transplantDay', { day: daysBetween(grafted, today) })),
  ];
  const synced = lastSyncAt ? t('synced', { when: shortTime(lastSyncAt) }) : t('neverSynced');
  return `${facts.filter(Boolean).join(' · ')}\n${synced}`.trim();
}

function OverviewScreen({ patient }: PatientProps): ReactNode {
  const { t } = useTranslation();
  const [part, setPart] = useState<Part>('summary');
  const [sheet, setSheet] = useState<'menu' | 'target'>();
  const close = (): void => setSheet(undefined);
  const setTarget = (): void => setSheet('target');
  const top = (
    <>
      <Verdict patient={patient} />
      <Segmented
        label={t('overview.part')}
        options={PARTS.map((value) => ({ value, label: t(`overview.parts.${value}`) }))}
        value={part}
        onChange={setPart}
      />
    </>
  );

  return (
    <Screen
      title={patient.displayName}
      subtitle={useSubtitle(patient)}
      back
      actions={[{ icon: Ellipsis, label: t('common.more'), onPress: () => setSheet('menu') }]}
      scroll={part !== 'labs'}
      footer={<Actions threadId={patient.linkId} />}
    >
      {part === 'labs' ? <LabsPart patient={patient} top={top} onSetTarget={setTarget} /> : top}
      {part === 'summary' && <SummaryPart patient={patient} onOpen={setPart} />}
      {part === 'meds' && <MedsPart patient={patient} />}
      {part === 'calendar' && <CalendarPart patient={patient} />}
      {sheet === 'menu' && (
        <OverviewMenu patient={patient} onSetTarget={setTarget} onClose={close} />
      )}
      {sheet === 'target' && <TargetSheet patient={patient} onClose={close} />}
    </Screen>
  );
}

function Actions({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation();
  const unread = useThreads().data?.find(({ id }) => id === threadId)?.unread;
  const label = t('chat.title');
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        variant="secondary"
        label={unread ? `${label} · ${unread}` : label}
        aria-label={unread ? t('common.withNew', { label, count: unread }) : label}
        onPress={() => router.push(`/patients/chat/${threadId}`)}
        className="grow-[3]"
      />
      <Button
        label={t('instructions.new')}
        onPress={() => router.push(`/patients/chat/${threadId}/new-instruction`)}
        className="grow"
      />
    </View>
  );
}

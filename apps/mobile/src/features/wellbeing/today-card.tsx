import { localDay, wellbeingEntryId, type WellbeingLevel } from '@glomera/shared';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../session/app-context';
import { useRecord } from '../../session/use-local-query';
import { Card } from '../../ui/card';
import { useClock, useToday } from '../../ui/clock';
import { useToast } from '../../ui/overlay/toast';
import { Text } from '../../ui/text';
import { useDoctorLink } from '../links/use-doctor-link';
import { CriticalAdvice } from './critical-advice';
import { LevelButtons } from './level-buttons';
import { useMark } from './use-mark';

export function WellbeingToday(): ReactNode {
  const { t } = useTranslation();
  const clock = useClock();
  const toast = useToast();
  const mark = useMark();
  const { data: entry } = useRecord('wellbeing', wellbeingEntryId(useUser().id, useToday()));
  // Fetched ahead, so that the advice has the clinic's number when there is no connection.
  useDoctorLink();

  // Shown from the tap until the store has answered.
  const [tapped, setTapped] = useState<WellbeingLevel>();
  useEffect(() => setTapped(undefined), [entry]);

  function choose(level: WellbeingLevel): void {
    setTapped(level);
    mark(localDay(clock.now(), clock.timeZone), level).catch((error: unknown) => {
      setTapped(undefined);
      toast.error(error);
    });
  }

  return (
    <>
      <Card flush className="gap-2 px-3.5 pb-2 pt-3.5">
        <Text variant="strong" role="heading" aria-level={2}>
          {t('wellbeing.question')}
        </Text>
        <LevelButtons value={tapped ?? entry?.level} onChange={choose} />
      </Card>
      {entry?.level === 'critical' && <CriticalAdvice entry={entry} />}
    </>
  );
}

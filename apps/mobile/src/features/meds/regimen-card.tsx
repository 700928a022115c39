import { capitalised, type Medication } from '@glomera/shared';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Milestone from 'lucide-react-native/icons/milestone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Footnote } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useRegimenWords } from './use-regimen-words';

/** What to take and when. */
export function RegimenCard({ medication }: { medication: Medication }): ReactNode {
  const words = useRegimenWords();
  const steps = words.steps(medication);
  return (
    <Card raised className="gap-2.5">
      <View className="flex-row flex-wrap gap-2">
        {words.doses(medication).map(({ time, amount }) => (
          <View
            key={time}
            accessible
            className="min-w-[47%] grow rounded-control bg-brand-tint px-3 py-2"
          >
            <Text variant="detail">{time}</Text>
            <Text variant="title">{amount}</Text>
          </View>
        ))}
      </View>
      <Footnote icon={CalendarDays} text={capitalised(words.course(medication).join(' · '))} />
      {steps.length > 0 && <Footnote icon={Milestone} text={steps.join('\n')} />}
      {!!medication.notes && <Footnote icon={StickyNote} text={medication.notes} />}
    </Card>
  );
}

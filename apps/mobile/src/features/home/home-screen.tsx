import { localTime, type TimeOfDay } from '@glomera/shared';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { givenName } from '../../domain/person-name';
import { useFormat } from '../../i18n/use-format';
import { useUser } from '../../session/app-context';
import { useNow } from '../../ui/clock';
import { Screen } from '../../ui/screen/screen';
import { ChatNewsCard } from '../chat/chat-news-card';
import { HomeDoses } from '../doses/home-doses';
import { LatestEgfrCard } from '../egfr/latest-egfr-card';
import { ReadingAdvice } from '../flags/reading-advice';
import { WellbeingToday } from '../wellbeing/today-card';

/** Each section loads its own data, and draws nothing while it has nothing to say. */
export function HomeScreen(): ReactNode {
  return (
    <GreetingScreen>
      <WellbeingToday />
      <ReadingAdvice kinds={['wellbeing']} />
      <HomeDoses />
      <ReadingAdvice kinds={['egfr', 'lab', 'vital']} />
      <ChatNewsCard />
      <LatestEgfrCard />
    </GreetingScreen>
  );
}

function partOfDay(time: TimeOfDay): 'night' | 'morning' | 'afternoon' | 'evening' {
  if (time < '05:00') return 'night';
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

function GreetingScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { displayName, timeZone } = useUser();
  const format = useFormat();
  const now = useNow();
  const name = givenName(displayName);
  const calendar = {
    icon: CalendarDays,
    label: t('wellbeing.calendar.open'),
    onPress: () => router.push('/home/wellbeing'),
  };
  return (
    <Screen
      title={t(`home.greeting.${partOfDay(localTime(now, timeZone))}`, { name })}
      subtitle={format.dayWithWeekday(now)}
      actions={[calendar]}
    >
      {children}
    </Screen>
  );
}

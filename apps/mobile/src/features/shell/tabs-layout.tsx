import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pill from 'lucide-react-native/icons/pill';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../session/app-context';
import { StripSlot } from '../../ui/screen/strip';
import { TabBar } from '../../ui/screen/tab-bar';
import { ChatAlerts } from '../chat/chat-alerts';
import { useChatNews } from '../chat/use-chat-news';
import { ReminderPrompts } from '../reminders/reminder-prompts';
import { SyncStrip } from '../sync/sync-strip';
import { AccountScope } from './account-scope';
import { SCREEN_OPTIONS } from './stack-layout';

const ICONS = {
  home: House,
  meds: Pill,
  labs: FlaskConical,
  patients: Users,
  chat: MessageCircle,
  profile: User,
};

const TABS_BY_ROLE = {
  patient: ['home', 'meds', 'labs', 'chat', 'profile'],
  doctor: ['patients', 'chat', 'profile'],
} as const;

const STRIP = <SyncStrip />;

export function TabsLayout(): ReactNode {
  return (
    <AccountScope>
      <StripSlot value={STRIP}>
        <RoleTabs />
      </StripSlot>
      <ChatAlerts />
      <ReminderPrompts />
    </AccountScope>
  );
}

function RoleTabs(): ReactNode {
  const { role } = useUser();
  return (
    <Tabs screenOptions={SCREEN_OPTIONS} tabBar={(props) => <RoleTabBar {...props} />}>
      <Tabs.Protected guard={role === 'patient'}>
        <Tabs.Screen name="home" />
        <Tabs.Screen name="meds" />
        <Tabs.Screen name="labs" />
      </Tabs.Protected>
      <Tabs.Protected guard={role === 'doctor'}>
        <Tabs.Screen name="patients" />
      </Tabs.Protected>
      <Tabs.Screen name="chat" />
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}

function RoleTabBar(props: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { messages, instructions } = useChatNews();
  const tabs = TABS_BY_ROLE[useUser().role].map((name) => ({
    name,
    icon: ICONS[name],
    label: t(`account.tabs.${name}`),
    badge: name === 'chat' ? messages + instructions : 0,
  }));
  return <TabBar {...props} tabs={tabs} />;
}

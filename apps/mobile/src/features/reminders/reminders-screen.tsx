import { router } from 'expo-router';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Eye from 'lucide-react-native/icons/eye';
import Moon from 'lucide-react-native/icons/moon';
import Power from 'lucide-react-native/icons/power';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useAccount, usePorts } from '../../session/app-context';
import { useSetting } from '../../session/use-local-query';
import { useToday } from '../../ui/clock';
import { Footnote, Notice } from '../../ui/notice';
import { useToast } from '../../ui/overlay/toast';
import { Row, RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen/screen';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { ZoneRow } from '../doses/zone-notice';
import { showsDrugNames, TEST_DELAY_SECONDS } from './reminder-service';
import { RemindersNotice } from './reminders-notice';
import { useReminderStatus } from './use-reminder-status';

const ADVICE = [
  { topic: 'battery', icon: BatteryLow },
  { topic: 'quiet', icon: Moon },
  { topic: 'stop', icon: Power },
] as const;

export function RemindersRow(): ReactNode {
  const { t } = useTranslation();
  const permission = useReminderStatus('permission');
  return (
    <Row
      icon={Bell}
      title={t('reminders.title')}
      value={
        permission ? t(`reminders.state.${permission === 'granted' ? 'on' : 'off'}`) : undefined
      }
      onPress={() => router.push('/profile/reminders')}
    />
  );
}

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const { reminders, vault } = useAccount();
  const { device } = usePorts();
  const toast = useToast();
  const isOn = useReminderStatus('permission') === 'granted';
  const hasFailed = useReminderStatus('hasFailed');
  const sendTest = (): Promise<void> =>
    reminders
      .sendTest()
      .then(
        () => toast.show(t('reminders.test.sent', { seconds: TEST_DELAY_SECONDS })),
        toast.error,
      );

  return (
    <Screen title={t('reminders.title')} back>
      {isOn && !hasFailed ? <Coverage /> : <RemindersNotice always />}
      <RowGroup>
        {isOn && (
          <Row
            icon={BellRing}
            title={t('reminders.test.title')}
            detail={t('reminders.test.detail')}
            trailing={null}
            onPress={sendTest}
          />
        )}
        <SwitchRow
          icon={Eye}
          title={t('reminders.names.title')}
          detail={t('reminders.names.detail')}
          value={useSetting(showsDrugNames).data ?? false}
          onChange={(shows) => showsDrugNames.set(vault, shows).catch(toast.error)}
        />
        <ZoneRow />
        <Row
          icon={Settings}
          title={t('reminders.settings.title')}
          detail={t('reminders.settings.detail')}
          onPress={() => device.openSettings().catch(toast.error)}
        />
      </RowGroup>
      <Footnote text={t('reminders.repeatNote')} />
      <Section title={t('reminders.advice.title')}>
        <RowGroup>
          {ADVICE.map(({ topic, icon }) => (
            <Row
              key={topic}
              icon={icon}
              tone="neutral"
              title={t(`reminders.advice.${topic}Title`)}
              detail={t(`reminders.advice.${topic}`)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

function Coverage(): ReactNode {
  const { t } = useTranslation();
  const [format, today] = [useFormat(), useToday()];
  const until = useReminderStatus('setUntil');
  const whole = t(useReminderStatus('isNeeded') ? 'reminders.allSet' : 'reminders.nothingToSet');
  const when = until && `${format.dayShort(until, today)}, ${format.time(until)}`;
  return (
    <Notice
      icon={Bell}
      title={t('reminders.on')}
      message={when ? t('reminders.setUntil', { when }) : whole}
    />
  );
}

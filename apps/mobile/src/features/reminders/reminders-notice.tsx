import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, usePorts } from '../../session/app-context';
import { Notice } from '../../ui/notice';
import { useToast } from '../../ui/overlay/toast';
import { useReminderStatus } from './use-reminder-status';

/** Says that the phone will not ring, and how to fix that. `always` also with nothing to ring for. */
export function RemindersNotice({ always }: { always?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useAccount();
  const { device } = usePorts();
  const toast = useToast();
  const permission = useReminderStatus('permission');
  const matters = useReminderStatus('isNeeded') || always;
  const hasFailed = useReminderStatus('hasFailed');
  const look = { tone: 'watch', icon: BellOff } as const;

  if (permission === 'denied' || (permission === 'askable' && matters)) {
    const action =
      permission === 'denied'
        ? {
            label: t('common.openSettings'),
            onPress: () => device.openSettings().catch(toast.error),
          }
        : {
            label: t('reminders.ask.allow'),
            onPress: () => reminders.requestPermission().catch(toast.error),
          };
    return (
      <Notice
        {...look}
        title={t('reminders.off.title')}
        message={t('reminders.off.message')}
        action={action}
      />
    );
  }
  if (!hasFailed) return null;
  return (
    <Notice {...look} title={t('reminders.failed.title')} message={t('reminders.failed.message')} />
  );
}

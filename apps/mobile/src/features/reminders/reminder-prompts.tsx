import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { groupDoses, isOpenAt } from '../../domain/doses/dose-groups';
import type { NotificationResponse } from '../../platform/notifications-port';
import { useAccount } from '../../session/app-context';
import { useLocalQuery } from '../../session/use-local-query';
import { findDoses } from '../../storage/doses/dose-answers';
import { Button } from '../../ui/button';
import { useClock, useNow } from '../../ui/clock';
import { Loadable } from '../../ui/loadable';
import { Dialog } from '../../ui/overlay/dialog';
import { Sheet } from '../../ui/overlay/sheet';
import { useToast } from '../../ui/overlay/toast';
import { Text } from '../../ui/text';
import { DoseGroupView } from '../doses/dose-group-view';
import { LabDayNotice } from '../doses/lab-day-notice';
import { useDoseActions } from '../doses/use-dose-actions';
import { useReminderStatus } from './use-reminder-status';

/** What reminders put over any screen: the request for permission, and the result of a tap. */
export function ReminderPrompts(): ReactNode {
  const { status } = useAccount().reminders;
  const response = useReminderStatus('response');

  useEffect(() => {
    if (response?.action !== 'open') return;
    status.setState({ response: null });
    if (response.doseIds.length > 0) router.navigate('/home');
  }, [response, status]);

  return response && response.action !== 'open' ? (
    <ResponseSheet response={response} onClose={() => status.setState({ response: null })} />
  ) : (
    <PermissionRequest />
  );
}

function PermissionRequest(): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useAccount();
  const toast = useToast();
  const [isAnswered, setAnswered] = useState(false);
  const canAsk = useReminderStatus('permission') === 'askable';
  if (!useReminderStatus('isNeeded') || !canAsk || isAnswered) return null;

  const close = (): void => setAnswered(true);
  return (
    <Dialog
      icon={BellRing}
      title={t('reminders.ask.title')}
      message={t('reminders.ask.message')}
      onClose={close}
    >
      <Button
        label={t('reminders.ask.allow')}
        onPress={() => {
          close();
          reminders.requestPermission().catch(toast.error);
        }}
      />
      <Button variant="secondary" label={t('reminders.ask.later')} onPress={close} />
    </Dialog>
  );
}

function ResponseSheet(props: { response: NotificationResponse; onClose: () => void }): ReactNode {
  const { response, onClose } = props;
  const { t } = useTranslation();
  const { records } = useAccount();
  const [now, clock, toast] = [useNow(), useClock(), useToast()];
  const [actions, lateDoseSheet] = useDoseActions();
  const query = useLocalQuery(['dose'], response.doseIds, () =>
    findDoses(records, response.doseIds),
  );

  // What the tap left open needs a question first: when a missed dose was taken, or the warning.
  const askAboutTheRest = useEffectEvent(async ({ action, doseIds }: NotificationResponse) => {
    const open = (await findDoses(records, doseIds)).filter((dose) => isOpenAt(dose, clock.now()));
    if (open.length > 0 && action !== 'open') await actions[action](open);
  });
  useEffect(() => void askAboutTheRest(response).catch(toast.error), [response, toast]);

  // One sheet at a time, so that the question is not drawn under the list.
  if (lateDoseSheet) return lateDoseSheet;
  return (
    <Sheet
      title={t('reminders.response.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <LabDayNotice />
      <Loadable query={query} skeleton={[120]}>
        {(doses) =>
          doses.length === 0 ? (
            <Text color="muted">{t('reminders.response.gone')}</Text>
          ) : (
            groupDoses(doses, now).map((group) => (
              <DoseGroupView key={group.at} group={group} actions={actions} />
            ))
          )
        }
      </Loadable>
    </Sheet>
  );
}

import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePorts, useUser } from '../../session/app-context';
import type { Action } from '../../ui/button';
import { useToast } from '../../ui/overlay/toast';
import { chatTabPath } from './use-thread-path';

/** Shows what the push gateway delivers, if there is one, until that thread is on screen. */
export function ChatAlerts(): null {
  const { t } = useTranslation();
  const { push } = usePorts();
  const { id, role } = useUser();
  const toast = useToast();
  const pathname = usePathname();
  const lastAlert = useRef<{ path: string; action: Action }>(null);

  useEffect(() => {
    push?.register(id).catch(toast.error);
  }, [push, id, toast]);

  useEffect(
    () =>
      push?.onMessage(({ threadId, kind }) => {
        const path = chatTabPath(role, threadId);
        if (pathname.endsWith(path)) return;
        const action = {
          label: t('chat.alert.open'),
          onPress: () => router.navigate(path, { withAnchor: true }),
        };
        lastAlert.current = { path, action };
        toast.show(t(`chat.alert.${kind === 'instruction' ? kind : 'message'}`), action);
      }),
    [push, role, pathname, toast, t],
  );

  useEffect(() => {
    const alert = lastAlert.current;
    if (alert && pathname.endsWith(alert.path)) toast.dismissByAction(alert.action);
  }, [pathname, toast]);

  return null;
}

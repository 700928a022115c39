import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePorts, useUser } from '../../session/app-context';
import { useToast } from '../../ui/overlay/toast';
import { chatTabPath } from './use-thread-path';

/** Shows what the push gateway delivers, if there is one, unless that thread is on screen. */
export function ChatAlerts(): null {
  const { t } = useTranslation();
  const { push } = usePorts();
  const { id, role } = useUser();
  const toast = useToast();
  const pathname = usePathname();

  useEffect(() => {
    push?.register(id).catch(toast.error);
  }, [push, id, toast]);

  useEffect(
    () =>
      push?.onMessage(({ threadId, kind }) => {
        const path = chatTabPath(role, threadId);
        if (pathname.endsWith(path)) return;
        toast.show(t(`chat.alert.${kind === 'instruction' ? kind : 'message'}`), {
          label: t('chat.alert.open'),
          onPress: () => router.navigate(path, { withAnchor: true }),
        });
      }),
    [push, role, pathname, toast, t],
  );
  return null;
}

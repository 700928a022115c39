import { linkRoutes } from '@glomera/shared';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../session/app-context';
import { useServerMutation } from '../../session/use-server-query';
import { useConfirm } from '../../ui/overlay/confirm';
import { useToast } from '../../ui/overlay/toast';

/** Asks, then ends an active link. Resolves with whether it ended. */
export function useEndLink(): (linkId: string, peerName: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { role } = useUser();
  const confirm = useConfirm();
  const toast = useToast();
  const end = useServerMutation(linkRoutes.end, [linkRoutes.list]);

  return async (linkId, name) => {
    const isConfirmed = await confirm({
      icon: Unlink,
      title: t('links.end.title'),
      message: t(`links.end.${role}`, { name }),
      confirmLabel: t('links.end.action'),
      danger: true,
    });
    if (!isConfirmed) return false;
    try {
      await end.mutateAsync({ params: { linkId } });
      return true;
    } catch (error) {
      toast.error(error);
      return false;
    }
  };
}

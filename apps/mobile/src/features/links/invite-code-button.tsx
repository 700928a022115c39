import { inviteRoutes } from '@glomera/shared';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerMutation } from '../../session/use-server-query';
import { Button } from '../../ui/button';
import { useToast } from '../../ui/overlay/toast';
import { InviteSheet } from './invite-sheet';

export function InviteCodeButton(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const create = useServerMutation(inviteRoutes.create, [inviteRoutes.list]);
  return (
    <>
      <Button
        icon={UserPlus}
        label={t('links.invite.generate')}
        busy={create.isPending}
        onPress={() => create.mutateAsync({}).catch(toast.error)}
      />
      {create.data && <InviteSheet invite={create.data} onClose={create.reset} />}
    </>
  );
}

import { linkRoutes, type DoctorLink } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerMutation } from '../../session/use-server-query';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { haptics } from '../../ui/haptics';
import { useConfirm } from '../../ui/overlay/confirm';
import { useToast } from '../../ui/overlay/toast';
import { PeerRow } from './peer-row';

export function LinkRequestCard({ link }: { link: DoctorLink }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const accept = useServerMutation(linkRoutes.accept, [linkRoutes.list]);
  const end = useServerMutation(linkRoutes.end, [linkRoutes.list]);
  const input = { params: { linkId: link.id } };

  async function decline(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('links.request.declineTitle'),
      message: t('links.request.declineMessage'),
      confirmLabel: t('links.request.decline'),
      danger: true,
    });
    if (isConfirmed) await end.mutateAsync(input).catch(toast.error);
  }

  return (
    <Card className="gap-3">
      <PeerRow peer={link.peer} />
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          className="grow"
          label={t('links.request.decline')}
          busy={end.isPending}
          onPress={decline}
        />
        <Button
          className="grow"
          label={t('links.request.accept')}
          busy={accept.isPending}
          onPress={() => accept.mutateAsync(input).then(haptics.save, toast.error)}
        />
      </View>
    </Card>
  );
}

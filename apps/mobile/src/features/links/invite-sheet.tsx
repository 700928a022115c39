import { inviteRoutes, type InviteCode } from '@glomera/shared';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { usePorts } from '../../session/app-context';
import { useServerMutation, useServerQuery } from '../../session/use-server-query';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Sheet } from '../../ui/overlay/sheet';
import { useToast } from '../../ui/overlay/toast';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

const SPACED = { letterSpacing: 6 };

export function InviteSheet({
  invite,
  onClose,
}: {
  invite: InviteCode;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { device } = usePorts();
  const toast = useToast();
  const revocation = useServerMutation(inviteRoutes.revoke, [inviteRoutes.list]);
  const unused = useServerQuery(inviteRoutes.list, { query: {} }).data?.items ?? [];
  const earlier = unused.filter(({ code }) => code !== invite.code);
  const validity = ({ expiresAt }: InviteCode): string =>
    t('links.invite.validUntil', { day: format.dayShort(expiresAt) });

  async function copy(): Promise<void> {
    await device.copyText(invite.code);
    toast.show(t('links.invite.copied'));
  }

  async function revoke(code: string): Promise<void> {
    await revocation.mutateAsync({ params: { code } });
    if (code === invite.code) onClose();
    toast.show(t('links.invite.revoked', { code }));
  }

  const revokeButton = (code: string): ReactNode => (
    <Button
      variant="dangerText"
      label={t('links.invite.revoke')}
      aria-label={`${t('links.invite.revoke')} ${code}`}
      onPress={() => revoke(code).catch(toast.error)}
    />
  );

  return (
    <Sheet title={t('links.inviteCode')} subtitle={t('links.invite.howTo')} onClose={onClose}>
      <View className="gap-2.5">
        <Card fill="brand" className="items-center gap-1">
          <Text
            testID="invite-code"
            selectable
            variant="display"
            color="brand"
            maxFontSizeMultiplier={1.3}
            style={SPACED}
          >
            {invite.code}
          </Text>
          <Text variant="detail" className="text-center">
            {validity(invite)}
          </Text>
        </Card>
        <Button
          icon={Copy}
          label={t('links.invite.copy')}
          onPress={() => copy().catch(toast.error)}
        />
        {revokeButton(invite.code)}
        {earlier.length > 0 && <Section title={t('links.invite.earlier')} count={earlier.length} />}
      </View>
      {earlier.map((each) => (
        <Row
          key={each.code}
          title={each.code}
          detail={validity(each)}
          trailing={revokeButton(each.code)}
        />
      ))}
    </Sheet>
  );
}

import { linkRoutes, type DoctorLink } from '@glomera/shared';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Phone from 'lucide-react-native/icons/phone';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePorts } from '../../session/app-context';
import { useSetting } from '../../session/use-local-query';
import { useServerMutation } from '../../session/use-server-query';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Loadable } from '../../ui/loadable';
import { Footnote, Notice } from '../../ui/notice';
import { useToast } from '../../ui/overlay/toast';
import { Text } from '../../ui/text';
import { InviteCodeForm } from './invite-code-form';
import { PeerRow } from './peer-row';
import { lastLinkStatus, useDoctorLink } from './use-doctor-link';
import { useEndLink } from './use-end-link';

/** The patient's link in whichever state it is: none, waiting or active. */
export function LinkToDoctor(): ReactNode {
  return (
    <Loadable query={useDoctorLink()} skeleton={[280]}>
      {(link) => {
        if (!link) return <NoLink />;
        return link.status === 'pending' ? <PendingLink link={link} /> : <ActiveLink link={link} />;
      }}
    </Loadable>
  );
}

function NoLink(): ReactNode {
  const { t } = useTranslation();
  const wasPending = useSetting(lastLinkStatus).data === 'pending';
  return (
    <>
      {wasPending && (
        <Notice
          tone="neutral"
          icon={Unlink}
          title={t('links.closed.title')}
          message={t('links.closed.message')}
        />
      )}
      <InviteCodeForm />
    </>
  );
}

function PendingLink({ link }: { link: DoctorLink }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const withdraw = useServerMutation(linkRoutes.end, [linkRoutes.list]);
  return (
    <Card raised className="gap-3">
      <View className="flex-row">
        <Badge icon={Hourglass} tone="brand" label={t('links.pending.title')} />
      </View>
      <PeerRow peer={link.peer} />
      <Text color="muted">{t('links.pending.message')}</Text>
      <Button
        variant="secondary"
        label={t('links.pending.withdraw')}
        busy={withdraw.isPending}
        onPress={() => withdraw.mutateAsync({ params: { linkId: link.id } }).catch(toast.error)}
      />
    </Card>
  );
}

function ActiveLink({ link }: { link: DoctorLink }): ReactNode {
  const { t } = useTranslation();
  const { device } = usePorts();
  const toast = useToast();
  const endLink = useEndLink();
  const { clinicPhone, displayName } = link.peer;
  return (
    <>
      <Card raised className="gap-3">
        <PeerRow peer={link.peer} />
        {!!clinicPhone && (
          <Button
            variant="secondary"
            icon={Phone}
            label={clinicPhone}
            onPress={() => device.dial(clinicPhone).catch(toast.error)}
          />
        )}
      </Card>
      <Footnote text={t('links.shared')} />
      <Button
        variant="dangerText"
        label={t('links.end.action')}
        onPress={() => endLink(link.id, displayName)}
      />
    </>
  );
}

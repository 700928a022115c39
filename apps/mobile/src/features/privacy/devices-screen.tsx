import { deviceRoutes, LIMITS, type SignedInDevice } from '@glomera/shared';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useServerMutation, useServerQuery } from '../../session/use-server-query';
import { useUser } from '../../session/app-context';
import { Button } from '../../ui/button';
import { useToday } from '../../ui/clock';
import { Icon } from '../../ui/icon';
import { Loadable } from '../../ui/loadable';
import { Footnote } from '../../ui/notice';
import { useConfirm } from '../../ui/overlay/confirm';
import { useToast } from '../../ui/overlay/toast';
import { Row, RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen/screen';
import { Section } from '../../ui/section';

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useServerQuery(
    deviceRoutes.list,
    { query: { limit: LIMITS.pageItems } },
    { staleTime: 0 },
  );
  return (
    <Screen title={t('privacy.devices.title')} back>
      <Loadable query={query} skeleton={[90, 150]}>
        {({ items }) => (
          <>
            <Section title={t('privacy.devices.current')}>
              <RowGroup>
                {items.map(
                  (device) => device.isCurrent && <DeviceRow key={device.id} device={device} />,
                )}
              </RowGroup>
            </Section>
            <OtherDevices devices={items.filter(({ isCurrent }) => !isCurrent)} />
          </>
        )}
      </Loadable>
    </Screen>
  );
}

function OtherDevices({ devices }: { devices: SignedInDevice[] }): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const confirm = useConfirm();
  const toast = useToast();
  const one = useServerMutation(deviceRoutes.signOut, [deviceRoutes.list]);
  const all = useServerMutation(deviceRoutes.signOutOthers, [deviceRoutes.list]);

  async function signOut(title: string, request: () => Promise<unknown>): Promise<void> {
    const isConfirmed = await confirm({
      icon: LogOut,
      title,
      message: t(`privacy.devices.loses.${role}`),
      confirmLabel: t('privacy.devices.signOut'),
      danger: true,
    });
    if (isConfirmed) await request().then(() => toast.show(t('privacy.devices.done')), toast.error);
  }

  if (devices.length === 0) return <Footnote text={t('privacy.devices.none')} />;
  return (
    <Section title={t('privacy.devices.others')} count={devices.length}>
      <RowGroup>
        {devices.map((device) => (
          <DeviceRow
            key={device.id}
            device={device}
            onSignOut={(name) =>
              signOut(t('privacy.devices.askOne', { name }), () =>
                one.mutateAsync({ params: { deviceId: device.id } }),
              )
            }
          />
        ))}
      </RowGroup>
      <Footnote text={t('privacy.devices.advice')} />
      {devices.length > 1 && (
        <Button
          variant="dangerText"
          label={t('privacy.devices.signOutAll')}
          busy={all.isPending}
          onPress={() => signOut(t('privacy.devices.askAll'), () => all.mutateAsync({}))}
        />
      )}
    </Section>
  );
}

function DeviceRow(props: {
  device: SignedInDevice;
  onSignOut?: (name: string) => void;
}): ReactNode {
  const { device, onSignOut } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const name = device.name || t('privacy.devices.unnamed');
  const lines = [
    !device.isCurrent &&
      t('privacy.devices.lastActive', { when: format.instant(device.lastActiveAt, today) }),
    device.isExpired
      ? t('privacy.devices.expired')
      : t('privacy.devices.signedIn', { day: format.day(device.signedInAt) }),
  ];
  return (
    <Row
      icon={Smartphone}
      tone={device.isExpired ? 'neutral' : 'brand'}
      title={name}
      detail={lines.filter(Boolean).join('\n')}
      trailing={onSignOut ? <Icon icon={LogOut} color="muted" /> : null}
      onPress={onSignOut && (() => onSignOut(name))}
    />
  );
}

import type { Device } from '@glomera/mobile/src/platform/ports';
import { Sheet } from '@glomera/mobile/src/ui/overlay/sheet';
import { SwitchRow } from '@glomera/mobile/src/ui/switch-row';
import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import type { NotificationCentre } from '../stand-ins/notifications';

const isOpen = createStore(() => false);

/** The same device, with settings to open. Leaving them counts as coming back to the app. */
export function withPhoneSettings(device: Device): Device {
  return {
    ...device,
    openSettings: async () => isOpen.setState(true),
    onForegroundChange(listener) {
      const stops = [
        device.onForegroundChange(listener),
        isOpen.subscribe((open) => !open && listener(true)),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

export function PhoneSettings({ centre }: { centre: NotificationCentre }): ReactNode {
  const permission = useStore(centre.state, (state) => state.permission);
  return (
    <Sheet visible={useStore(isOpen)} title="Phone settings" onClose={() => isOpen.setState(false)}>
      <SwitchRow
        title="Allow notifications"
        value={permission === 'granted'}
        onChange={(allow) => centre.state.setState({ permission: allow ? 'granted' : 'denied' })}
      />
    </Sheet>
  );
}

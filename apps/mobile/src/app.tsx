import '../global.css';
import { focusManager, notifyManager, onlineManager } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { OverlaySlot } from './features/shell/root-layout';
import type { Ports } from './platform/ports';
import { ServicesContext } from './session/app-context';
import { useServices } from './session/use-services';
import { useAppFonts } from './ui/theme/use-app-fonts';

const routes = require.context('../app');

void preventAutoHideAsync();
// By default a timer tells the screens, and a tap on Take would then miss its frame.
notifyManager.setScheduler(queueMicrotask);

interface Props {
  ports: Ports;
  /** Drawn over every screen, with the app's theme and language. */
  children?: ReactNode;
}

export function App({ ports, children }: Props): ReactNode {
  const services = useServices(ports);
  const hasFonts = useAppFonts();

  useEffect(() => {
    onlineManager.setEventListener(ports.device.onNetworkChange);
    focusManager.setEventListener(ports.device.onForegroundChange);
  }, [ports]);

  if (!services || !hasFonts) return null;
  return (
    <ServicesContext value={services}>
      <OverlaySlot value={children}>
        <ExpoRoot context={routes} />
      </OverlaySlot>
    </ServicesContext>
  );
}

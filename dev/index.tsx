import '@expo/metro-runtime';
import { App } from '@glomera/mobile/src/app';
import { createExpoPorts } from '@glomera/mobile/src/platform/expo/expo-ports';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { backendAddress } from './backend-address';
import { CaughtCodeBanner, showingCaughtCodes } from './overlay/caught-code';
import { OnlyTab } from './overlay/only-tab';
import { browserNotificationCentre, PhoneNotifications } from './overlay/phone-notifications';
import { PhoneSettings, withPhoneSettings } from './overlay/phone-settings';
import { browserStandIns } from './stand-ins/browser';
import { LocalPushGateway } from './stand-ins/local-push-gateway';

const isBrowser = Platform.OS === 'web';
const real = createExpoPorts(backendAddress());
const push = new LocalPushGateway();
const centre = isBrowser ? browserNotificationCentre(real.clock) : null;

const ports = {
  ...real,
  ...(isBrowser && browserStandIns(real)),
  server: push.overhear(showingCaughtCodes(real.server)),
  push,
  ...(centre && { notifications: centre.port, device: withPhoneSettings(real.device) }),
};

const app = (
  <App ports={ports}>
    <CaughtCodeBanner />
    {centre && <PhoneNotifications centre={centre} />}
    {centre && <PhoneSettings centre={centre} />}
  </App>
);

registerRootComponent(() => (isBrowser ? <OnlyTab>{app}</OnlyTab> : app));

import { registerRootComponent } from 'expo';
import { App } from './src/app';
import { createExpoPorts } from './src/platform/expo/expo-ports';
import { requireHttps } from './src/platform/server-address';

const ports = createExpoPorts(requireHttps(process.env.EXPO_PUBLIC_SERVER_URL));

registerRootComponent(() => <App ports={ports} />);

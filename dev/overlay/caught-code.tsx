import type { Server } from '@glomera/mobile/src/platform/ports';
import { IconButton } from '@glomera/mobile/src/ui/icon-button';
import { Text } from '@glomera/mobile/src/ui/text';
import { authRoutes } from '@glomera/shared';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

interface CaughtMail {
  subject: string;
  code: string | null;
}

const MAILING_PATHS = [authRoutes.signUp.path, authRoutes.requestCode.path];

const lastMail = createStore<CaughtMail | null>(() => null);

/** The same server, but each email that the app asks for is fetched from the mail catcher. */
export function showingCaughtCodes(server: Server): Server {
  return {
    ...server,
    async fetch(url, init) {
      const response = await server.fetch(url, init);
      const path = url.slice(server.url.length);
      if (response.ok && MAILING_PATHS.includes(path)) {
        const { email } = JSON.parse(String(init.body)) as { email: string };
        const inbox = await fetch(`${server.url}/dev/mail?to=${encodeURIComponent(email)}`);
        const [newest] = (await inbox.json()) as CaughtMail[];
        lastMail.setState(newest ?? null, true);
      } else if (response.ok && path === authRoutes.verifyCode.path) {
        lastMail.setState(null, true);
      }
      return response;
    },
  };
}

export function CaughtCodeBanner(): ReactNode {
  const mail = useStore(lastMail);
  const { bottom } = useSafeAreaInsets();
  if (!mail) return null;
  return (
    <View className="flex-row items-center bg-divider pl-4" style={{ paddingBottom: bottom }}>
      <Text variant="detail" color="ink" className="flex-1">
        Mail catcher:{' '}
        <Text testID="caught-code" selectable variant="strong">
          {mail.code ?? mail.subject}
        </Text>
      </Text>
      <IconButton
        icon={X}
        label="Hide the caught mail"
        onPress={() => lastMail.setState(null, true)}
      />
    </View>
  );
}

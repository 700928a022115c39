import type { NotificationPermission } from '@glomera/mobile/src/platform/notifications-port';
import { BrandMark } from '@glomera/mobile/src/ui/brand-mark';
import { Button } from '@glomera/mobile/src/ui/button';
import { Card } from '@glomera/mobile/src/ui/card';
import { IconButton } from '@glomera/mobile/src/ui/icon-button';
import { Dialog } from '@glomera/mobile/src/ui/overlay/dialog';
import { Layer, LayersWait } from '@glomera/mobile/src/ui/overlay/layer';
import { Press } from '@glomera/mobile/src/ui/press';
import { Text } from '@glomera/mobile/src/ui/text';
import type { Clock } from '@glomera/shared';
import X from 'lucide-react-native/icons/x';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createNotificationCentre, type NotificationCentre } from '../stand-ins/notifications';

const PERMISSION_KEY = 'notification-permission';
const CHECK_EVERY_MS = 250;

export function browserNotificationCentre(clock: Clock): NotificationCentre {
  const saved = localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null;
  const centre = createNotificationCentre(clock, saved ?? 'askable');
  centre.state.subscribe(({ permission }) => localStorage.setItem(PERMISSION_KEY, permission));
  setInterval(centre.deliver, CHECK_EVERY_MS);
  return centre;
}

/** Draws what a phone's system would: the permission prompt and the newest notification. */
export function PhoneNotifications({ centre }: { centre: NotificationCentre }): ReactNode {
  const { shown, labels, answerPrompt } = useStore(centre.state);
  const newest = shown.at(-1);
  const isLocked = use(LayersWait);
  const dismiss = (): void => centre.state.setState({ shown: [] });

  if (answerPrompt) {
    return (
      <Dialog title="Allow Glomera to send notifications?" onClose={() => answerPrompt(false)}>
        <Button label="Allow" onPress={() => answerPrompt(true)} />
        <Button variant="secondary" label="Don’t allow" onPress={() => answerPrompt(false)} />
      </Dialog>
    );
  }
  if (!newest) return null;
  const banner = (
    <View className="absolute inset-x-2 top-2">
      <Card raised role="alert" testID="notification" className="gap-2.5 border border-divider">
        <View className="flex-row items-center gap-3">
          <BrandMark size={36} color="brand" />
          <Press className="flex-1" onPress={() => centre.respond(newest, 'open')}>
            <Text variant="strong">{newest.title}</Text>
            <Text variant="detail">{newest.body}</Text>
          </Press>
          <IconButton icon={X} label="Dismiss notifications" onPress={dismiss} />
        </View>
        {labels && newest.doseIds.length > 0 && (
          <View className="flex-row flex-wrap gap-2.5">
            {(['skip', 'take'] as const).map((action) => (
              <Button
                key={action}
                variant={action === 'take' ? 'primary' : 'secondary'}
                label={labels[action]}
                onPress={() => centre.respond(newest, action)}
                className="grow"
              />
            ))}
          </View>
        )}
      </Card>
    </View>
  );
  if (!isLocked) return banner;
  return (
    <LayersWait value={false}>
      <Layer label="Notifications" onClose={dismiss}>
        {banner}
      </Layer>
    </LayersWait>
  );
}

import type { Peer } from '@glomera/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../ui/avatar';
import { Text } from '../../ui/text';
import { useLargeText } from '../../ui/use-cramped';

/** Anyone can type any name, so the confirmed address always stands beside it. */
export function PeerRow({ peer }: { peer: Peer }): ReactNode {
  const isLargeText = useLargeText();
  return (
    <View className="flex-row items-center gap-3">
      {!isLargeText && <Avatar name={peer.displayName} />}
      <View className="flex-1">
        <Text variant="strong">{peer.displayName}</Text>
        <Text variant="detail">{peer.email}</Text>
      </View>
    </View>
  );
}

import { palettes } from '@glomera/shared';
import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '../../ui/icon-button';
import { useZoom } from './use-zoom';

const FILL = { flex: 1 };
/** In either theme: beside a pale page the greys of a scan are hard to tell apart. */
const DARK_SURROUND = { backgroundColor: palettes.dark.page };

interface Props {
  uri: string;
  label: string;
  onTurn: (pages: number) => void;
}

export function ZoomablePhoto({ uri, label, onTurn }: Props): ReactNode {
  const { t } = useTranslation();
  const { gesture, style, onLayout, zoomBy } = useZoom(onTurn);
  return (
    <View className="flex-1" style={DARK_SURROUND}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1 overflow-hidden" onLayout={onLayout}>
          <Animated.View style={[FILL, style]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              contentFit="contain"
              cachePolicy="none"
              // Small print needs every pixel once it is zoomed.
              allowDownscaling={false}
              draggable={false}
              style={FILL}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-4 flex-row self-center rounded-full border border-divider bg-card">
        <IconButton icon={ZoomOut} label={t('files.zoomOut')} onPress={() => zoomBy(1 / 2)} />
        <IconButton icon={ZoomIn} label={t('files.zoomIn')} onPress={() => zoomBy(2)} />
      </View>
    </View>
  );
}

import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Icon } from '../../ui/icon';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import type { FileStatus } from './use-file';

const ICONS = { queued: Clock, done: Check, failed: CloudOff };
const STRIP = 'flex-row items-center gap-1.5 bg-page px-2 py-1';

/** How far a file of this device has got, along the foot of its thumbnail. */
export function FileStateLabel({ state, percent = 0 }: FileStatus): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (state === 'uploading') {
    return (
      <View className={STRIP}>
        <View className="flex-1">
          <ProgressBar value={percent / 100} />
        </View>
        <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
          {format.percent(percent)}
        </Text>
      </View>
    );
  }
  if (state !== 'queued' && state !== 'done' && state !== 'failed') return null;
  return (
    <View className={STRIP}>
      <Icon icon={ICONS[state]} size={14} color={state === 'done' ? 'brand' : 'ink'} />
      <Text
        variant="captionStrong"
        color={state === 'done' ? 'brand' : 'ink'}
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {t(`files.state.${state}`)}
      </Text>
    </View>
  );
}

import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Press } from '../../ui/press';
import { FileThumbnail } from './file-thumbnail';

interface Props {
  ids: readonly string[];
  /** Gives each file a button that removes it. */
  onRemove?: (id: string) => void;
}

export function FileGrid({ ids, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-m-1 flex-row flex-wrap">
      {ids.map((id, index) => (
        <View key={id} className="w-1/2 p-1">
          <FileThumbnail id={id} among={ids} size="100%" />
          {onRemove && (
            <Press
              aria-label={t('files.remove', { number: index + 1 })}
              onPress={() => onRemove(id)}
              className="absolute right-0 top-0 h-12 w-12 items-center justify-center"
            >
              <View className="rounded-full border border-outline bg-card p-1.5">
                <Icon icon={X} size={16} />
              </View>
            </Press>
          )}
        </View>
      ))}
    </View>
  );
}

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View className="-mr-1.5 pl-3.5">
          <Icon icon={Search} color="muted" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton icon={X} label={t('common.clear')} onPress={() => onChange('')} />
        )
      }
    />
  );
}

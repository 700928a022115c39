import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LANGUAGES } from '../../i18n/locale';
import { usePreferences } from '../../session/app-context';
import { BrandMark } from '../../ui/brand-mark';
import { Button } from '../../ui/button';
import { Row, RowGroup } from '../../ui/row';
import { HeaderGround } from '../../ui/screen/header';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { PrivacyLink } from '../privacy/privacy-link';

const GROW = { flexGrow: 1 };

const BENEFITS = [
  { name: 'doses', icon: BellRing },
  { name: 'results', icon: ChartLine },
  { name: 'doctor', icon: MessageCircle },
] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [preferences, setPreferences] = usePreferences();
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: bottom }}>
      <ScrollView bounces={false} contentContainerStyle={GROW}>
        <HeaderGround style={GROW}>
          <View className="grow items-center justify-center gap-2 px-6 py-8">
            <BrandMark color="onHeader" />
            <Text role="heading" variant="display" color="onHeader">
              {t('common.appName')}
            </Text>
            <Text color="onHeaderMuted" className="text-center">
              {t('account.welcome.tagline')}
            </Text>
          </View>
        </HeaderGround>
        <View className="gap-2.5 px-4 pb-1 pt-4">
          <Segmented
            label={t('account.welcome.language')}
            options={LANGUAGES}
            value={preferences.locale}
            onChange={(locale) => setPreferences({ locale })}
          />
          <RowGroup>
            {BENEFITS.map(({ name, icon }) => (
              <Row
                key={name}
                icon={icon}
                title={t(`account.welcome.${name}.title`)}
                detail={t(`account.welcome.${name}.detail`)}
              />
            ))}
          </RowGroup>
          <PrivacyLink className="-my-2" />
        </View>
      </ScrollView>
      <View className="gap-2.5 px-4 pb-4 pt-2.5">
        <Button label={t('account.createAccount')} onPress={() => router.push('/sign-up')} />
        <Button
          variant="secondary"
          label={t('account.signIn')}
          onPress={() => router.push('/sign-in')}
        />
      </View>
    </View>
  );
}

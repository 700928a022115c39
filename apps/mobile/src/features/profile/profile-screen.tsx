import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../session/app-context';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useLargeText } from '../../ui/use-cramped';
import { useSignOut } from '../account/use-sign-out';
import { MyDoctorRow } from '../links/my-doctor-row';
import { DeleteAccountButton, MyRecordSection, SecuritySection } from '../privacy/privacy-rows';
import { RemindersRow } from '../reminders/reminders-screen';
import { HealthRows, PersonalRows, SettingRows } from './profile-rows';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const isPatient = useUser().role === 'patient';
  const signOut = useSignOut();
  return (
    <Screen title={t('account.tabs.profile')}>
      <IdentityCard />
      <Section title={t('profile.sections.personal')}>
        <RowGroup>
          <PersonalRows />
        </RowGroup>
      </Section>
      {isPatient && (
        <Section title={t('profile.sections.care')}>
          <RowGroup>
            <MyDoctorRow />
            <HealthRows />
          </RowGroup>
        </Section>
      )}
      {isPatient && <MyRecordSection />}
      <Section title={t('profile.sections.settings')}>
        <RowGroup>
          {isPatient && <RemindersRow />}
          <SettingRows />
        </RowGroup>
      </Section>
      <SecuritySection />
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('account.signOut.action')}
        onPress={signOut}
        className="mt-2"
      />
      <DeleteAccountButton />
    </Screen>
  );
}

function IdentityCard(): ReactNode {
  const { t } = useTranslation();
  const { displayName, email, role } = useUser();
  const isLarge = useLargeText();
  return (
    <Card raised className="flex-row items-center gap-3.5">
      {!isLarge && <Avatar name={displayName} size={60} />}
      <View className="flex-1">
        <Text variant="title">{displayName}</Text>
        <Text variant="detail">{email}</Text>
        <Badge tone="brand" label={t(`account.roles.${role}`)} className="mt-1.5" />
      </View>
    </Card>
  );
}

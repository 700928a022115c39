import { organSchema, type ProfilePatch } from '@glomera/shared';
import Cake from 'lucide-react-native/icons/cake';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import UserIcon from 'lucide-react-native/icons/user';
import VenusAndMars from 'lucide-react-native/icons/venus-and-mars';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../i18n/locale';
import { useAccount, usePreferences, useUser } from '../../session/app-context';
import { useToast } from '../../ui/overlay/toast';
import { SwitchRow } from '../../ui/switch-row';
import { useSexChoices, useUnitChoices } from '../egfr/use-choices';
import { ChoiceRow } from './choice-row';
import { TypedRow } from './typed-row';

const THEMES = ['system', 'light', 'dark'] as const;

function useUpdate(): (patch: ProfilePatch) => Promise<void> {
  const { profile } = useAccount();
  const toast = useToast();
  return (patch) => profile.update(patch).catch(toast.error);
}

export function PersonalRows(): ReactNode {
  const { role } = useUser();
  return (
    <>
      <TypedRow name="displayName" icon={UserIcon} />
      <BirthAndSexRows />
      {role === 'doctor' && <TypedRow name="clinicPhone" icon={Phone} />}
    </>
  );
}

export function BirthAndSexRows(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const update = useUpdate();
  return (
    <>
      <TypedRow name="birthDate" icon={Cake} />
      <ChoiceRow
        icon={VenusAndMars}
        label={t('profile.sex')}
        options={useSexChoices()}
        value={user.sex}
        onChange={(sex) => update({ sex })}
      />
    </>
  );
}

export function HealthRows(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const update = useUpdate();
  return (
    <>
      <ChoiceRow
        icon={HeartHandshake}
        label={t('profile.organ')}
        options={[null, ...organSchema.options].map((value) => ({
          value,
          label: t(`profile.organs.${value ?? 'none'}`),
        }))}
        value={user.organ}
        onChange={(organ) => update({ organ })}
      />
      {(user.organ ?? user.transplantDate) !== null && (
        <TypedRow name="transplantDate" icon={CalendarHeart} />
      )}
      <TypedRow name="allergies" icon={ShieldAlert} />
    </>
  );
}

export function SettingRows(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const update = useUpdate();
  const [preferences, setPreferences] = usePreferences();
  return (
    <>
      <ChoiceRow
        icon={Ruler}
        label={t('profile.unit')}
        hint={t('profile.unitHint')}
        options={useUnitChoices()}
        value={user.creatinineUnit}
        onChange={(creatinineUnit) => update({ creatinineUnit })}
      />
      <ChoiceRow
        icon={Languages}
        label={t('profile.language')}
        options={LANGUAGES}
        value={user.locale}
        onChange={(locale) => update({ locale })}
      />
      <ChoiceRow
        icon={SunMoon}
        label={t('profile.theme')}
        options={THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => setPreferences({ theme })}
      />
      <SwitchRow
        icon={Mail}
        title={t('profile.emailAlerts.title')}
        detail={t(`profile.emailAlerts.${user.role}`)}
        value={user.emailAlerts}
        onChange={(emailAlerts) => update({ emailAlerts })}
      />
    </>
  );
}

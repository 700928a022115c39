import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen/screen';
import { Section } from '../../ui/section';
import { TopicCard } from './topic-card';

const TOPICS = [
  { name: 'kept', icon: ClipboardList },
  { name: 'seen', icon: Eye },
  { name: 'protected', icon: LockKeyhole },
  { name: 'notices', icon: Mail },
  { name: 'copy', icon: Download },
  { name: 'deleted', icon: Trash },
] as const;

/** Needs no account, so that it can be read before sign-up. */
export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.page.title')} back>
      <TopicCard
        raised
        icon={ShieldCheck}
        title={t('privacy.page.short.title')}
        text={t('privacy.page.short.text')}
      />
      <TopicCard
        icon={Stethoscope}
        title={t('privacy.page.disclaimer')}
        text={t('account.disclaimer.text')}
      />
      <Section title={t('privacy.page.details')}>
        {TOPICS.map(({ name, icon }) => (
          <TopicCard
            key={name}
            icon={icon}
            title={t(`privacy.page.${name}.title`)}
            text={t(`privacy.page.${name}.text`)}
          />
        ))}
      </Section>
    </Screen>
  );
}

import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Row, RowGroup } from '../../ui/row';
import { Section } from '../../ui/section';
import { useLockState } from './lock/use-lock-state';

const open = (page: string) => () => router.push(`/profile/${page}`);

/** A patient's section of Profile. */
export function MyRecordSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('privacy.myRecord')}>
      <RowGroup>
        <Row icon={FileText} title={t('reports.report.title')} onPress={open('report')} />
        <Row icon={Download} title={t('reports.export.title')} onPress={open('export')} />
        <Row icon={Eye} title={t('privacy.views.title')} onPress={open('record-views')} />
      </RowGroup>
    </Section>
  );
}

export function SecuritySection(): ReactNode {
  const { t } = useTranslation();
  const delay = useLockState('delay');
  return (
    <Section title={t('privacy.security')}>
      <RowGroup>
        <Row
          icon={LockKeyhole}
          title={t('privacy.lock.title')}
          value={t(delay === null ? 'privacy.lock.off' : 'privacy.lock.on')}
          onPress={open('lock')}
        />
        <Row icon={Smartphone} title={t('privacy.devices.title')} onPress={open('devices')} />
        <Row icon={KeyRound} title={t('privacy.password.title')} onPress={open('password')} />
        <Row icon={ShieldCheck} title={t('privacy.page.title')} onPress={open('privacy')} />
      </RowGroup>
    </Section>
  );
}

export function DeleteAccountButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="dangerText"
      label={t('privacy.deletion.title')}
      onPress={open('delete-account')}
    />
  );
}

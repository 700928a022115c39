import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/app-context';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen/screen';

export function StorageFailureScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon={HardDrive}
        title={t('account.storage.title')}
        message={t('account.storage.message')}
        action={{ label: t('common.retry'), onPress: () => session.start() }}
      />
    </Screen>
  );
}

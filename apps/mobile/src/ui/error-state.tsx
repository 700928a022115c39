import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../i18n/error-text';
import { EmptyState } from './empty-state';

export function ErrorState(props: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudAlert}
      title={t('common.loadFailed')}
      message={errorText(t, props.error)}
      action={{ label: t('common.retry'), onPress: props.onRetry }}
    />
  );
}

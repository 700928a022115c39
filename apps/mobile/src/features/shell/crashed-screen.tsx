import { useNavigation, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../ui/error-state';
import { Screen } from '../../ui/screen/screen';

/** Stands in for a screen that threw, so that the app stays open and doses can still be taken. */
export function CrashedScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const depth = useNavigation().getState()?.index ?? 0;
  return (
    <Screen title={t('common.appName')} back={depth > 0}>
      <ErrorState error={error} onRetry={retry} />
    </Screen>
  );
}

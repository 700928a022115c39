import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';

/** For screens before sign-in. */
export function PrivacyLink(props: { alignStart?: boolean; className?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      {...props}
      variant="text"
      label={t('privacy.page.link')}
      onPress={() => router.push('/privacy')}
    />
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal, UnreachableError } from '../../api/http-client';
import { errorText } from '../../i18n/error-text';
import { haptics } from '../../ui/haptics';
import { Notice } from '../../ui/notice';

type Request = () => Promise<unknown>;

/** Keeps a request's failure on screen, with Retry when trying again could help. */
export function useAttempt(): { attempt: (request: Request) => Promise<void>; failure: ReactNode } {
  const { t } = useTranslation();
  const [failed, setFailed] = useState<{ error: unknown; request: Request } | null>(null);

  async function attempt(request: Request): Promise<void> {
    setFailed(null);
    try {
      await request();
    } catch (error) {
      haptics.warn();
      setFailed({ error, request });
    }
  }

  if (!failed) return { attempt, failure: null };
  const { error, request } = failed;
  const mayPass =
    error instanceof UnreachableError ||
    isRefusal(error, 'unavailable', 'internal', 'mail_unavailable');
  const retry = { label: t('common.retry'), onPress: () => attempt(request) };
  return {
    attempt,
    failure: (
      <Notice
        tone="urgent"
        icon={CircleAlert}
        message={errorText(t, error)}
        action={mayPass ? retry : undefined}
      />
    ),
  };
}

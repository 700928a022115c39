import { SECOND_MS } from '@glomera/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormat } from '../../i18n/use-format';
import { useSession, useUser } from '../../session/app-context';
import { useSetting, useUnsentCount } from '../../session/use-local-query';
import { pullState } from '../../storage/sync/pull';
import { overruledEdits } from '../../storage/sync/push';
import { Strip } from '../../ui/screen/strip';
import { SyncSheet } from './sync-sheet';
import { useLasting } from './use-lasting';

/** An ordinary save is sent well within this, and should not move the screen under a finger. */
const USUAL_SEND_MS = 4 * SECOND_MS;
/** A new account has no history, and should see no progress flash by. */
const USUAL_EMPTY_LOAD_MS = 400;

/** The most pressing thing about this device's link to the server, or nothing. */
export function SyncStrip(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <StatusLine onPress={() => setIsOpen(true)} />
      {isOpen && <SyncSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function StatusLine({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isReachable = useStore(useSession().http.reachable);
  const { total = 0, refused = 0 } = useUnsentCount().data ?? {};
  const overruled = useSetting(overruledEdits).data?.length ?? 0;
  const pull = useSetting(pullState).data;
  const isSlow = useLasting(total > 0, USUAL_SEND_MS);
  const hasRecords = useUser().role === 'patient';
  const isLoading = useLasting(hasRecords && pull?.phase !== 'current', USUAL_EMPTY_LOAD_MS);
  const unsent = t('sync.unsent', { count: total });

  if (refused > 0)
    return (
      <Strip icon={CircleAlert} text={t('sync.refused', { count: refused })} onPress={onPress} />
    );
  if (overruled > 0)
    return (
      <Strip
        icon={CircleAlert}
        text={t('sync.overruled', { count: overruled })}
        onPress={onPress}
      />
    );
  if (!isReachable) {
    return (
      <Strip
        icon={CloudOff}
        text={t('sync.offline', { detail: total > 0 ? unsent : t('sync.showingSaved') })}
        onPress={onPress}
      />
    );
  }
  if (isSlow) return <Strip icon={CloudUpload} text={unsent} onPress={onPress} />;
  if (!pull || !isLoading) return null;
  const percent = pull.phase === 'history' ? Math.floor((100 * pull.cursor) / (pull.head || 1)) : 0;
  return (
    <Strip
      icon={CloudDownload}
      text={t('sync.loadingHistory', { percent: format.percent(percent) })}
    />
  );
}

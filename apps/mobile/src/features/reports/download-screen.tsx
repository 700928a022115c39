import type { Route, RouteInput } from '@glomera/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreachableError } from '../../api/http-client';
import { useAccount, useUser } from '../../session/app-context';
import { useUnsentCount } from '../../session/use-local-query';
import { countUnsent } from '../../storage/unsent-count';
import { Button } from '../../ui/button';
import { useToday } from '../../ui/clock';
import { Footnote } from '../../ui/notice';
import { Screen } from '../../ui/screen/screen';
import { useAttempt } from '../account/use-attempt';

const EXTENSIONS = { report: 'pdf', export: 'zip' };

interface Props<R extends Route> {
  file: keyof typeof EXTENSIONS;
  route: R;
  input: RouteInput<R>;
  /** What the file holds, and the choices that go into `input`. */
  children: ReactNode;
}

/** Has the server make a file of the record, and offers it to be saved or shared. */
export function DownloadScreen<R extends Route>(props: Props<R>): ReactNode {
  const { file, route, input, children } = props;
  const { t } = useTranslation();
  const { files, sync, vault } = useAccount();
  const { role } = useUser();
  const today = useToday();
  const count = useUnsentCount().data?.total ?? 0;
  const { attempt, failure } = useAttempt();
  const [busy, setBusy] = useState(false);

  async function download(): Promise<void> {
    const extension = EXTENSIONS[file];
    setBusy(true);
    // A file without what was entered a moment ago would pass for a complete one.
    const { total } = await countUnsent(vault);
    if (total > 0 && !(await sync.run())) throw new UnreachableError();
    await files.shareDownload(route, input, {
      name: `glomera-${file}-${today}.${extension}`,
      mime: `application/${extension}`,
    });
  }

  return (
    <Screen
      title={t(`reports.${file}.title`)}
      back
      footer={
        <>
          {failure}
          <Button
            icon={Download}
            label={t(`reports.${file}.action`)}
            busy={busy}
            onPress={() => attempt(() => download().finally(() => setBusy(false)))}
          />
        </>
      }
    >
      {role === 'patient' && count > 0 && <Footnote icon={CloudOff} text={t('reports.unsent')} />}
      {children}
      <Footnote text={t('reports.unprotected')} />
    </Screen>
  );
}

import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../session/app-context';
import { useSetting } from '../../session/use-local-query';
import { closedThread } from '../../storage/chat/chat-settings';
import { Loadable } from '../../ui/loadable';
import { Notice } from '../../ui/notice';
import { Row, RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen/screen';
import { useInstructions } from '../instructions/use-instructions';
import { LinkToDoctor } from '../links/link-to-doctor';
import { useDoctorLink } from '../links/use-doctor-link';
import { ThreadListScreen } from './thread-list-screen';
import { ThreadScreen } from './thread-screen';
import { useThreads } from './use-threads';

export function ChatTab(): ReactNode {
  return useUser().role === 'doctor' ? <ThreadListScreen /> : <PatientChat />;
}

function PatientChat(): ReactNode {
  const { t } = useTranslation();
  const threads = useThreads();
  const thread = threads.data?.[0];
  if (thread) return <ThreadScreen key={thread.id} thread={thread} />;
  return (
    <Screen title={t('chat.title')}>
      <ClosedThreadNotice />
      <Loadable query={threads} skeleton={[280]}>
        {() => <LinkToDoctor />}
      </Loadable>
      <KeptInstructions />
    </Screen>
  );
}

/** The patient must not go on believing that a doctor is reading. */
function ClosedThreadNotice(): ReactNode {
  const { t } = useTranslation();
  const closed = useSetting(closedThread).data;
  const link = useDoctorLink().data;
  if (!closed || link !== null) return null;
  const { peerName: name, unsent: count } = closed;
  return (
    <Notice
      tone={count > 0 ? 'watch' : 'neutral'}
      icon={Unlink}
      title={t('chat.ended.title', { name })}
      message={count > 0 ? t('chat.ended.unsent', { count }) : t('chat.ended.message')}
    />
  );
}

function KeptInstructions(): ReactNode {
  const { t } = useTranslation();
  const count = useInstructions().data?.length ?? 0;
  if (count === 0) return null;
  return (
    <RowGroup>
      <Row
        icon={ClipboardList}
        title={t('instructions.title')}
        value={String(count)}
        onPress={() => router.push('/chat/instructions')}
      />
    </RowGroup>
  );
}

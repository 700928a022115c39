import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useUser } from '../../session/app-context';
import type { HeldThread } from '../../storage/chat/chat-tables';
import type { InstructionMessage } from '../../storage/chat/instructions';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Loadable } from '../../ui/loadable';
import { List } from '../../ui/screen/list';
import { Screen } from '../../ui/screen/screen';
import { Section } from '../../ui/section';
import { RoutedThread } from '../chat/routed-thread';
import { useThreadPath } from '../chat/use-thread-path';
import { useIsReachable } from '../chat/use-threads';
import { InstructionCard } from './instruction-card';
import { InstructionMenu } from './instruction-menu';
import { useInstructions } from './use-instructions';

const GROUPS = ['open', 'acknowledged', 'withdrawn'] as const;

type Item = InstructionMessage | { id: (typeof GROUPS)[number]; count: number };

function grouped(messages: InstructionMessage[]): Item[] {
  return GROUPS.flatMap((id): Item[] => {
    const members = messages.filter(
      ({ instruction }) => (instruction.withdrawnAt ? 'withdrawn' : instruction.status) === id,
    );
    return members.length > 0 ? [{ id, count: members.length }, ...members] : [];
  });
}

/** The patient's own, from every doctor they have had. */
export function InstructionsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('instructions.title')} back scroll={false}>
      <Loadable query={useInstructions()}>
        {(messages) => <Instructions messages={messages} />}
      </Loadable>
    </Screen>
  );
}

export function ThreadInstructionsRoute(): ReactNode {
  return useUser().role === 'doctor' ? (
    <RoutedThread screen={ThreadInstructions} />
  ) : (
    <InstructionsScreen />
  );
}

function ThreadInstructions({
  thread: { id, patientId, peerName },
}: {
  thread: HeldThread;
}): ReactNode {
  const { t } = useTranslation();
  const { fetcher } = useAccount().chat;
  const path = useThreadPath(id);
  const { data, error, refetch } = useInstructions(id);
  const [isFetched, setIsFetched] = useState<boolean>();
  const isReachable = useIsReachable();

  useEffect(() => {
    void fetcher.instructions(patientId).then(setIsFetched);
  }, [fetcher, patientId, isReachable]);

  // Having none on this device says nothing until the server has been asked.
  const query = {
    data: data?.length || isFetched ? data : undefined,
    isPaused: isFetched === false,
    error,
    refetch,
  };
  return (
    <Screen
      title={t('instructions.title')}
      subtitle={peerName}
      back
      scroll={false}
      footer={
        <Button
          icon={Plus}
          label={t('instructions.new')}
          onPress={() => router.push(`${path}/new-instruction`)}
        />
      }
    >
      <Loadable query={query}>{(messages) => <Instructions messages={messages} />}</Loadable>
    </Screen>
  );
}

function Instructions({ messages }: { messages: InstructionMessage[] }): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const [chosen, setChosen] = useState<InstructionMessage | null>(null);
  return (
    <>
      <List
        data={grouped(messages)}
        keyExtractor={({ id }) => id}
        getItemType={(item) => ('count' in item ? 'group' : 'card')}
        renderItem={(item) =>
          'count' in item ? (
            <Section title={t(`instructions.groups.${item.id}`)} count={item.count} />
          ) : (
            <InstructionCard message={item} dated onMenu={setChosen} />
          )
        }
        empty={
          <EmptyState
            icon={ClipboardList}
            title={t('instructions.emptyTitle')}
            message={t(`instructions.empty.${role}`)}
          />
        }
      />
      {chosen && <InstructionMenu message={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

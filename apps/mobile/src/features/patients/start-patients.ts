import { MINUTE_MS } from '@glomera/shared';
import { isRefusal } from '../../api/http-client';
import { SERVER_QUERIES } from '../../api/query-keys';
import { RetryingTask } from '../../domain/retrying-task';
import type { Ports } from '../../platform/ports';
import type { CoreAccount } from '../../session/core-account';
import type { Chat } from '../../storage/chat/chat';
import { THREADS_TOPIC } from '../../storage/chat/chat-tables';
import { OfflineLimit } from '../../storage/patients/offline-limit';
import { PatientCache, patientIn } from '../../storage/patients/patient-cache';

/** Between refreshes, so that a large practice's morning does not keep the radio on. */
const REST_MS = 500;

type Parts = CoreAccount & { chat: Chat };

/** Keeps what a doctor's device holds about patients current, and holds it no longer than allowed. */
export async function startPatients(account: Parts, ports: Ports): Promise<void> {
  const cache = new PatientCache(account.queryClient);
  followChanges(account, cache);
  if (account.profile.user.getState().role !== 'doctor') return;
  await dropWhenLongOffline(account, ports, cache);
  await dropWhenUnlinked(account, ports, cache);
}

/** A change is fetched at once. Those that arrive meanwhile share the next refresh. */
function followChanges(account: Parts, cache: PatientCache): void {
  const { socket, profile } = account;
  let changed: string[] = [];
  const refresh = new RetryingTask(async () => {
    await cache.refresh(changed.splice(0));
    await new Promise((resolve) => setTimeout(resolve, REST_MS));
  });
  const note = ({ patientId }: { patientId: string }): void => {
    changed.push(patientId);
    void refresh.run();
  };
  account.onClose(() => refresh.stop(), socket.on('targets.changed', note));
  if (profile.user.getState().role !== 'doctor') return;
  account.onClose(
    socket.on('records.changed', note),
    socket.on('worklist.changed', note),
    socket.on('profile.changed', ({ userId }) => note({ patientId: userId })),
    socket.on('link.changed', (link) => {
      if (link.status === 'active') note(link);
      else changed = changed.filter((patientId) => patientId !== link.patientId);
    }),
  );
}

async function dropWhenUnlinked(account: Parts, ports: Ports, cache: PatientCache): Promise<void> {
  const { socket, vault, chat, queryClient } = account;
  const drop = (patientId: string): void => {
    cache.drop(patientId);
    ports.files.outlet.removeCopies();
  };

  // Each active link has a thread, so the threads tell of a link that ended while offline.
  let known = cache.patientIds();
  const followThreads = new RetryingTask(async () => {
    const threads = await chat.history.threads();
    if (!threads) return;
    const linked = new Set(threads.map(({ patientId }) => patientId));
    for (const patientId of known) if (!linked.has(patientId)) drop(patientId);
    known = linked;
  });

  function onFailure(error: unknown, input: unknown): void {
    if (!isRefusal(error, 'not_linked')) return;
    const patientId = patientIn(input);
    if (patientId) drop(patientId);
    void chat.fetcher.threads();
  }

  account.onClose(
    () => followThreads.stop(),
    socket.on('link.changed', (link) => link.status === 'ended' && drop(link.patientId)),
    vault.onChange((topics) => topics.has(THREADS_TOPIC) && void followThreads.run()),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'error')
        onFailure(event.action.error, event.query.queryKey[2]);
    }),
    queryClient.getMutationCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'error')
        onFailure(event.action.error, event.mutation.state.variables);
    }),
  );
  await followThreads.run();
}

async function dropWhenLongOffline(
  account: Parts,
  { clock, device, files }: Ports,
  cache: PatientCache,
): Promise<void> {
  const { socket, vault, chat, queryClient } = account;
  const limit = await OfflineLimit.open(vault, clock);
  const noteContact = new RetryingTask(() => limit.restart());
  const check = new RetryingTask(async () => {
    if (limit.isPassed()) {
      cache.dropAll();
      files.outlet.removeCopies();
      await chat.history.forget();
      // The socket may already be connected, and then no reconnect would reload the threads.
      void chat.fetcher.threads().then((isLoaded) => isLoaded && noteContact.run());
    } else if (socket.connected.getState()) await limit.restart();
  });
  const timer = setInterval(() => void check.run(), MINUTE_MS);

  account.onClose(
    () => clearInterval(timer),
    () => [check, noteContact].forEach((task) => task.stop()),
    device.onForegroundChange(() => void check.run()),
    socket.connected.subscribe((connected) => connected && void noteContact.run()),
    queryClient.getQueryCache().subscribe((event) => {
      const isAnswer =
        event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
      if (isAnswer && event.query.queryKey[0] === SERVER_QUERIES) void noteContact.run();
    }),
  );
  await check.run();
}

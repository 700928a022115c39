import { CHANGE_EVENTS, peerOf, type Message } from '@glomera/shared';
import type { CorePorts } from '../../platform/ports';
import type { CoreAccount } from '../../session/core-account';
import { Chat } from '../../storage/chat/chat';

/** Keeps the user's threads current, with or without a screen. */
export function startChat(account: CoreAccount, ports: CorePorts): Chat {
  const { socket, vault } = account;
  const chat = new Chat(account, ports);
  const { history, fetcher, sender, presence } = chat;

  async function receive(message: Message): Promise<void> {
    const isCurrent = await vault
      .write((transaction) => history.receive(transaction, message))
      .catch(() => false);
    if (!isCurrent) void fetcher.changes(message.threadId);
  }

  async function refreshPeer(userId: string): Promise<void> {
    const threads = await history.threads().catch(() => null);
    const thread = threads?.find((each) => peerOf(each, history.user.id) === userId);
    if (thread) void fetcher.changes(thread.id);
  }

  account.onClose(
    ...presence.follow(socket),
    ...[...new Set(Object.values(CHANGE_EVENTS))].map((event) => socket.on(event, receive)),
    socket.on('message.read', ({ threadId }) => void fetcher.changes(threadId)),
    socket.on('profile.changed', ({ userId }) => void refreshPeer(userId)),
    socket.on('link.changed', (link) => {
      if (link.status === 'active') void fetcher.threads();
      if (link.status === 'ended') fetcher.drop(link.id).catch(() => fetcher.threads());
    }),
    socket.connected.subscribe((connected) => connected && void chat.run()),
    ports.device.onNetworkChange((connected) => connected && void sender.task.run()),
    () => sender.task.stop(),
    () => fetcher.task.stop(),
  );
  void chat.run();
  return chat;
}

import { expect } from 'vitest';
import type { TestPhone } from './test-phone';

/** What the thread's screen would show. */
export async function shownOn(phone: TestPhone, threadId: string) {
  return (await phone.account.chat.history.window(threadId, 1000))?.messages ?? [];
}

export async function bodiesOn(phone: TestPhone, threadId: string) {
  return (await shownOn(phone, threadId)).map(({ body }) => body);
}

export async function unreadOn(phone: TestPhone, threadId: string) {
  return (await phone.account.chat.history.thread(threadId))?.unread;
}

export function isOnlineFor(phone: TestPhone, userId: string) {
  return phone.account.chat.presence.peers.getState()[userId]?.online;
}

/** Waits until the socket is open and the threads are current. */
export async function inChat(phone: TestPhone) {
  await expect.poll(phone.account.socket.connected.getState).toBe(true);
  expect(await phone.account.chat.run()).toBe(true);
  return phone;
}

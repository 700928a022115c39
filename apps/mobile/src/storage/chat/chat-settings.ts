import { Setting } from '../setting';

/** What was typed and not sent, by thread. */
export const drafts = new Setting<Record<string, string>>('drafts', {});

/** A patient's last thread, with how many of their messages were still unsent when it closed. */
export const closedThread = new Setting<{ peerName: string; unsent: number } | null>(
  'closed-thread',
  null,
);

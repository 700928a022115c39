import { z } from 'zod';
import { CHAT_CLIENT_EVENTS, type ChatServerEvents } from './chat';
import type { Envelope } from './errors';
import type { DoctorLink } from './links';

export const SOCKET_PATH = '/socket';

/** What a client may send, and what each is answered with. `auth` comes first. */
export const CLIENT_EVENTS = {
  auth: { data: z.object({ accessToken: z.string().max(2000) }), reply: z.null() },
  ...CHAT_CLIENT_EVENTS,
} satisfies Record<string, { data: z.ZodType; reply: z.ZodType }>;

/** What the server sends unasked. */
export interface ServerEvents extends ChatServerEvents {
  /** To the patient's other devices and to their doctor. */
  'records.changed': { patientId: string };
  /** To the user's devices and to whoever they are linked with. */
  'profile.changed': { userId: string };
  /** A file has arrived whole. To whoever may read it. */
  'attachment.ready': { attachmentId: string };
  /** To the doctor: a flag or a figure in the patient's row has changed. */
  'worklist.changed': { patientId: string };
  /** To both sides of the link. */
  'targets.changed': { patientId: string };
  'link.changed': Pick<DoctorLink, 'id' | 'patientId' | 'doctorId' | 'status'>;
}

export type ClientEvent = keyof typeof CLIENT_EVENTS;
export type ClientEventInput<E extends ClientEvent> = z.input<(typeof CLIENT_EVENTS)[E]['data']>;
export type ClientEventData<E extends ClientEvent> = z.output<(typeof CLIENT_EVENTS)[E]['data']>;
export type ClientEventReply<E extends ClientEvent> = z.output<(typeof CLIENT_EVENTS)[E]['reply']>;
export type ServerEvent = keyof ServerEvents;

export const clientFrameSchema = z.object({
  event: z.enum(Object.keys(CLIENT_EVENTS) as ClientEvent[]),
  data: z.unknown(),
  /** Chosen by the client, and repeated in the reply. */
  ref: z.int().optional(),
});

export type ServerFrame =
  | { [E in ServerEvent]: { event: E; data: ServerEvents[E] } }[ServerEvent]
  | { event: 'reply'; ref?: number; data: Envelope<unknown> };

import { z } from 'zod';
import { inviteCodeSchema } from '../input/invite-code';
import { idSchema, instantSchema } from '../primitives';
import { userSchema } from './profile';
import { pageQuerySchema, pageSchema, type Route } from './route';

const inviteSchema = z.object({
  code: z.string(),
  doctorId: idSchema,
  expiresAt: instantSchema,
  usedBy: idSchema.nullable(),
});

/** What each side of a link may know of the other before it is accepted. */
const peerSchema = userSchema.pick({ id: true, displayName: true, email: true, clinicPhone: true });

const linkStatusSchema = z.enum(['pending', 'active', 'ended']);

const doctorLinkSchema = z.object({
  /** Also the id of the link's chat thread. */
  id: idSchema,
  patientId: idSchema,
  doctorId: idSchema,
  status: linkStatusSchema,
  createdAt: instantSchema,
  /** The other side, as seen by the caller. */
  peer: peerSchema,
});

export type InviteCode = z.infer<typeof inviteSchema>;
export type Peer = z.infer<typeof peerSchema>;
export type LinkStatus = z.infer<typeof linkStatusSchema>;
export type DoctorLink = z.infer<typeof doctorLinkSchema>;

const byCode = z.object({ code: inviteCodeSchema });
const byLink = z.object({ linkId: idSchema });

export const inviteRoutes = {
  create: {
    method: 'POST',
    path: '/invite-codes',
    summary: 'Generate a single-use invite code that lasts 7 days',
    access: 'doctor',
    status: 201,
    reply: inviteSchema,
  },
  list: {
    method: 'GET',
    path: '/invite-codes',
    summary: 'List your codes that can still be used',
    access: 'doctor',
    query: pageQuerySchema,
    reply: pageSchema(inviteSchema),
  },
  revoke: {
    method: 'DELETE',
    path: '/invite-codes/:code',
    summary: 'Revoke a code',
    access: 'doctor',
    params: byCode,
    reply: z.null(),
  },
} satisfies Record<string, Route>;

export const linkRoutes = {
  preview: {
    method: 'POST',
    path: '/links/preview',
    summary: 'See whose code this is, without using it',
    access: 'patient',
    body: byCode,
    reply: peerSchema,
  },
  request: {
    method: 'POST',
    path: '/links',
    summary: 'Use a code to ask for a link',
    access: 'patient',
    status: 201,
    body: byCode,
    reply: doctorLinkSchema,
  },
  list: {
    method: 'GET',
    path: '/links',
    summary: 'List your pending and active links',
    query: pageQuerySchema.extend({ status: linkStatusSchema.exclude(['ended']).optional() }),
    reply: pageSchema(doctorLinkSchema),
  },
  accept: {
    method: 'POST',
    path: '/links/:linkId/accept',
    summary: 'Accept a pending link',
    access: 'doctor',
    params: byLink,
    reply: doctorLinkSchema,
  },
  end: {
    method: 'DELETE',
    path: '/links/:linkId',
    summary: 'End an active link, or decline or withdraw a pending one',
    params: byLink,
    reply: z.null(),
  },
} satisfies Record<string, Route>;

import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from '../primitives';
import { RECORD_KINDS } from '../records/kinds';
import { authRoutes, emailCodeSchema, newPasswordSchema, passwordSchema } from './auth';
import { pageQuerySchema, pageSchema, type Route } from './route';

const deviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  signedInAt: instantSchema,
  /** True to within the 15 minutes that an access token lasts. */
  lastActiveAt: instantSchema,
  /** It must sign in again, and still holds its data until it is signed out. */
  isExpired: z.boolean(),
  isCurrent: z.boolean(),
});

/** That the account's owner is asking: the password, or a code from `POST /auth/code`. */
const proofSchema = z.union([
  z.object({ password: passwordSchema }),
  z.object({ challengeId: idSchema, code: emailCodeSchema }),
]);

/** The part of a record that a doctor read. `list` is the patient's row in the doctor's list. */
const auditAreaSchema = z.enum([...RECORD_KINDS, 'list', 'overview', 'attachment', 'report']);

const viewerSchema = z.object({
  /** Null if the doctor has since deleted their account. */
  doctorName: z.string().nullable(),
  areas: z.array(auditAreaSchema),
  /** These leave out reads of the list, unless there were no others. */
  firstAt: instantSchema,
  lastAt: instantSchema,
});

const viewDaySchema = z.object({ day: daySchema, viewers: z.array(viewerSchema) });

export type SignedInDevice = z.infer<typeof deviceSchema>;
export type Proof = z.infer<typeof proofSchema>;
export type AuditArea = z.infer<typeof auditAreaSchema>;
export type Viewer = z.infer<typeof viewerSchema>;
export type ViewDay = z.infer<typeof viewDaySchema>;

export const deviceRoutes = {
  list: {
    method: 'GET',
    path: '/me/devices',
    summary: 'List the devices that hold your data, latest sign-in first',
    query: pageQuerySchema,
    reply: pageSchema(deviceSchema),
  },
  signOut: {
    method: 'DELETE',
    path: '/me/devices/:deviceId',
    summary: 'Sign a device out. It wipes itself when it next reaches the server',
    params: z.object({ deviceId: idSchema }),
    reply: z.null(),
  },
  signOutOthers: {
    method: 'POST',
    path: '/me/devices/sign-out-others',
    summary: 'Sign out every device but this one',
    reply: z.null(),
  },
  forgetEarlier: {
    method: 'POST',
    path: '/me/devices/forget-earlier',
    summary: 'After signing in again, drop the earlier sign-in of this device from the list',
    body: authRoutes.refresh.body,
    reply: z.null(),
  },
} satisfies Record<string, Route>;

export const privacyRoutes = {
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Change your password. Your other devices must then sign in again',
    body: z.object({ proof: proofSchema, newPassword: newPasswordSchema }),
    reply: z.null(),
  },
  recordViews: {
    method: 'GET',
    path: '/me/record-views',
    summary: 'List who read your record, by your local day, newest first',
    access: 'patient',
    query: pageQuerySchema.extend({ cursor: daySchema.optional() }),
    reply: pageSchema(viewDaySchema),
  },
  deleteAccount: {
    method: 'POST',
    path: '/me/deletion',
    summary: 'Delete your account. Sign-ins and links end at once, and a job purges the rest',
    status: 202,
    body: z.object({ proof: proofSchema }),
    reply: z.null(),
  },
} satisfies Record<string, Route>;

import { z } from 'zod';
import { creatinineUnitSchema, sexSchema } from '../clinical/egfr';
import { problem } from '../input/problem';
import { collapseWhitespace } from '../input/whitespace';
import { daySchema, idSchema, instantSchema, textSchema, timeZoneSchema } from '../primitives';
import type { Route } from './route';

export const roleSchema = z.enum(['patient', 'doctor']);
export const localeSchema = z.enum(['en', 'ru']);
export const organSchema = z.enum(['kidney', 'kidney_pancreas', 'liver', 'heart', 'lung', 'other']);

export type Role = z.infer<typeof roleSchema>;
export type Locale = z.infer<typeof localeSchema>;
export type Organ = z.infer<typeof organSchema>;

export const profileSchema = z.object({
  displayName: textSchema(80).min(1).overwrite(collapseWhitespace),
  birthDate: daySchema.nullable(),
  sex: sexSchema.nullable(),
  creatinineUnit: creatinineUnitSchema,
  locale: localeSchema,
  /** The zone of the patient's day and schedule. It moves only when they agree. */
  timeZone: timeZoneSchema,
  organ: organSchema.nullable(),
  transplantDate: daySchema.nullable(),
  allergies: textSchema(500).nullable(),
  /** The number that a doctor's patients are offered to call. */
  clinicPhone: z
    .string()
    .trim()
    .max(30)
    .regex(/^\+?[ (]*(\d[ ().-]*){3,15}$/, problem('not_a_phone'))
    .nullable(),
  emailAlerts: z.boolean(),
});

const fieldTimestampsSchema = z.partialRecord(profileSchema.keyof(), instantSchema);

export const userSchema = profileSchema.extend({
  id: idSchema,
  email: z.email(),
  role: roleSchema,
  createdAt: instantSchema,
  /** When each field was last written. A field that was not written since sign-up is absent. */
  fieldUpdatedAt: fieldTimestampsSchema.optional(),
});

const profileUpdateSchema = profileSchema.partial().extend({
  /** A field that has a timestamp here is stored only if the stored timestamp is earlier. */
  fieldUpdatedAt: fieldTimestampsSchema.optional(),
});

export const PROFILE_FIELDS = profileSchema.keyof().options;

export type User = z.infer<typeof userSchema>;
export type ProfilePatch = Partial<z.infer<typeof profileSchema>>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const profileRoutes = {
  read: { method: 'GET', path: '/me', summary: 'Read your profile', reply: userSchema },
  update: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change some fields of your profile',
    body: profileUpdateSchema,
    reply: userSchema,
  },
} satisfies Record<string, Route>;

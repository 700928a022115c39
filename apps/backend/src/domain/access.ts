import type { Role } from '@glomera/shared';

/** Who is asking, and from which signed-in device. */
export interface Caller {
  userId: string;
  role: Role;
  sessionId: string;
}

declare const granted: unique symbol;

/** Proof that one patient's data may be touched. Only `AccessService` makes one. */
export interface PatientScope {
  readonly patientId: string;
  readonly [granted]: true;
}

export interface ActiveLink {
  readonly linkId: string;
  readonly patientId: string;
  readonly doctorId: string;
}

/** Proof that the caller is one side of an active link. */
export type LinkScope = PatientScope & ActiveLink;

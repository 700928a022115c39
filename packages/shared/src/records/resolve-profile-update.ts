import { PROFILE_FIELDS, type ProfileUpdate, type User } from '../api/profile';
import { earlierOf, stampAfter } from '../time/clock';

/** Returns the fields of `update` that win over `stored`, with the timestamps of all fields. */
export function resolveProfileUpdate(
  stored: User,
  update: ProfileUpdate,
  now: number,
): ProfileUpdate {
  const fieldUpdatedAt = { ...stored.fieldUpdatedAt };
  const resolved: ProfileUpdate = { fieldUpdatedAt };
  for (const field of PROFILE_FIELDS) {
    if (update[field] === undefined) continue;
    const storedAt = fieldUpdatedAt[field];
    const latestAllowed = stampAfter(storedAt, now);
    const updatedAt = earlierOf(update.fieldUpdatedAt?.[field] ?? latestAllowed, latestAllowed);
    if (storedAt && updatedAt <= storedAt) continue;
    Object.assign(resolved, { [field]: update[field] });
    fieldUpdatedAt[field] = updatedAt;
  }
  return resolved;
}

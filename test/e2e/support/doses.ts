import { toInstant, type RecordInput } from '@glomera/shared';
import type { Page } from '@playwright/test';
import { medicationRecord } from '../../../apps/backend/test/harness/sample-records';
import type { TestUser } from '../../../apps/backend/test/harness/test-user';
import type { Clinic } from './clinic';
import { tab } from './controls';

/** Adds a medication as of now: critical tacrolimus, 2 mg at 08:00, unless `fields` differ. */
export async function prescribe(
  clinic: Clinic,
  patient: TestUser,
  fields: Partial<RecordInput<'medication'>> = {},
) {
  const updatedAt = toInstant(clinic.now());
  const record = {
    ...medicationRecord({ slots: [], regimenUpdatedAt: updatedAt, ...fields }),
    updatedAt,
  };
  await patient.push(record);
  return record.id;
}

export const notification = (page: Page) => page.getByTestId('notification');
export const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

export async function openMedication(page: Page, name: string) {
  await tab(page, 'Meds').click();
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase } from '@glomera/dev/server/database';
import { forkDevBackend } from '@glomera/dev/server/fork-backend';
import { test as base, expect } from '@playwright/test';
import { Clinic, START } from './clinic';

export { expect };
export * from '../../../apps/backend/test/harness/sample-records';
export { PASSWORD } from '../../../apps/backend/test/harness/test-user';

interface Backend {
  url: string;
  databaseUrl: string;
  filesDirectory: string;
}

export const test = base.extend<{ clinic: Clinic }, { backend: Backend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from it.
    async ({}, use) => {
      const database = await createScratchDatabase();
      const filesDirectory = await mkdtemp(join(tmpdir(), 'glomera-files-'));
      const storage = { databaseUrl: database.url, filesDirectory };
      const backend = await forkDevBackend(storage);
      await use({ url: backend.url, ...storage });
      await backend.stop();
      await Promise.all([database.drop(), rm(filesDirectory, { recursive: true })]);
    },
    { scope: 'worker' },
  ],

  async clinic({ browser, backend }, use) {
    const clinic = new Clinic(browser, backend.url);
    await clinic.setTime(START);
    await use(clinic);
    await clinic.close();
    expect(clinic.crashes).toEqual([]);
  },
});

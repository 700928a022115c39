import { defineConfig } from 'vitest/config';
import { WORKERS } from './test/workers.ts';

export default defineConfig({
  test: {
    // The extra one works while the others wait for mail or the database.
    maxWorkers: WORKERS + 1,
    // A worker loads the backend and the shared code once, and each file starts its own server.
    isolate: false,
    restoreMocks: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 20 } },
    projects: [
      {
        extends: true,
        test: { name: 'rules', include: ['{packages/shared,apps/mobile}/src/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{apps/backend,test}/**/*.test.ts'],
          globalSetup: 'apps/backend/test/harness/global-setup.ts',
        },
      },
    ],
  },
});

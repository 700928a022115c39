import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'rules',
          include: ['packages/shared/src/**/*.test.ts', 'apps/mobile/src/**/*.test.ts'],
        },
      },
      '{apps/backend,test}/vitest.config.ts',
    ],
  },
});

import { defineProject } from 'vitest/config';
import apiProject from '../apps/backend/vitest.config.ts';

export default defineProject({
  test: { ...apiProject.test, name: 'device', include: ['**/*.test.ts'] },
});

import type { Ports } from '@glomera/mobile/src/platform/ports';
import { browserDatabase } from './database';
import { browserFiles } from './files';
import { browserScreenLock } from './screen-lock';
import { browserSecureStore } from './secure-store';

/** Takes the place of what only a phone has. */
export function browserStandIns(real: Ports): Partial<Ports> {
  return {
    files: browserFiles,
    openDatabase: async () => browserDatabase(await real.openDatabase()),
    screenLock: browserScreenLock(real.screenLock),
    secureStore: browserSecureStore(real.plainStore),
  };
}

import { startChat } from '../features/chat/start-chat';
import { startFiles, wipeFiles } from '../features/files/start-files';
import { startPatients } from '../features/patients/start-patients';
import { startAppLock, type AppLock } from '../features/privacy/lock/app-lock';
import { startReminders, type DoseServices } from '../features/reminders/start-reminders';
import type { Ports } from '../platform/ports';
import type { Chat } from '../storage/chat/chat';
import type { FileService } from '../storage/files/file-service';
import type { CoreAccount } from './core-account';
import type { AccountKeeper } from './session';
import { stayCurrent } from './stay-current';

/** The core, and the features' services that run with no screen, also behind a locked one. */
export interface Account extends CoreAccount, DoseServices {
  chat: Chat;
  files: FileService;
  lock: AppLock;
}

export function createAccountKeeper(ports: Ports): AccountKeeper<Account> {
  return {
    async open(core, http) {
      const account: Account = {
        ...core,
        ...startReminders(core, ports),
        chat: startChat(core, ports),
        files: startFiles(core, ports),
        lock: await startAppLock(core, ports),
      };
      await startPatients(account, ports);
      stayCurrent(core, ports.device, http);
      return account;
    },
    async wipe() {
      await ports.notifications.removeAll();
      await wipeFiles(ports.files);
    },
  };
}

import { attachmentRoutes } from '@glomera/shared';
import type { QueryKey } from '@tanstack/react-query';
import { FileClient } from '../../api/file-client';
import { routeKey } from '../../api/query-keys';
import { RetryingTask } from '../../domain/retrying-task';
import type { FilesPort } from '../../platform/files-port';
import type { CorePorts } from '../../platform/ports';
import type { CoreAccount } from '../../session/core-account';
import { FileService } from '../../storage/files/file-service';
import { LocalFiles } from '../../storage/files/local-files';
import { UploadQueue } from '../../storage/files/upload-queue';
import { OUTBOX_TOPIC } from '../../storage/outbox';
import { readAgain } from '../../storage/query-cache';

const keyOf = (attachmentId: string): QueryKey =>
  routeKey(attachmentRoutes.read, { params: { attachmentId } });

export function startFiles(
  core: CoreAccount,
  ports: CorePorts & { files: FilesPort },
): FileService {
  const { vault, records, api, socket, queryClient } = core;
  const { shelf, outlet, upload } = ports.files;
  const local = new LocalFiles(vault, shelf);
  const parts = { vault, records, local, client: new FileClient(api, ports.server, upload) };
  const uploads = new UploadQueue({
    ...parts,
    api,
    onUploaded: (attachment) => queryClient.setQueryData(keyOf(attachment.id), attachment),
  });
  const randomId = (): string => ports.cryptography.randomId();
  const files = new FileService({ ...parts, outlet, randomId }, uploads);

  const followLabs = new RetryingTask(() => files.discardUnlisted());
  const resume = new RetryingTask(() => uploads.resume());
  core.onClose(
    () => [uploads.task, followLabs, resume].forEach((task) => task.stop()),
    vault.onChange((topics) => {
      if (topics.has('lab')) void followLabs.run();
      // Any lane, because a file waits for its lab to be sent.
      if (topics.has(OUTBOX_TOPIC)) void uploads.task.run();
    }),
    socket.connected.subscribe((connected) => connected && void resume.run()),
    socket.on('attachment.ready', ({ attachmentId }) => {
      void readAgain(queryClient, { queryKey: keyOf(attachmentId) });
    }),
  );

  outlet.removeCopies();
  // What this leaves is sealed, and goes at the next start.
  local.removeLeftovers().catch(() => undefined);
  void followLabs.run();
  void uploads.task.run();
  return files;
}

export async function wipeFiles({ shelf, outlet }: FilesPort): Promise<void> {
  outlet.removeCopies();
  await Promise.all((await shelf.list()).map((id) => shelf.remove(id)));
}

import { createExpoFilePicker } from '@glomera/mobile/src/platform/expo/file-picker';
import type { FileShelf, FilesPort } from '@glomera/mobile/src/platform/files-port';
import { uploadWithProgress } from '@glomera/mobile/src/platform/upload-with-progress';

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();
const bytesOf = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

async function folder(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('sealed-files', { create: true });
}

const shelf: FileShelf = {
  async write(id, sealed) {
    const file = await (await folder()).getFileHandle(id, { create: true });
    const stream = await file.createWritable();
    await stream.write(new Uint8Array(sealed));
    await stream.close();
  },
  read: async (id) => bytesOf(await (await (await folder()).getFileHandle(id)).getFile()),
  async remove(id) {
    if ((await shelf.list()).includes(id)) await (await folder()).removeEntry(id);
  },
  async list() {
    const names: string[] = [];
    for await (const name of (await folder()).keys()) names.push(name);
    return names;
  },
};

const picker = createExpoFilePicker({
  size: async (uri) => (await blobAt(uri)).size,
  read: async (uri) => bytesOf(await blobAt(uri)),
  remove: (uri) => URL.revokeObjectURL(uri),
});

const copies: string[] = [];

function follow(blob: Blob, how: { target: string } | { download: string }): void {
  const href = URL.createObjectURL(blob);
  copies.push(href);
  Object.assign(document.createElement('a'), { href, ...how }).click();
}

/** Keeps files in the origin's private file system. Blocking the site's camera denies it here. */
export const browserFiles: FilesPort = {
  picker: {
    ...picker,
    async pick(source, most) {
      const camera = source === 'camera' && (await navigator.permissions.query({ name: source }));
      return camera && camera.state === 'denied' ? 'denied' : picker.pick(source, most);
    },
  },
  shelf,
  outlet: {
    openPdf: async (_id, bytes) =>
      follow(new Blob([new Uint8Array(bytes)], { type: 'application/pdf' }), { target: '_blank' }),
    share: async (download, { name }) =>
      follow(await new Response(download).blob(), { download: name }),
    removeCopies: () => copies.splice(0).forEach((href) => URL.revokeObjectURL(href)),
  },
  upload: uploadWithProgress,
};

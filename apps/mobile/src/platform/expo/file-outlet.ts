import { MINUTE_MS } from '@glomera/shared';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileOutlet } from '../files-port';

const PDF = 'application/pdf';
const FLAG_GRANT_READ_URI_PERMISSION = 1;
// Android may report a hand-over as finished before the other app has read the file.
const COPY_LIFETIME_MS = MINUTE_MS;

const outgoing = (): Directory => new Directory(Paths.cache, 'outgoing');

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function withCopy(name: string, handOver: (copy: File) => Promise<unknown>): Promise<void> {
  const folder = new Directory(outgoing(), randomUUID());
  const copy = new File(folder, name);
  copy.create({ intermediates: true });
  try {
    await handOver(copy);
  } finally {
    setTimeout(() => deleteIfPresent(folder), COPY_LIFETIME_MS);
  }
}

export const expoFileOutlet: FileOutlet = {
  openPdf: (id, bytes) =>
    withCopy(`${id}.pdf`, (copy) => {
      copy.write(bytes);
      const offer = (): Promise<void> => shareAsync(copy.uri, { mimeType: PDF });
      if (Platform.OS !== 'android') return offer();
      const intent = { data: copy.contentUri, type: PDF, flags: FLAG_GRANT_READ_URI_PERMISSION };
      // Rejects on a phone that has no PDF reader.
      return startActivityAsync('android.intent.action.VIEW', intent).catch(offer);
    }),
  share: (download, { name, mime }) =>
    withCopy(name, async (copy) => {
      await download.pipeTo(copy.writableStream());
      await shareAsync(copy.uri, { mimeType: mime });
    }),
  removeCopies: () => deleteIfPresent(outgoing()),
};

import { Directory, File, Paths } from 'expo-file-system';
import type { FileShelf, FilesPort } from '../files-port';
import { uploadWithProgress } from '../upload-with-progress';
import { deleteIfPresent, expoFileOutlet } from './file-outlet';
import { createExpoFilePicker } from './file-picker';

// No absolute path is ever stored: iOS moves the app's folder with each update.
const folder = (): Directory => new Directory(Paths.document, 'sealed-files');

const shelf: FileShelf = {
  async write(id, sealed) {
    const file = new File(folder(), id);
    file.create({ intermediates: true, overwrite: true });
    file.write(sealed);
  },
  read: async (id) => new File(folder(), id).bytes(),
  remove: async (id) => deleteIfPresent(new File(folder(), id)),
  list: async () => (folder().exists ? folder().list() : []).map((entry) => entry.name),
};

export const expoFiles: FilesPort = {
  picker: createExpoFilePicker({
    size: async (uri) => new File(uri).size,
    read: (uri) => new File(uri).bytes(),
    remove(uri) {
      // For a type that it does not know, Android's picker names the user's original, not a copy.
      if (uri.startsWith('file:')) deleteIfPresent(new File(uri));
    },
  }),
  shelf,
  outlet: expoFileOutlet,
  upload: uploadWithProgress,
};

import { ApiError, assertFileSize } from '@glomera/shared';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import type { FilePicker, PickedFile } from '../files-port';
import { encodeAsJpeg } from './photo-encoder';

/** The copies that the pickers and the encoder leave behind, by URI. */
interface PickedCopies {
  size(uri: string): Promise<number>;
  read(uri: string): Promise<Uint8Array>;
  remove(uri: string): void;
}

export function createExpoFilePicker(copies: PickedCopies): FilePicker {
  const photo = ({ uri }: ImagePicker.ImagePickerAsset): PickedFile => ({
    name: null,
    mime: 'image/jpeg',
    async read() {
      const encoded = await encodeAsJpeg(uri).catch(() => {
        throw new ApiError('file_type_unsupported');
      });
      return copies.read(encoded).finally(() => copies.remove(encoded));
    },
    release: () => copies.remove(uri),
  });

  const pdf = ({ uri, name }: DocumentPickerAsset): PickedFile => ({
    name,
    mime: 'application/pdf',
    async read() {
      // The picker may report no size, and a huge file must be refused before it fills memory.
      assertFileSize(await copies.size(uri));
      return copies.read(uri);
    },
    release: () => copies.remove(uri),
  });

  return {
    async pick(source, most) {
      const multiple = most > 1;
      if (source === 'pdf') {
        const { assets } = await getDocumentAsync({
          type: 'application/pdf',
          multiple,
          base64: false,
        });
        return assets?.map(pdf) ?? [];
      }
      const { granted } = await (source === 'camera'
        ? ImagePicker.requestCameraPermissionsAsync()
        : ImagePicker.requestMediaLibraryPermissionsAsync());
      if (!granted) return 'denied';
      const { assets } = await (source === 'camera'
        ? ImagePicker.launchCameraAsync()
        : ImagePicker.launchImageLibraryAsync({
            allowsMultipleSelection: multiple,
            selectionLimit: most,
            orderedSelection: true,
          }));
      return assets?.map(photo) ?? [];
    },
    async recover() {
      const result = await ImagePicker.getPendingResultAsync();
      return (result && 'assets' in result && result.assets?.map(photo)) || [];
    },
  };
}

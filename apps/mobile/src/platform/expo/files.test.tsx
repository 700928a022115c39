import { LIMITS } from '@glomera/shared';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileSource, PickedFile } from '../files-port';
import { expoFiles } from './files';

// The file system is Expo's own, over the in-memory disk that it ships for tests.
jest.mock('expo-image-picker');
jest.mock('expo-document-picker');
jest.mock('expo-sharing');
jest.mock('expo-crypto', () => ({ randomUUID: () => 'folder' }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: {} }));

const { picker, shelf, outlet } = expoFiles;
const images = jest.requireMock('expo-image-picker');
const { getDocumentAsync } = jest.requireMock('expo-document-picker');
const { shareAsync } = jest.requireMock('expo-sharing');
const { startActivityAsync } = jest.requireMock('expo-intent-launcher');
const BYTES = Uint8Array.of(1, 2, 3);

function cached(name: string, content: string | Uint8Array = BYTES) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return { uri: file.uri, name };
}

const filesIn = (folder: Directory): File[] =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry));
const pickOne = async (source: FileSource) => ((await picker.pick(source, 3)) as PickedFile[])[0]!;

/** Decodes any photo to this size, and saves in place of a JPEG how it was asked to. */
function decodeTo(width: number, height: number) {
  const image = (width: number, height: number) => ({
    width,
    height,
    release() {},
    saveAsync: async (options: object) => cached('new.jpg', JSON.stringify({ width, ...options })),
  });
  let current = image(width, height);
  const context = {
    release() {},
    renderAsync: async () => current,
    resize(size: { width: number }) {
      current = image(size.width, (size.width * height) / width);
      return context;
    },
  };
  jest.requireMock('expo-image-manipulator').ImageManipulator.manipulate = () => context;
  return context;
}

beforeEach(() => {
  jest.clearAllMocks();
  Paths.cache.list().forEach((entry) => entry.delete());
  images.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  images.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});

it.each([
  ['a 12-megapixel page', 3024, 4032, 2121],
  ['a long screenshot', 1080, 5000, 1080],
])('draws %s anew as a JPEG, and leaves no readable copy', async (_, width, height, saved) => {
  images.launchCameraAsync.mockResolvedValue({ assets: [cached('IMG_1.heic')] });
  decodeTo(width, height);
  const photo = await pickOne('camera');
  const bytes = await photo.read();
  photo.release();
  const expected = { width: saved, format: 'jpeg', compress: 0.8 };
  expect(JSON.parse(String.fromCharCode(...bytes))).toEqual(expected);
  expect(filesIn(Paths.cache)).toEqual([]);
});

it('asks the gallery for no more than there is room for, and refuses what is no photo', async () => {
  images.launchImageLibraryAsync.mockResolvedValue({ assets: [cached('notes.jpg', 'text')] });
  decodeTo(0, 0).renderAsync = () => Promise.reject(new Error('Could not load the image'));
  await expect((await pickOne('gallery')).read()).rejects.toMatchObject({
    code: 'file_type_unsupported',
  });
  expect(images.launchImageLibraryAsync.mock.calls).toMatchObject([[{ selectionLimit: 3 }]]);
});

it('tells a denied permission from backing out', async () => {
  images.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  images.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.pick('camera', 1)).toBe('denied');
  expect(await picker.pick('gallery', 1)).toEqual([]);
  images.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await picker.pick('gallery', 1)).toBe('denied');
});

it('recovers a photo that was being taken when the app was closed', async () => {
  images.getPendingResultAsync.mockResolvedValue({ assets: [cached('IMG_2.jpg')] });
  expect(await picker.recover()).toMatchObject([{ mime: 'image/jpeg' }]);
  images.getPendingResultAsync.mockResolvedValue({ code: 'ERR', message: 'Failed' });
  expect(await picker.recover()).toEqual([]);
});

it('measures a PDF itself, and refuses one byte over the limit', async () => {
  const assets = [cached('УЗИ.pdf'), cached('big.pdf', new Uint8Array(LIMITS.attachmentBytes + 1))];
  getDocumentAsync.mockResolvedValue({ assets });
  const [small, large] = (await picker.pick('pdf', 2)) as [PickedFile, PickedFile];
  expect([small.name, await small.read()]).toEqual(['УЗИ.pdf', BYTES]);
  await expect(large.read()).rejects.toMatchObject({ code: 'file_too_large' });
});

it('shelves sealed files where the system does not purge them', async () => {
  expect(await shelf.list()).toEqual([]);
  await shelf.write('one', BYTES);
  expect(filesIn(Paths.document).map(({ name }) => name)).toEqual(['one']);
  expect([await shelf.list(), await shelf.read('one')]).toEqual([['one'], BYTES]);
  await Promise.all([shelf.remove('one'), shelf.remove('one')]);
  expect(await shelf.list()).toEqual([]);
});

describe('a copy for another app', () => {
  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  it('opens a PDF, and is deleted soon after', async () => {
    const opener = Platform.OS === 'android' ? startActivityAsync : shareAsync;
    opener.mockResolvedValueOnce({});
    await outlet.openPdf('scan', BYTES);
    expect(JSON.stringify(opener.mock.calls)).toContain('application/pdf');
    expect(await filesIn(Paths.cache)[0]!.bytes()).toEqual(BYTES);
    jest.runAllTimers();
    expect(filesIn(Paths.cache)).toEqual([]);
  });

  const ARCHIVE = { name: 'glomera-export.zip', mime: 'application/zip' };

  function download(end: 'close' | 'error') {
    let parts = 0;
    return new ReadableStream({
      pull: (controller) =>
        parts++ < 2 ? controller.enqueue(BYTES) : controller[end](new Error('Cut')),
    });
  }

  it('is shared under its name once the whole download is on disk', async () => {
    shareAsync.mockImplementationOnce(async (uri: string) => [...new File(uri).bytesSync()]);
    await outlet.share(download('close'), ARCHIVE);
    expect(shareAsync.mock.calls).toEqual([
      [expect.stringMatching(/^file:.*\/glomera-export\.zip$/), { mimeType: ARCHIVE.mime }],
    ]);
    expect(await shareAsync.mock.results[0].value).toEqual([...BYTES, ...BYTES]);
  });

  it('is never shared in part, and the part is deleted', async () => {
    await expect(outlet.share(download('error'), ARCHIVE)).rejects.toThrow('Cut');
    expect(shareAsync).not.toHaveBeenCalled();
    jest.runAllTimers();
    expect(filesIn(Paths.cache)).toEqual([]);
  });

  it('goes to the share sheet with no PDF reader, and is deleted at sign-out', async () => {
    startActivityAsync.mockRejectedValueOnce(new Error());
    await outlet.openPdf('scan', BYTES);
    expect(shareAsync).toHaveBeenCalledTimes(1);
    outlet.removeCopies();
    expect(filesIn(Paths.cache)).toEqual([]);
  });
});

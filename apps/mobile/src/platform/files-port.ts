import type { AttachmentMime } from '@glomera/shared';

export type FileSource = 'camera' | 'gallery' | 'pdf';

export interface PickedFile {
  name: string | null;
  mime: AttachmentMime;
  /** A PDF as it is, or a photo as an upright JPEG with no metadata. */
  read(): Promise<Uint8Array>;
  /** Deletes the readable copy that the picker made. */
  release(): void;
}

export interface FilePicker {
  /** Empty if the user backs out. Not every picker keeps to `most`. */
  pick(source: FileSource, most: number): Promise<PickedFile[] | 'denied'>;
  /** Photos that were being picked when Android closed the app to free memory. */
  recover(): Promise<PickedFile[]>;
}

/** Sealed files, by id, where the system does not purge them. */
export interface FileShelf {
  write(id: string, sealed: Uint8Array): Promise<void>;
  read(id: string): Promise<Uint8Array>;
  remove(id: string): Promise<void>;
  list(): Promise<string[]>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  bytes: Uint8Array;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(share: number): void;
}

export interface OutgoingFile {
  name: string;
  mime: string;
}

/** Hands files to other apps, which need a readable copy for a moment. */
export interface FileOutlet {
  openPdf(id: string, bytes: Uint8Array): Promise<void>;
  share(download: ReadableStream<Uint8Array>, file: OutgoingFile): Promise<void>;
  removeCopies(): void;
}

export interface FilesPort {
  picker: FilePicker;
  shelf: FileShelf;
  outlet: FileOutlet;
  /** Sends a PUT, and resolves with the body of the reply, whatever its status. */
  upload(request: UploadRequest): Promise<string>;
}

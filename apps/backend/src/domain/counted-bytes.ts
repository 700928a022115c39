import type { Readable } from 'node:stream';
import { ApiError, assertFileSize } from '@glomera/shared';

/** Passes an upload on, and fails as soon as it is over the limit, or at its end if it is not whole. */
export async function* countedBytes(upload: Readable, announced: number): AsyncIterable<Buffer> {
  let count = 0;
  try {
    for await (const chunk of upload.iterator({ destroyOnReturn: false })) {
      count += (chunk as Buffer).length;
      assertFileSize(count);
      yield chunk as Buffer;
    }
  } catch (error) {
    // A phone that loses its signal is no fault of the server's.
    throw error instanceof ApiError ? error : new ApiError('file_size_mismatch');
  } finally {
    // Clients read a refusal only after sending the whole body, so the rest is drained.
    upload.resume();
  }
  assertFileSize(count);
  if (count !== announced) throw new ApiError('file_size_mismatch');
}

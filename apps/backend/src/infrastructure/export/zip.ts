import { PassThrough, type Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { Log } from '../../domain/log';

export interface ZipEntry {
  path: string;
  content: AsyncIterable<string | Uint8Array> | string[];
  /** Photos and PDFs would not shrink. */
  isCompressed?: boolean;
}

/**
 * Reads its entries one by one, and only as fast as the archive is read. A failure breaks the
 * stream, so that a part is never taken for the whole.
 */
export function zipStream(entries: AsyncIterable<ZipEntry>, mtime: Date, log: Log): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const reading = new AbortController();
  const { signal } = reading;

  function fail(error: unknown): void {
    if (signal.aborted) return;
    log.failure('An archive could not be finished', error);
    // The original may quote a record.
    output.destroy(new Error('See the server log'));
  }

  async function fill(): Promise<void> {
    for await (const { path, content, isCompressed } of entries) {
      const inlet = new PassThrough();
      zip.addReadStream(inlet, path, { mtime, compressionLevel: isCompressed ? 0 : 3 });
      await Promise.all([pipeline(content, inlet, { signal }), finished(inlet, { signal })]);
    }
    zip.end();
  }

  output.once('close', () => reading.abort());
  zip.on('error', fail);
  fill().catch(fail);
  return output;
}

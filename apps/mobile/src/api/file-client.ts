import {
  attachmentRoutes,
  MINUTE_MS,
  routeUrl,
  type Attachment,
  type Route,
  type RouteInput,
} from '@glomera/shared';
import type { FilesPort } from '../platform/files-port';
import type { Server } from '../platform/ports';
import type { ApiClient } from './api-client';
import { readEnvelope, UnreachableError, unwrap } from './http-client';

// A large file on a weak signal takes long, so only a transfer that stands still is given up.
const LONGEST_STALL_MS = MINUTE_MS;

function unwrapText<T>(text: string): T {
  const envelope = readEnvelope<T>(text);
  if (!envelope) throw new UnreachableError();
  return unwrap(envelope);
}

/** Runs a transfer that calls `moved` whenever it makes progress. */
async function untilStalled<T>(
  transfer: (signal: AbortSignal, moved: () => void) => Promise<T>,
): Promise<T> {
  const stall = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const moved = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), LONGEST_STALL_MS);
  };
  moved();
  try {
    return await transfer(stall.signal, moved);
  } catch {
    throw new UnreachableError();
  } finally {
    clearTimeout(timer);
  }
}

/** The requests whose body or reply is a file rather than JSON. */
export class FileClient {
  constructor(
    private readonly api: ApiClient,
    private readonly server: Server,
    private readonly put: FilesPort['upload'],
  ) {}

  upload(
    { uploadUrl, mime }: { uploadUrl: string; mime: string },
    bytes: Uint8Array,
    onProgress: (share: number) => void,
  ): Promise<Attachment> {
    return this.api.authorized((token) =>
      untilStalled((signal, moved) =>
        this.put({
          url: this.server.url + uploadUrl,
          headers: { authorization: `Bearer ${token}`, 'content-type': mime },
          bytes,
          signal,
          onProgress(share) {
            moved();
            onProgress(share);
          },
        }),
      ).then(unwrapText<Attachment>),
    );
  }

  /** A reply of any size. The stream fails if the connection is cut or stands still. */
  async stream<R extends Route>(
    route: R,
    input: RouteInput<R>,
  ): Promise<ReadableStream<Uint8Array>> {
    const reader = (await this.open(route, input)).body?.getReader();
    if (!reader) throw new UnreachableError();
    return new ReadableStream({
      pull: (controller) =>
        untilStalled(async (signal) => {
          signal.addEventListener('abort', () => void reader.cancel());
          const part = await reader.read();
          if (signal.aborted) throw new UnreachableError();
          if (part.done) controller.close();
          else controller.enqueue(part.value);
        }),
      cancel: () => reader.cancel(),
    });
  }

  async download({ id, sizeBytes }: Pick<Attachment, 'id' | 'sizeBytes'>): Promise<Uint8Array> {
    const stream = await this.stream(attachmentRoutes.download, { params: { attachmentId: id } });
    const reader = stream.getReader();
    const bytes = new Uint8Array(sizeBytes);
    let filled = 0;
    let part = await reader.read();
    while (!part.done && filled + part.value.length <= sizeBytes) {
      bytes.set(part.value, filled);
      filled += part.value.length;
      part = await reader.read();
    }
    if (part.done && filled === sizeBytes) return bytes;
    // Any other length is a cut connection or a hotel's login page.
    void reader.cancel();
    throw new UnreachableError();
  }

  /** A successful reply whose body has yet to be read. */
  private open<R extends Route>(route: R, input: RouteInput<R>): Promise<Response> {
    return this.api.authorized(async (token) => {
      const reply = await untilStalled(async (signal) => {
        const response = await this.server.fetch(this.server.url + routeUrl(route, input), {
          method: route.method,
          headers: { authorization: `Bearer ${token}` },
          signal,
        });
        return response.ok ? response : response.text();
      });
      return typeof reply === 'string' ? unwrapText<never>(reply) : reply;
    });
  }
}

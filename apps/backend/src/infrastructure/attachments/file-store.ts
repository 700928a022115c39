import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { fileTypeFromFile } from 'file-type';
import { Clock } from '../../domain/clock';
import { SETTINGS, type Settings } from '../../settings';
import { freedAfterUse } from './freed-after-use';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };
const PRIVATE_FILE = { mode: 0o600, flush: true };

/** A whole file that has no key yet, so that nothing can serve it. */
export interface ReceivedFile {
  /** What its bytes say it is. */
  mime: string | undefined;
  keepAs(objectKey: string): Promise<void>;
}

/** The files directory, which all processes share. */
@Injectable()
export class FileStore implements OnModuleInit {
  private readonly root: string;
  private readonly incoming: string;

  constructor(
    @Inject(SETTINGS) settings: Settings,
    private readonly clock: Clock,
  ) {
    this.root = settings.filesDirectory;
    this.incoming = join(this.root, 'incoming');
  }

  async onModuleInit(): Promise<void> {
    await mkdir(this.incoming, PRIVATE_FOLDER);
  }

  /** Streams to a temporary file, which is deleted unless `decide` keeps it. */
  async receive<T>(
    bytes: AsyncIterable<Uint8Array>,
    decide: (file: ReceivedFile) => Promise<T>,
  ): Promise<T> {
    const path = join(this.incoming, `${this.clock.now()}_${randomUUID()}`);
    try {
      await writeFile(path, freedAfterUse(bytes), PRIVATE_FILE);
      const mime = (await fileTypeFromFile(path).catch(() => undefined))?.mime;
      return await decide({ mime, keepAs: (objectKey) => this.keep(path, objectKey) });
    } finally {
      await rm(path, { force: true });
    }
  }

  /** Rejects before the first byte if the file cannot be read. */
  async read(objectKey: string): Promise<Readable> {
    return (await open(join(this.root, objectKey))).createReadStream();
  }

  /** Takes an object key, or an owner's id for all of their files. */
  remove(key: string): Promise<void> {
    return rm(join(this.root, key), { force: true, recursive: true });
  }

  /** What processes that were killed during an upload left behind. */
  async removeIncomingBefore(epochMs: number): Promise<void> {
    for (const name of await readdir(this.incoming)) {
      if (Number.parseInt(name) < epochMs) await rm(join(this.incoming, name), { force: true });
    }
  }

  private async keep(path: string, objectKey: string): Promise<void> {
    const target = join(this.root, objectKey);
    await mkdir(dirname(target), PRIVATE_FOLDER);
    await rename(path, target);
    // The phone may drop its copy once told, so the new name must outlast a power cut too.
    const kept = await open(target, 'r+');
    await kept.sync().finally(() => kept.close());
  }
}

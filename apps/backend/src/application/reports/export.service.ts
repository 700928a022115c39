import type { Readable } from 'node:stream';
import {
  ATTACHMENT_EXTENSIONS,
  USUAL_DECIMAL_MARK,
  wallClock,
  type DecimalMark,
  type Locale,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../domain/access';
import { Clock } from '../../domain/clock';
import { ACCOUNT_TABLES } from '../../domain/export/account-tables';
import type { ExportedFile, ExportSource } from '../../domain/export/export-source';
import { fhirBundle } from '../../domain/export/fhir/bundle';
import { readme } from '../../domain/export/readme';
import { RECORD_TABLES } from '../../domain/export/record-tables';
import { Log } from '../../domain/log';
import { FileStore } from '../../infrastructure/attachments/file-store';
import { csvText } from '../../infrastructure/export/csv';
import { ExportRepository } from '../../infrastructure/export/export.repository';
import { zipStream, type ZipEntry } from '../../infrastructure/export/zip';
import { TargetsRepository } from '../../infrastructure/patients/targets.repository';
import { AccessService } from '../access/access.service';
import { ProfileService } from '../accounts/profile.service';
import { RecordViewsService } from '../privacy/record-views.service';

@Injectable()
export class ExportService {
  constructor(
    private readonly access: AccessService,
    private readonly profiles: ProfileService,
    private readonly held: ExportRepository,
    private readonly targets: TargetsRepository,
    private readonly views: RecordViewsService,
    private readonly store: FileStore,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {}

  async archive(
    caller: Caller,
    wishes: { locale?: Locale; decimalMark?: DecimalMark },
  ): Promise<Readable> {
    const scope = this.access.own(caller);
    const [patient, targets, files] = await Promise.all([
      this.profiles.read(caller),
      this.targets.list(scope),
      this.held.files(scope),
    ]);
    const { locale = patient.locale, decimalMark = USUAL_DECIMAL_MARK[locale] } = wishes;
    const source: ExportSource = {
      patient,
      locale,
      targets,
      now: this.clock.now(),
      timeText: (at) => (at ? wallClock(at, patient.timeZone) : null),
      files: new Map(files.map((file) => [file.id, file])),
      records: (kind) => this.held.records(scope, kind),
      messages: (only) => this.held.messages(scope, only),
      views: () => this.views.all(caller),
    };
    return zipStream(this.entries(source, decimalMark), new Date(source.now), this.log);
  }

  private async *entries(source: ExportSource, decimalMark: DecimalMark): AsyncIterable<ZipEntry> {
    yield { path: 'README.txt', content: [readme(source)] };
    // The files go first, so that the tables and the bundle name only those that could be read.
    yield* this.fileEntries([...source.files.values()]);
    for (const tableOf of [...Object.values(RECORD_TABLES), ...ACCOUNT_TABLES]) {
      const table = tableOf(source);
      yield { path: `${table.name}.csv`, content: csvText(table, source.locale, decimalMark) };
    }
    yield { path: 'fhir-bundle.json', content: fhirBundle(source) };
  }

  /** Notes on each file where it went. One that is gone must not keep the rest from its owner. */
  private async *fileEntries(files: ExportedFile[]): AsyncIterable<ZipEntry> {
    for (const [index, file] of files.entries()) {
      const content = await this.store
        .read(file.objectKey)
        .catch((error: NodeJS.ErrnoException) => {
          if (error.code !== 'ENOENT') throw error;
        });
      if (!content) continue;
      const number = String(index + 1).padStart(4, '0');
      file.path = `files/${file.labId ? 'lab' : 'chat'}-${number}.${ATTACHMENT_EXTENSIONS[file.mime]}`;
      yield { path: file.path, content, isCompressed: true };
    }
  }
}

import {
  toInstant,
  type RouteReply,
  type RouteRequest,
  type syncRoutes,
  type WriteResult,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../domain/access';
import { Clock } from '../../domain/clock';
import { jsonText, type JsonText } from '../../domain/json-text';
import {
  RecordsRepository,
  type ChangesQuery,
} from '../../infrastructure/records/records.repository';
import { AccessService } from '../access/access.service';
import { ProfileService } from '../accounts/profile.service';
import { RecordWriter } from './record-writer';

type Push = RouteRequest<typeof syncRoutes.push>['body'];
type Pulled = RouteReply<typeof syncRoutes.pull>;

const SAVED: WriteResult = { outcome: 'saved' };

@Injectable()
export class SyncService {
  constructor(
    private readonly access: AccessService,
    private readonly writer: RecordWriter,
    private readonly records: RecordsRepository,
    private readonly profiles: ProfileService,
    private readonly clock: Clock,
  ) {}

  async push(caller: Caller, { writerId, writes }: Push): Promise<{ results: WriteResult[] }> {
    const candidates = writes.map(({ record, revision }) => ({
      record,
      origin: { writerId, revision },
    }));
    const verdicts = await this.writer.write(caller, caller.userId, candidates);
    return { results: verdicts.map((verdict) => (verdict.outcome === 'saved' ? SAVED : verdict)) };
  }

  async pull(caller: Caller, query: ChangesQuery): Promise<JsonText<Pulled>> {
    const now = toInstant(this.clock.now());
    const { records, cursor, head } = await this.records.changes(
      this.access.own(caller),
      query,
      now,
    );
    // Read second, so that it is never older than the records.
    const user = JSON.stringify(await this.profiles.read(caller));
    return jsonText`{"records":${records},"cursor":${cursor},"head":${head},"user":${user}}`;
  }
}

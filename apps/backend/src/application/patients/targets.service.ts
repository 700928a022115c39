import {
  daySchema,
  daySortTime,
  type Day,
  type Page,
  type TacrolimusTarget,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller, LinkScope } from '../../domain/access';
import { readCursor, toPage, type PageQuery } from '../../domain/paging';
import { TargetsRepository } from '../../infrastructure/patients/targets.repository';
import { AccessService } from '../access/access.service';
import { Realtime } from '../realtime/realtime';
import { Assessor } from './assessor';

@Injectable()
export class TargetsService {
  constructor(
    private readonly access: AccessService,
    private readonly assessor: Assessor,
    private readonly targets: TargetsRepository,
    private readonly realtime: Realtime,
  ) {}

  async list(caller: Caller, patientId: string, query: PageQuery): Promise<Page<TacrolimusTarget>> {
    const targets = await this.targets.list(await this.access.read(caller, patientId, 'lab'));
    const after = readCursor(query.cursor, daySchema)?.[1] ?? '';
    const following = targets.filter(({ from }) => from > after);
    return toPage(following, query.limit, ({ from }) => [daySortTime(from), from]);
  }

  async set(caller: Caller, patientId: string, target: TacrolimusTarget): Promise<void> {
    const scope = await this.access.linked(caller, patientId);
    await this.assessor.after(scope, (transaction) => this.targets.set(scope, target, transaction));
    await this.announce(scope);
  }

  async remove(caller: Caller, patientId: string, from: Day): Promise<void> {
    const scope = await this.access.linked(caller, patientId);
    await this.assessor.after(scope, (transaction) =>
      this.targets.remove(scope, from, transaction),
    );
    await this.announce(scope);
  }

  private announce({ patientId, doctorId }: LinkScope): Promise<void> {
    return this.realtime.publish([patientId, doctorId], 'targets.changed', { patientId });
  }
}

import type { Day, TacrolimusTarget } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { PatientScope } from '../../domain/access';
import { Database, type Queries } from '../database/database';
import { tacrolimusTargets as table } from './patients.schema';

@Injectable()
export class TargetsRepository {
  constructor(private readonly database: Database) {}

  /** Oldest first. */
  list({ patientId }: PatientScope): Promise<TacrolimusTarget[]> {
    return this.database.orm
      .select({ from: table.from, min: table.min, max: table.max })
      .from(table)
      .where(eq(table.patientId, patientId))
      .orderBy(table.from);
  }

  async set(
    { patientId }: PatientScope,
    target: TacrolimusTarget,
    { orm }: Queries,
  ): Promise<void> {
    await orm
      .insert(table)
      .values({ ...target, patientId })
      .onConflictDoUpdate({ target: [table.patientId, table.from], set: target });
  }

  async remove({ patientId }: PatientScope, from: Day, { orm }: Queries): Promise<void> {
    await orm.delete(table).where(and(eq(table.patientId, patientId), eq(table.from, from)));
  }
}

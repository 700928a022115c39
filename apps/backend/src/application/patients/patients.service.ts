import {
  addDays,
  ApiError,
  DAY_MS,
  daySortTime,
  toInstant,
  TROUGH_WINDOW_DAYS,
  VITAL_TYPES,
  type PatientOverview,
  type Worklist,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../domain/access';
import { Clock } from '../../domain/clock';
import type { JsonText } from '../../domain/json-text';
import { inOrderOfConcern } from '../../domain/patients/medication-order';
import { summariseTacrolimus } from '../../domain/patients/tacrolimus-summary';
import { OverviewRepository } from '../../infrastructure/patients/overview.repository';
import { TargetsRepository } from '../../infrastructure/patients/targets.repository';
import {
  WorklistRepository,
  type WorklistQuery,
} from '../../infrastructure/patients/worklist.repository';
import { RecordsRepository } from '../../infrastructure/records/records.repository';
import { AccessService } from '../access/access.service';
import { Assessor } from './assessor';

const RECENT_VITALS_MS = 30 * DAY_MS;
const EGFR_CHART_MS = 365 * DAY_MS;
const NO_DOSES = { taken: 0, missed: 0, skipped: 0 };

@Injectable()
export class PatientsService {
  constructor(
    private readonly access: AccessService,
    private readonly assessor: Assessor,
    private readonly worklist: WorklistRepository,
    private readonly overviews: OverviewRepository,
    private readonly records: RecordsRepository,
    private readonly targets: TargetsRepository,
    private readonly clock: Clock,
  ) {}

  async list({ userId }: Caller, query: WorklistQuery): Promise<JsonText<Worklist>> {
    await this.assessor.refresh({ doctorId: userId });
    return this.worklist.page(userId, query, this.clock.now());
  }

  async overview(caller: Caller, patientId: string): Promise<PatientOverview> {
    const scope = await this.access.read(caller, patientId, 'overview');
    await this.assessor.refresh({ patientId });
    const found = await this.overviews.standing(scope);
    if (!found) throw new ApiError('not_linked');

    const { summary, ...standing } = found;
    const { today, timeZone } = summary;
    const now = this.clock.now();
    const chartEnd = Date.parse(summary.egfr?.sampleDate ?? today);
    const [egfrResults, medications, counts, vitals, labs, targets] = await Promise.all([
      this.records.window(scope, 'egfr', { from: toInstant(chartEnd - EGFR_CHART_MS) }),
      this.records.window(scope, 'medication'),
      this.overviews.doseCounts(scope, { now, today, timeZone }),
      this.records.window(scope, 'vital', { from: toInstant(now - RECENT_VITALS_MS) }),
      this.records.window(scope, 'lab', { from: daySortTime(addDays(today, -TROUGH_WINDOW_DAYS)) }),
      this.targets.list(scope),
    ]);
    return {
      ...summary,
      ...standing,
      egfrResults,
      medications: inOrderOfConcern(medications, today).map((medication) => ({
        medication,
        counts: counts.get(medication.id) ?? { 7: NO_DOSES, 30: NO_DOSES, 90: NO_DOSES },
      })),
      vitals: VITAL_TYPES.flatMap((type) =>
        vitals.filter((vital) => vital.type === type).slice(-1),
      ),
      tacrolimus: summariseTacrolimus(labs, targets, today),
    };
  }
}

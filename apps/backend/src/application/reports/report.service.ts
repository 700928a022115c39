import {
  addDays,
  ApiError,
  daySortTime,
  findDrug,
  localDay,
  TACROLIMUS,
  toInstant,
  type Day,
  type Entity,
  type Locale,
  type RecordKind,
  type ReportPeriod,
  type User,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller, PatientScope } from '../../domain/access';
import { Clock } from '../../domain/clock';
import { inOrderOfConcern } from '../../domain/patients/medication-order';
import { composeReport } from '../../domain/reports/compose-report';
import { CHART_DAYS, type ReportFacts } from '../../domain/reports/report';
import { UsersRepository } from '../../infrastructure/accounts/users.repository';
import { OverviewRepository } from '../../infrastructure/patients/overview.repository';
import { TargetsRepository } from '../../infrastructure/patients/targets.repository';
import { RecordsRepository } from '../../infrastructure/records/records.repository';
import { ReportRepository } from '../../infrastructure/reports/report.repository';
import { AccessService } from '../access/access.service';
import { ProfileService } from '../accounts/profile.service';

@Injectable()
export class ReportService {
  constructor(
    private readonly access: AccessService,
    private readonly profiles: ProfileService,
    private readonly users: UsersRepository,
    private readonly records: RecordsRepository,
    private readonly reports: ReportRepository,
    private readonly overviews: OverviewRepository,
    private readonly targets: TargetsRepository,
    private readonly clock: Clock,
  ) {}

  async print(
    caller: Caller,
    patientId: string,
    { locale, days }: { locale?: Locale; days: ReportPeriod },
  ): Promise<Buffer> {
    const scope = await this.access.read(caller, patientId, 'report');
    const [reader, patient, { printReport }] = await Promise.all([
      this.profiles.read(caller),
      this.users.find(patientId),
      // PDFKit is slow to load, and most starts of a process are not for a report.
      import('../../infrastructure/reports/pdf/print-report'),
    ]);
    if (!patient) throw new ApiError('not_linked');
    const facts = await this.gather(scope, patient, days);
    return printReport(composeReport(facts, { ...reader, locale: locale ?? reader.locale }));
  }

  private async gather(
    scope: PatientScope,
    patient: User,
    days: ReportPeriod,
  ): Promise<ReportFacts> {
    const now = this.clock.now();
    const today = localDay(now, patient.timeZone);
    const [from, chartFrom] = [addDays(today, 1 - days), addDays(today, 1 - CHART_DAYS)];

    // A record's own day decides. Its sort time may lie a zone's offset to either side.
    const since = async <K extends RecordKind>(
      first: Day,
      kind: K,
      dayOf: (record: Entity<K>) => Day,
    ): Promise<Entity<K>[]> => {
      const near = await this.records.window(scope, kind, {
        from: daySortTime(addDays(first, -1)),
      });
      return near.filter((record) => dayOf(record) >= first && dayOf(record) <= today);
    };
    const [contacts, medications, counts, lastDoses, vitals, wellbeing, egfr, labs, targets] =
      await Promise.all([
        this.reports.contacts(scope),
        this.records.window(scope, 'medication'),
        this.overviews.doseCounts(scope, { now, today, timeZone: patient.timeZone }),
        this.reports.lastDoses(scope, daySortTime(chartFrom), toInstant(now)),
        since(from, 'vital', ({ day }) => day),
        since(from, 'wellbeing', ({ day }) => day),
        since(chartFrom, 'egfr', ({ sampleDate }) => sampleDate),
        since(chartFrom, 'lab', ({ takenAt }) => takenAt),
        this.targets.list(scope),
      ]);

    const tacrolimusIds = lastDoses.flatMap(({ medicationId, name }) => {
      const drug = medications.find(({ id }) => id === medicationId) ?? findDrug(name);
      return drug?.substance === TACROLIMUS ? medicationId : [];
    });
    return {
      ...contacts,
      patient,
      now,
      from,
      today,
      lastDoses,
      vitals,
      wellbeing,
      egfr,
      labs,
      targets,
      medications: inOrderOfConcern(medications, today),
      doseCounts: new Map([...counts].map(([id, periods]) => [id, periods[days]])),
      tacrolimusDoses: await this.reports.amounts(scope, tacrolimusIds, chartFrom),
    };
  }
}

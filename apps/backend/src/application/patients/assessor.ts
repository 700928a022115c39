import { isKind, localDay, READING_KINDS, type SyncRecord } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { ActiveLink, LinkScope } from '../../domain/access';
import { Clock } from '../../domain/clock';
import { assess } from '../../domain/patients/assess';
import { Database, type Queries } from '../../infrastructure/database/database';
import { Jobs } from '../../infrastructure/jobs/jobs';
import {
  AssessmentsRepository,
  type Among,
} from '../../infrastructure/patients/assessments.repository';
import { FactsRepository } from '../../infrastructure/patients/facts.repository';
import { Realtime } from '../realtime/realtime';
import { RecordListeners } from '../records/record-listeners';
import { AlertMailer } from './alert-mailer';

/** Small, because evaluating a batch blocks the event loop. */
const BATCH_SIZE = 20;
/** PostgreSQL loads and saves the other batches while one is evaluated. */
const CONCURRENT_BATCHES = 4;

/** Most writes schedule or take a dose. Those can wait for the next sweep or read. */
function mayRaiseFlag(record: SyncRecord): boolean {
  return !isKind(record, 'dose') || (record.data?.status === 'skipped' && record.data.critical);
}

const idsOf = (links: { linkId: string }[]): string[] => links.map(({ linkId }) => linkId);

/** Keeps flags and worklist rows true: after writes, as time passes, and before every read. */
@Injectable()
export class Assessor {
  constructor(
    private readonly assessments: AssessmentsRepository,
    private readonly facts: FactsRepository,
    private readonly database: Database,
    private readonly mailer: AlertMailer,
    private readonly realtime: Realtime,
    private readonly clock: Clock,
    listeners: RecordListeners,
    jobs: Jobs,
  ) {
    listeners.add({
      kinds: [...READING_KINDS, 'medication', 'dose'],
      wakesOn: mayRaiseFlag,
      handle: ({ patientId }) => this.refresh({ patientId }),
    });
    jobs.every('minute', 'assess_patients', () => this.refresh('all'));
    jobs.every('hour', 'delete_ended_assessments', () => assessments.deleteEnded());
  }

  /** One query when nothing is outdated. */
  async refresh(among: Among): Promise<void> {
    const outdated = await this.assessments.outdated(among, this.clock.now());
    const recounted = await this.recount(idsOf(outdated.filter((link) => link.byRecordsOnly)));
    const linkIds = idsOf(outdated).filter((linkId) => !recounted.has(linkId));
    const assessRemaining = async (): Promise<void> => {
      while (linkIds.length > 0)
        linkIds.push(...(await this.assessBatch(linkIds.splice(0, BATCH_SIZE))));
    };
    await Promise.all(Array.from({ length: CONCURRENT_BATCHES }, assessRemaining));
  }

  /** Makes a change that the assessment depends on, and assesses the patient again. */
  async after(scope: LinkScope, change: (transaction: Queries) => Promise<void>): Promise<void> {
    // Only an assessment that exists can be outdated. A first one under way would miss the change.
    await this.refresh({ patientId: scope.patientId });
    await this.database.transaction(async (transaction) => {
      await this.assessments.outdate(scope, transaction);
      await change(transaction);
    });
    await this.refresh({ patientId: scope.patientId });
  }

  /** Gives the links that needed no more than a new count of their doses. */
  private async recount(linkIds: string[]): Promise<Set<string>> {
    if (linkIds.length === 0) return new Set();
    const recounted = await this.assessments.recount(linkIds, this.clock.now());
    await this.announce(recounted.filter(({ isNews }) => isNews));
    return new Set(idsOf(recounted));
  }

  /** Gives the links to look at again, because someone else saved theirs first. */
  private async assessBatch(linkIds: string[]): Promise<string[]> {
    const now = this.clock.now();
    const requests = (await this.assessments.subjects(linkIds, now)).map((subject) => ({
      subject,
      time: { now, timeZone: subject.timeZone, today: localDay(now, subject.timeZone) },
    }));
    if (requests.length === 0) return [];
    const loaded = await this.facts.load(requests, now);
    const results = loaded.map(({ subject, facts, time }) => assess(subject, facts, time));

    // A mail is queued together with the assessment that calls for it, so it is queued once.
    const saved = await this.database.transaction(async (transaction) => {
      const kept = await this.assessments.save(results, transaction);
      for (const alert of kept.flatMap(({ alerts }) => alerts))
        await this.mailer.enqueue(alert, transaction);
      return kept;
    });
    await this.announce(saved.filter(({ isNews }) => isNews).map(({ subject }) => subject));
    return results.filter((result) => !saved.includes(result)).map(({ subject }) => subject.linkId);
  }

  private async announce(links: ActiveLink[]): Promise<void> {
    await Promise.all(
      links.map(({ doctorId, patientId }) =>
        this.realtime.publish([doctorId], 'worklist.changed', { patientId }),
      ),
    );
  }
}

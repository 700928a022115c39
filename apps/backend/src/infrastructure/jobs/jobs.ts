import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import { Log } from '../../domain/log';
import { Database, type Queries } from '../database/database';

const ADD_JOB = { text: 'select from graphile_worker.add_job($1, $2::json)' };
const SCHEDULES = { minute: '* * * * *', hour: '0 * * * *' };

/** Queues a job. With a transaction, it is queued if and only if that commits. */
export type Enqueue<Payload> = (payload: Payload, transaction?: Queries) => Promise<void>;

/** Work that outlives a request or a process. Declare it in a constructor. */
@Injectable()
export class Jobs implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly tasks: TaskList = {};
  private readonly sweeps: { name: string; match: string; sweep: () => Promise<unknown> }[] = [];
  private runner?: Runner;

  constructor(
    private readonly database: Database,
    private readonly log: Log,
  ) {}

  /** A job runs at least once, on any process, and is retried with backoff. Payloads hold ids. */
  define<Payload>(name: string, work: (payload: Payload) => Promise<unknown>): Enqueue<Payload> {
    this.tasks[name] = async (payload) => {
      try {
        await work(payload as Payload);
      } catch (error) {
        this.log.failure(`Job ${name} failed`, error);
        // The queue stores this message, and the original may quote a record.
        throw new Error('See the server log', { cause: error });
      }
    };
    return async (payload, transaction = this.database) => {
      await transaction.query(ADD_JOB, [name, JSON.stringify(payload)]);
    };
  }

  /** A sweep looks for what the clock has made due. One process runs it each time. */
  every(period: keyof typeof SCHEDULES, name: string, sweep: () => Promise<unknown>): void {
    this.define(name, sweep);
    this.sweeps.push({ name, match: SCHEDULES[period], sweep });
  }

  async sweepNow(): Promise<void> {
    for (const { sweep } of this.sweeps) await sweep();
  }

  async onApplicationBootstrap(): Promise<void> {
    this.runner = await run({
      pgPool: this.database.pool,
      concurrency: 2,
      noHandleSignals: true,
      taskList: this.tasks,
      parsedCronItems: parseCronItems(
        this.sweeps.map(({ name, match }) => ({
          task: name,
          match,
          options: { backfillPeriod: 0, jobKey: name },
        })),
      ),
      logger: new Logger(() => (level, _message, meta) => {
        if (level === 'error') this.log.failure('The job queue met an error', meta?.error);
      }),
    });
  }

  async onModuleDestroy(): Promise<void> {
    await this.runner?.stop();
  }
}

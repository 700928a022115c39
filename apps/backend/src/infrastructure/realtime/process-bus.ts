import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { SECOND_MS } from '@glomera/shared';
import { Inject, Injectable } from '@nestjs/common';
import pg from 'pg';
import { Log } from '../../domain/log';
import { SETTINGS, type Settings } from '../../settings';

const CHANNEL = 'glomera_events';
const NOTIFY = {
  name: 'notify',
  text: `select pg_notify('${CHANNEL}', part) from unnest($1::text[]) part`,
};
/** NOTIFY refuses 8,000 bytes. The parts of one statement arrive together and in order. */
const PART = /.{1,7900}/g;
const RECONNECT_MS = SECOND_MS / 2;
const PROBE_MS = 10 * SECOND_MS;

interface Batch {
  messages: unknown[];
  /** The sender failed to send something before this. */
  followsGap: boolean;
}

/** Carries messages to the other server processes. `gap` says that some may have been missed. */
@Injectable()
export class ProcessBus extends EventEmitter<{ message: [unknown]; gap: [] }> {
  private readonly id = randomUUID();
  private client?: pg.Client;
  /** Probes the connection while there is one, and retries while there is none. */
  private timer?: NodeJS.Timeout;
  private isStopped = false;
  private hasDropped = false;
  private waiting?: unknown[];
  private sent = Promise.resolve();
  private received = '';

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly log: Log,
  ) {
    super();
  }

  get isConnected(): boolean {
    return this.client !== undefined;
  }

  async start(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.settings.databaseUrl,
      connectionTimeoutMillis: PROBE_MS,
      query_timeout: PROBE_MS,
    });
    const lose = (error: unknown): void => this.lose(client, error);
    client.on('error', lose).on('notification', ({ payload = '' }) => this.receive(payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    if (this.isStopped) return client.end();
    this.client = client;
    this.timer = setInterval(() => client.query('select').catch(lose), PROBE_MS);
    if (this.hasDropped) await this.notify([]);
  }

  /** Resolves once the message is sent or given up. What gathers meanwhile goes as one batch. */
  send(message: unknown): Promise<void> {
    if (!this.waiting) {
      const messages: unknown[] = (this.waiting = []);
      this.sent = this.sent.then(() => {
        this.waiting = undefined;
        return this.notify(messages);
      });
    }
    this.waiting.push(message);
    return this.sent;
  }

  async stop(): Promise<void> {
    await this.sent;
    this.isStopped = true;
    clearTimeout(this.timer);
    const { client } = this;
    this.client = undefined;
    await client?.end();
  }

  private async notify(messages: unknown[]): Promise<void> {
    const { client } = this;
    const batch: Batch = { messages, followsGap: this.hasDropped };
    this.hasDropped = !client;
    const parts = Buffer.from(JSON.stringify(batch)).toString('base64').match(PART) ?? [];
    const labelled = parts.map((part, index) => `${this.id} ${index + 1} ${parts.length} ${part}`);
    await client?.query({ ...NOTIFY, values: [labelled] }).catch((error: unknown) => {
      this.hasDropped = true;
      this.lose(client, error);
    });
  }

  private receive(payload: string): void {
    const [sender, number, count, part = ''] = payload.split(' ');
    if (sender === this.id) return;
    this.received = number === '1' ? part : this.received + part;
    if (number !== count) return;
    const batch = JSON.parse(Buffer.from(this.received, 'base64').toString()) as Batch;
    if (batch.followsGap) this.emit('gap');
    for (const message of batch.messages) this.emit('message', message);
  }

  private lose(client: pg.Client, error: unknown): void {
    if (this.client !== client) return;
    this.log.failure('The connection to the other processes broke', error);
    this.client = undefined;
    clearInterval(this.timer);
    void client.end();
    this.emit('gap');
    this.reconnect();
  }

  private reconnect(): void {
    if (this.isStopped) return;
    this.timer = setTimeout(() => this.start().catch(() => this.reconnect()), RECONNECT_MS);
  }
}

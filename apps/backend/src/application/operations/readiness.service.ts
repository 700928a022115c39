import { ApiError } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { Database } from '../../infrastructure/database/database';
import { Realtime } from '../realtime/realtime';

@Injectable()
export class ReadinessService {
  constructor(
    private readonly database: Database,
    private readonly realtime: Realtime,
  ) {}

  /** Mail is left out: without it, everything but emailed codes and alerts still works. */
  async check(): Promise<void> {
    if (!this.realtime.isListening) throw new ApiError('unavailable');
    await this.database.ping();
  }
}

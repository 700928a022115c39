import { ApiError, SECOND_MS } from '@glomera/shared';
import { Inject, Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { Log } from '../../domain/log';
import type { MailContent } from '../../domain/mail';
import { SETTINGS, type Settings } from '../../settings';

/** Someone is waiting on a sign-in screen, so a silent mail server is given up on soon. */
const PATIENCE_MS = 8 * SECOND_MS;

@Injectable()
export class Mailer {
  private readonly transport;

  constructor(
    @Inject(SETTINGS) { smtp, mailFrom }: Settings,
    private readonly log: Log,
  ) {
    this.transport = createTransport(
      {
        ...smtp,
        dnsTimeout: PATIENCE_MS,
        connectionTimeout: PATIENCE_MS,
        greetingTimeout: PATIENCE_MS,
        socketTimeout: PATIENCE_MS,
      },
      { from: { name: 'Glomera', address: mailFrom } },
    );
  }

  async send(to: string, { subject, text }: MailContent): Promise<void> {
    try {
      await this.transport.sendMail({ to: { name: '', address: to }, subject, text });
    } catch (error) {
      this.log.failure('A mail could not be sent', error);
      throw new ApiError('mail_unavailable');
    }
  }
}

import { Injectable } from '@nestjs/common';
import { alertMail, type Alert } from '../../domain/patients/alert-mails';
import { UsersRepository } from '../../infrastructure/accounts/users.repository';
import { Jobs, type Enqueue } from '../../infrastructure/jobs/jobs';
import { Mailer } from '../../infrastructure/mail/mailer';

@Injectable()
export class AlertMailer {
  readonly enqueue: Enqueue<Alert>;

  constructor(jobs: Jobs, users: UsersRepository, mailer: Mailer) {
    this.enqueue = jobs.define<Alert>('send_alert_mail', async ({ userId, about }) => {
      const user = await users.find(userId);
      if (user?.emailAlerts) await mailer.send(user.email, alertMail(about, user.locale));
    });
  }
}

import type { Locale } from '@glomera/shared';
import type { MailContent } from '../mail';

export interface Alert {
  userId: string;
  about: 'urgentFlag' | 'unreadInstruction';
}

// Mail is not confidential, so these name nobody and say nothing about anyone's health.
const WORDING: Record<Locale, Record<Alert['about'], MailContent> & { optOut: string }> = {
  en: {
    urgentFlag: {
      subject: 'Something in Glomera needs your attention',
      text: 'There is a new urgent item on your list. Please open Glomera to see it.',
    },
    unreadInstruction: {
      subject: 'You have an unread message in Glomera',
      text: 'An important message is waiting for you. Please open Glomera to read it.',
    },
    optOut: 'You can turn these emails off in the app, under Profile.',
  },
  ru: {
    urgentFlag: {
      subject: '«Гломера»: нужно ваше внимание',
      text: 'В вашем списке появился срочный сигнал. Пожалуйста, откройте «Гломеру» и посмотрите его.',
    },
    unreadInstruction: {
      subject: 'У вас непрочитанное сообщение в «Гломере»',
      text: 'Вас ждёт важное сообщение. Пожалуйста, откройте «Гломеру» и прочитайте его.',
    },
    optOut: 'Эти письма можно отключить в приложении, в разделе «Профиль».',
  },
};

export function alertMail(about: Alert['about'], locale: Locale): MailContent {
  const { [about]: mail, optOut } = WORDING[locale];
  return { ...mail, text: `${mail.text}\n\n${optOut}` };
}

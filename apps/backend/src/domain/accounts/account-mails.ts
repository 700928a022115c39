import type { Locale } from '@glomera/shared';
import type { MailContent } from '../mail';
import { EMAIL_CODE_MINUTES } from './lifetimes';

export type CodePurpose = 'signUp' | 'signIn' | 'alreadyRegistered';

interface Wording extends Record<CodePurpose | 'noAccount', MailContent> {
  codeAdvice: string;
  notYou: string;
}

const WORDING: Record<Locale, Wording> = {
  en: {
    signUp: {
      subject: 'Confirm your email for Glomera',
      text: 'Enter this code in Glomera to finish creating your account:',
    },
    signIn: { subject: 'Your Glomera code', text: 'Enter this code in Glomera:' },
    alreadyRegistered: {
      subject: 'You already have a Glomera account',
      text: 'This address already has a Glomera account. Its password and role have not changed. Enter this code to sign in to it:',
    },
    noAccount: {
      subject: 'No Glomera account uses this address',
      text: 'Someone asked for a Glomera sign-in code, but no account uses this address. Try another address, or create an account in the app.',
    },
    codeAdvice: `The code works for ${EMAIL_CODE_MINUTES} minutes. Do not share it with anyone, even your doctor.`,
    notYou: 'If this was not you, ignore this email.',
  },
  ru: {
    signUp: {
      subject: 'Подтвердите почту для «Гломеры»',
      text: 'Введите этот код в «Гломере», чтобы завершить регистрацию:',
    },
    signIn: { subject: 'Ваш код для «Гломеры»', text: 'Введите этот код в «Гломере»:' },
    alreadyRegistered: {
      subject: 'У вас уже есть аккаунт в «Гломере»',
      text: 'На этот адрес уже зарегистрирован аккаунт в «Гломере». Его пароль и роль не изменились. Чтобы войти, введите код:',
    },
    noAccount: {
      subject: 'Аккаунт в «Гломере» с этим адресом не найден',
      text: 'Кто-то запросил код для входа в «Гломеру», но аккаунта с этим адресом нет. Попробуйте другой адрес или зарегистрируйтесь в приложении.',
    },
    codeAdvice: `Код действует ${EMAIL_CODE_MINUTES} минут. Не сообщайте его никому, даже врачу.`,
    notYou: 'Если это были не вы, просто не обращайте внимания на письмо.',
  },
};

export function codeMail(purpose: CodePurpose, locale: Locale, code: string): MailContent {
  const { [purpose]: mail, codeAdvice, notYou } = WORDING[locale];
  return { ...mail, text: [mail.text, code, codeAdvice, notYou].join('\n\n') };
}

export function noAccountMail(locale: Locale): MailContent {
  const { noAccount, notYou } = WORDING[locale];
  return { ...noAccount, text: `${noAccount.text}\n\n${notYou}` };
}

import { authRoutes, emailSchema } from '@glomera/shared';
import Mail from 'lucide-react-native/icons/mail';
import { useState, useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/locale';
import { usePorts, useSession } from '../../session/app-context';
import { Button } from '../../ui/button';
import { FormCard } from '../../ui/form/form-card';
import { PasswordField, TextField } from '../../ui/form/text-field';
import { useSubmit } from '../../ui/form/use-submit';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Footnote } from '../../ui/notice';
import { Screen } from '../../ui/screen/screen';
import { CodeStep, sendCode, type SentCode } from './code-step';
import { EMAIL_INPUT } from './email-input';
import { useAttempt } from './use-attempt';

const schema = authRoutes.signIn.body.omit({ deviceName: true });

interface Props {
  /** Set when the device holds this account's data, so that no other may sign in. */
  onlyEmail?: string;
  above?: ReactNode;
  below?: ReactNode;
}

export function SignInScreen({ onlyEmail, above, below }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { device } = usePorts();
  const session = useSession();
  const { attempt, failure } = useAttempt();
  const [sent, setSent] = useState<SentCode | null>(null);
  const [isSendingCode, startSendingCode] = useTransition();
  const form = useZodForm(schema, { email: onlyEmail ?? '', password: '' });

  const submit = useSubmit(form, (values) =>
    attempt(async () => {
      const body = { ...values, deviceName: device.name() };
      await session.signIn(await session.http.call(authRoutes.signIn, { body }));
    }),
  );

  async function emailCode(): Promise<void> {
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const body = { email: emailSchema.parse(form.getValues('email')), locale };
    await attempt(async () =>
      setSent(
        await sendCode(body.email, () => session.http.call(authRoutes.requestCode, { body })),
      ),
    );
  }

  if (sent) return <CodeStep sent={sent} offersNewPassword onBack={() => setSent(null)} />;
  return (
    <Screen title={t('account.signInTitle')} back={!onlyEmail}>
      {above}
      <FormCard>
        <TextField
          control={form.control}
          name="email"
          label={t('account.email')}
          readOnly={!!onlyEmail}
          {...EMAIL_INPUT}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('account.password')}
          onSubmitEditing={submit.onPress}
        />
      </FormCard>
      {failure}
      <Button label={t('account.signIn')} {...submit} />
      <Button
        variant="secondary"
        icon={Mail}
        label={t('account.emailMeACode')}
        busy={isSendingCode}
        onPress={() => startSendingCode(emailCode)}
      />
      <Footnote text={t('account.forgotPassword')} />
      {below}
    </Screen>
  );
}

import { authRoutes, LIMITS, roleSchema } from '@glomera/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/locale';
import { usePorts, useSession } from '../../session/app-context';
import { Button } from '../../ui/button';
import { SegmentedField } from '../../ui/form/choice-fields';
import { FormCard } from '../../ui/form/form-card';
import { PasswordField, TextField } from '../../ui/form/text-field';
import { CheckboxField } from '../../ui/form/toggle-fields';
import { useSubmit } from '../../ui/form/use-submit';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { PrivacyLink } from '../privacy/privacy-link';
import { CodeStep, sendCode, type SentCode } from './code-step';
import { EMAIL_INPUT } from './email-input';
import { useAttempt } from './use-attempt';

const schema = authRoutes.signUp.body.omit({ locale: true, timeZone: true });

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { device } = usePorts();
  const { http } = useSession();
  const { attempt, failure } = useAttempt();
  const [sent, setSent] = useState<SentCode | null>(null);
  const form = useZodForm(schema, {
    displayName: '',
    email: '',
    password: '',
    acceptedDisclaimer: false,
  });
  const { control } = form;

  const submit = useSubmit(form, (values) =>
    attempt(async () => {
      const body = { ...values, locale, timeZone: device.timeZone() };
      setSent(await sendCode(values.email, () => http.call(authRoutes.signUp, { body })));
    }),
  );

  if (sent) return <CodeStep sent={sent} onBack={() => setSent(null)} />;
  return (
    <Screen
      title={t('account.createAccount')}
      back
      footer={
        <>
          {failure}
          <Button label={t('common.continue')} {...submit} />
        </>
      }
    >
      <FormCard>
        <SegmentedField
          control={control}
          name="role"
          label={t('account.signUp.role')}
          hint={t('account.signUp.roleHint')}
          options={roleSchema.options.map((value) => ({
            value,
            label: t(`account.roles.${value}`),
          }))}
        />
        <TextField
          control={control}
          name="displayName"
          label={t('account.signUp.name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField control={control} name="email" label={t('account.email')} {...EMAIL_INPUT} />
        <PasswordField
          control={control}
          name="password"
          label={t('account.password')}
          hint={t('account.passwordHint', { min: LIMITS.passwordMinCharacters })}
          autoComplete="new-password"
        />
      </FormCard>
      <FormCard title={t('account.disclaimer.title')}>
        <Text variant="detail" color="ink">
          {t('account.disclaimer.text')}
        </Text>
        <PrivacyLink alignStart className="-my-3" />
        <CheckboxField
          control={control}
          name="acceptedDisclaimer"
          label={t('account.disclaimer.accept')}
        />
      </FormCard>
    </Screen>
  );
}

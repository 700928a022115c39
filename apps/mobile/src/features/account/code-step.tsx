import {
  authRoutes,
  blankAsNull,
  emailCodeSchema,
  LIMITS,
  newPasswordSchema,
} from '@glomera/shared';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { usePorts, useSession } from '../../session/app-context';
import { Button } from '../../ui/button';
import { FormCard } from '../../ui/form/form-card';
import { PasswordField, TextField } from '../../ui/form/text-field';
import { useSubmit } from '../../ui/form/use-submit';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Footnote } from '../../ui/notice';
import { useToast } from '../../ui/overlay/toast';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { useAttempt } from './use-attempt';

const schema = z.object({ code: emailCodeSchema, newPassword: blankAsNull(newPasswordSchema) });

export interface SentCode {
  email: string;
  challengeId: string;
  send: () => Promise<{ challengeId: string }>;
}

export async function sendCode(email: string, send: SentCode['send']): Promise<SentCode> {
  return { email, send, ...(await send()) };
}

interface Props {
  sent: SentCode;
  offersNewPassword?: boolean;
  onBack: () => void;
}

export function CodeStep({ sent, offersNewPassword, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { device } = usePorts();
  const session = useSession();
  const toast = useToast();
  const { attempt, failure } = useAttempt();
  const [challengeId, setChallengeId] = useState(sent.challengeId);
  const form = useZodForm(schema, { code: '', newPassword: '' });
  // The phone's own way back also returns to the form, with what was typed in it.
  usePreventRemove(true, onBack);

  const submit = useSubmit(form, ({ code, newPassword }) =>
    attempt(async () => {
      const body = {
        challengeId,
        code,
        newPassword: newPassword ?? undefined,
        deviceName: device.name(),
      };
      await session.signIn(await session.http.call(authRoutes.verifyCode, { body }));
    }),
  );

  async function sendAgain(): Promise<void> {
    setChallengeId((await sent.send()).challengeId);
    form.resetField('code');
    toast.show(t('account.code.sentAgain'));
  }

  return (
    <Screen
      title={t('account.code.title')}
      back={onBack}
      footer={<Button label={t('common.continue')} {...submit} />}
    >
      <FormCard>
        <Text>{t('account.code.sentTo', { email: sent.email })}</Text>
        <TextField
          control={form.control}
          name="code"
          label={t('account.code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={submit.onPress}
        />
        {offersNewPassword && (
          <PasswordField
            control={form.control}
            name="newPassword"
            label={t('account.code.newPassword')}
            hint={t('account.code.newPasswordHint', { min: LIMITS.passwordMinCharacters })}
            autoComplete="new-password"
            optional
          />
        )}
      </FormCard>
      {failure}
      <Footnote text={t('account.code.help')} />
      <Button
        variant="text"
        label={t('account.code.sendAgain')}
        onPress={() => attempt(sendAgain)}
      />
    </Screen>
  );
}

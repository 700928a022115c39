import { deviceRoutes, LIMITS, newPasswordSchema, privacyRoutes } from '@glomera/shared';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServerMutation } from '../../session/use-server-query';
import { Button } from '../../ui/button';
import { FormCard } from '../../ui/form/form-card';
import { PasswordField } from '../../ui/form/text-field';
import { useSubmit } from '../../ui/form/use-submit';
import { useZodForm } from '../../ui/form/use-zod-form';
import { haptics } from '../../ui/haptics';
import { Footnote } from '../../ui/notice';
import { useToast } from '../../ui/overlay/toast';
import { goBack } from '../../ui/screen/go-back';
import { Screen } from '../../ui/screen/screen';
import { useRunOnFocus } from '../../ui/screen/use-run-on-focus';
import { useAttempt } from '../account/use-attempt';
import { NO_PROOF_YET, ProofCard, typedProof } from './proof-card';

const schema = z.object({ proof: typedProof, newPassword: newPasswordSchema });

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const runOnFocus = useRunOnFocus();
  const { attempt, failure } = useAttempt();
  const change = useServerMutation(privacyRoutes.changePassword, [deviceRoutes.list]);
  const form = useZodForm(schema, { proof: NO_PROOF_YET, newPassword: '' });

  const submit = useSubmit(form, (body) =>
    attempt(async () => {
      await change.mutateAsync({ body });
      haptics.save();
      runOnFocus(goBack);
      toast.show(t('privacy.password.changed'));
    }),
  );

  return (
    <Screen
      title={t('privacy.password.title')}
      back
      footer={
        <>
          {failure}
          <Button label={t('common.save')} {...submit} />
        </>
      }
    >
      <FormProvider {...form}>
        <ProofCard />
      </FormProvider>
      <FormCard>
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('account.code.newPassword')}
          hint={t('account.passwordHint', { min: LIMITS.passwordMinCharacters })}
          autoComplete="new-password"
          onSubmitEditing={submit.onPress}
        />
      </FormCard>
      <Footnote text={t('privacy.password.otherDevices')} />
    </Screen>
  );
}

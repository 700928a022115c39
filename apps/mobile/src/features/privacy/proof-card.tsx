import { authRoutes, emailCodeSchema, passwordSchema } from '@glomera/shared';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { useSession, useUser } from '../../session/app-context';
import { Button } from '../../ui/button';
import { FormCard } from '../../ui/form/form-card';
import { PasswordField, TextField } from '../../ui/form/text-field';
import { useToast } from '../../ui/overlay/toast';
import { Text } from '../../ui/text';

export const typedProof = z.discriminatedUnion('by', [
  z.object({ by: z.literal('password'), password: passwordSchema }),
  z.object({ by: z.literal('code'), challengeId: z.string(), code: emailCodeSchema }),
]);

export const NO_PROOF_YET = { by: 'password', password: '' } as const;

/** Fills the `proof` of the form around it: the password or, if that is forgotten, an emailed code. */
export function ProofCard(): ReactNode {
  const { t } = useTranslation();
  const { email, locale } = useUser();
  const { http } = useSession();
  const toast = useToast();
  const form = useFormContext<{ proof: z.input<typeof typedProof> }>();
  const { control } = form;
  const isByCode = useWatch({ control, name: 'proof.by' }) === 'code';

  function startOver(proof: z.input<typeof typedProof>): void {
    form.setValue('proof', proof);
    form.clearErrors('proof');
  }

  const sending = useMutation({
    mutationFn: () => http.call(authRoutes.requestCode, { body: { email, locale } }),
    onSuccess({ challengeId }) {
      if (isByCode) toast.show(t('account.code.sentAgain'));
      startOver({ by: 'code', challengeId, code: '' });
    },
    onError: toast.error,
  });

  return (
    <FormCard title={t('privacy.proof.title')}>
      {isByCode ? (
        <>
          <Text>{t('account.code.sentTo', { email })}</Text>
          <TextField
            control={control}
            name="proof.code"
            label={t('account.code.label')}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
        </>
      ) : (
        <PasswordField
          control={control}
          name="proof.password"
          label={t('privacy.proof.password')}
          autoComplete="current-password"
        />
      )}
      <View className="-my-2 flex-row flex-wrap gap-x-5">
        <Button
          variant="text"
          alignStart
          label={t(isByCode ? 'account.code.sendAgain' : 'privacy.proof.useCode')}
          busy={sending.isPending}
          onPress={() => sending.mutate()}
        />
        {isByCode && (
          <Button
            variant="text"
            alignStart
            label={t('privacy.proof.usePassword')}
            onPress={() => startOver(NO_PROOF_YET)}
          />
        )}
      </View>
    </FormCard>
  );
}

import { privacyRoutes } from '@glomera/shared';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccount, useSession, useUser } from '../../session/app-context';
import { Button } from '../../ui/button';
import { useSubmit } from '../../ui/form/use-submit';
import { useZodForm } from '../../ui/form/use-zod-form';
import { useConfirm } from '../../ui/overlay/confirm';
import { Row, RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen/screen';
import { useAttempt } from '../account/use-attempt';
import { NO_PROOF_YET, ProofCard, typedProof } from './proof-card';
import { TopicCard } from './topic-card';

const schema = z.object({ proof: typedProof });

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const { api } = useAccount();
  const session = useSession();
  const confirm = useConfirm();
  const { attempt, failure } = useAttempt();
  const form = useZodForm(schema, { proof: NO_PROOF_YET });

  const submit = useSubmit(form, async (body) => {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('privacy.deletion.ask.title'),
      message: t(`privacy.deletion.ask.${role}`),
      confirmLabel: t('privacy.deletion.ask.action'),
      danger: true,
    });
    if (!isConfirmed) return;
    await attempt(async () => {
      await api.call(privacyRoutes.deleteAccount, { body });
      await session.signOut();
      void confirm({
        icon: CircleCheck,
        title: t('privacy.deletion.done.title'),
        message: t(`privacy.deletion.done.${role}`),
        confirmLabel: t('common.ok'),
        cancelLabel: null,
      });
    });
  });

  return (
    <Screen
      title={t('privacy.deletion.title')}
      back
      footer={
        <>
          {failure}
          <Button variant="danger" label={t('privacy.deletion.title')} {...submit} />
        </>
      }
    >
      <TopicCard
        raised
        icon={Trash}
        tone="urgent"
        title={t('privacy.deletion.final')}
        text={t(`privacy.deletion.${role}`)}
      />
      {role === 'patient' && (
        <RowGroup>
          <Row
            icon={Download}
            title={t('privacy.deletion.exportFirst')}
            onPress={() => router.push('/profile/export')}
          />
        </RowGroup>
      )}
      <FormProvider {...form}>
        <ProofCard />
      </FormProvider>
    </Screen>
  );
}

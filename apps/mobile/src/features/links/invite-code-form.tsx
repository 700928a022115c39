import { linkRoutes } from '@glomera/shared';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../session/app-context';
import { useServerMutation } from '../../session/use-server-query';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { TextField } from '../../ui/form/text-field';
import { useSubmit } from '../../ui/form/use-submit';
import { useZodForm } from '../../ui/form/use-zod-form';
import { haptics } from '../../ui/haptics';
import { IconTile } from '../../ui/icon';
import { Footnote } from '../../ui/notice';
import { useConfirm } from '../../ui/overlay/confirm';
import { Text } from '../../ui/text';
import { useAttempt } from '../account/use-attempt';
import { PeerRow } from './peer-row';

export function InviteCodeForm(): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const confirm = useConfirm();
  const { attempt, failure } = useAttempt();
  const request = useServerMutation(linkRoutes.request, [linkRoutes.list]);
  const form = useZodForm(linkRoutes.request.body, { code: '' });

  const submit = useSubmit(form, (body) =>
    attempt(async () => {
      const doctor = await api.call(linkRoutes.preview, { body });
      const isConfirmed = await confirm({
        title: t('links.preview.title'),
        details: (
          <>
            <PeerRow peer={doctor} />
            <Text color="muted">{t('links.shared')}</Text>
          </>
        ),
        confirmLabel: t('links.preview.action'),
      });
      if (!isConfirmed) return;
      await request.mutateAsync({ body });
      haptics.save();
    }),
  );

  return (
    <>
      <Card raised className="gap-3">
        <IconTile icon={Stethoscope} />
        <Text variant="title" role="heading" aria-level={2}>
          {t('links.enter.title')}
        </Text>
        <Text color="muted">{t('links.enter.message')}</Text>
        <TextField
          control={form.control}
          name="code"
          label={t('links.inviteCode')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={submit.onPress}
        />
        {failure}
        <Button label={t('common.continue')} {...submit} />
      </Card>
      <Footnote text={t('links.enter.private')} />
    </>
  );
}

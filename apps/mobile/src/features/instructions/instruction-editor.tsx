import { instructionTypeSchema, type Instruction } from '@glomera/shared';
import { router, useLocalSearchParams } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useAccount } from '../../session/app-context';
import type { HeldThread } from '../../storage/chat/chat-tables';
import { Button } from '../../ui/button';
import { useToday } from '../../ui/clock';
import { SegmentedField } from '../../ui/form/choice-fields';
import { DateField } from '../../ui/form/date-field';
import { FormCard } from '../../ui/form/form-card';
import { TextField } from '../../ui/form/text-field';
import { SwitchField } from '../../ui/form/toggle-fields';
import { useSubmit } from '../../ui/form/use-submit';
import { useUnsavedGuard } from '../../ui/form/use-unsaved-guard';
import { useZodForm } from '../../ui/form/use-zod-form';
import { haptics } from '../../ui/haptics';
import { Footnote } from '../../ui/notice';
import { useConfirm } from '../../ui/overlay/confirm';
import { Screen } from '../../ui/screen/screen';
import { RoutedThread } from '../chat/routed-thread';
import { useThreadPath } from '../chat/use-thread-path';
import { DoseChangeFields } from './dose-change-fields';
import { DoseTable } from './dose-table';
import { instructionFormSchema, isLargeChange } from './instruction-form';
import { useInstructions } from './use-instructions';

export function InstructionEditorRoute(): ReactNode {
  return <RoutedThread screen={NewOrAmended} />;
}

function NewOrAmended({ thread }: { thread: HeldThread }): ReactNode {
  const { amend } = useLocalSearchParams<{ amend?: string }>();
  const { data, isPending } = useInstructions(thread.id);
  if (amend && isPending) return null;
  return <Editor thread={thread} old={data?.find(({ id }) => id === amend)?.instruction} />;
}

function Editor({ thread, old }: { thread: HeldThread; old?: Instruction }): ReactNode {
  const { t } = useTranslation();
  const { chat } = useAccount();
  const format = useFormat();
  const today = useToday();
  const confirm = useConfirm();
  const path = useThreadPath(thread.id);
  const form = useZodForm(instructionFormSchema(today, { isAmendment: !!old }), {
    type: old?.type ?? 'general',
    title: old?.title ?? '',
    body: old?.body ?? '',
    doseChange: old?.doseChange ?? null,
    amounts: old?.doseChange?.doses.map(({ amount }) => format.typed(amount)) ?? [],
    testDate: old?.testDate ?? '',
    isTacrolimusTest: old?.isTacrolimusTest ?? false,
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const leaveScreen = useUnsavedGuard(form.formState.isDirty);

  const submit = useSubmit(form, async (content) => {
    if (content.doseChange && isLargeChange(content.doseChange)) {
      const isMeant = await confirm({
        tone: 'watch',
        title: t('instructions.form.largeTitle'),
        message: t('instructions.form.largeMessage'),
        details: <DoseTable change={content.doseChange} />,
        confirmLabel: t('instructions.form.send'),
      });
      if (!isMeant) return;
    }
    await (old ? chat.amend(old, content) : chat.instruct(thread.id, content));
    haptics.save();
    leaveScreen(() => router.dismissTo(path));
  });

  return (
    <Screen
      title={t(old ? 'instructions.edit' : 'instructions.new')}
      subtitle={thread.peerName}
      back
      footer={<Button icon={Send} label={t('instructions.form.send')} {...submit} />}
    >
      <SegmentedField
        control={control}
        name="type"
        label={t('instructions.form.type')}
        options={instructionTypeSchema.options.map((value) => ({
          value,
          label: t(`instructions.type.${value}`),
        }))}
      />
      {type === 'dose_change' && <DoseChangeFields form={form} patientId={thread.patientId} />}
      {type === 'test_order' && (
        <FormCard title={t('instructions.form.test')}>
          <DateField
            control={control}
            name="testDate"
            label={t('instructions.form.testDate')}
            min={today}
            optional
          />
          <SwitchField
            control={control}
            name="isTacrolimusTest"
            label={t('instructions.form.isTacrolimus')}
            hint={t('instructions.form.isTacrolimusDetail')}
          />
        </FormCard>
      )}
      <FormCard title={t('instructions.form.text')}>
        <TextField control={control} name="title" label={t('instructions.form.title')} />
        <TextField
          control={control}
          name="body"
          label={t('instructions.form.body')}
          multiline
          optional
        />
      </FormCard>
      {old && <Footnote text={t('instructions.form.reopens')} />}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../button';
import { haptics } from '../haptics';
import { Sheet, type SheetProps } from '../overlay/sheet';
import { useConfirmDiscard } from './use-confirm-discard';
import { useSubmit } from './use-submit';

interface Props<Values extends FieldValues, Output> extends Omit<SheetProps, 'footer' | 'visible'> {
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => unknown;
  saveLabel?: string;
}

/** A short form in a sheet. It closes once saved, and asks before typed text is lost. */
export function FormSheet<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const { form, onSave, onClose, saveLabel = t('common.save'), children, ...sheet } = props;
  const { isDirty } = form.formState;
  const confirmDiscard = useConfirmDiscard();
  const submit = useSubmit(form, async (values) => {
    await onSave(values);
    haptics.save();
    onClose();
  });

  async function close(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet {...sheet} onClose={close} footer={<Button label={saveLabel} {...submit} />}>
      <View className="gap-3">{children}</View>
    </Sheet>
  );
}

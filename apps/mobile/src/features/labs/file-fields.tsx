import { LIMITS } from '@glomera/shared';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePorts } from '../../session/app-context';
import { Button } from '../../ui/button';
import { FieldProblem } from '../../ui/form/field';
import { FormCard } from '../../ui/form/form-card';
import { Sheet } from '../../ui/overlay/sheet';
import { useToast } from '../../ui/overlay/toast';
import { Text } from '../../ui/text';
import { FileGrid } from '../files/file-grid';
import { FileSourceOptions } from '../files/file-source-options';
import { useFilePicker, type FilePicking } from '../files/use-file-picker';
import type { LabForm } from './panel-fields';

const MOST = LIMITS.attachmentsPerLab;

/** Adds picked files to the form, and at first any photo that Android interrupted. */
export function useLabFilePicker({ control, getValues, setValue }: LabForm): FilePicking {
  const { picker } = usePorts().files;
  const toast = useToast();
  const room = MOST - useWatch({ control, name: 'attachmentIds' }).length;
  const picking = useFilePicker(room, (ids) => {
    const all = [...getValues('attachmentIds'), ...ids];
    setValue('attachmentIds', all, { shouldDirty: true });
  });
  const recover = useEffectEvent(() => picker.recover().then(picking.take).catch(toast.error));
  useEffect(() => void recover(), []);
  return picking;
}

export function FileFields({ form, picker }: { form: LabForm; picker: FilePicking }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'attachmentIds' });
  const [isChoosing, setChoosing] = useState(false);
  const ids = field.value;
  const hasRoom = ids.length < MOST;
  const remove = (removed: string): void => {
    form.setValue('removedAttachmentIds', [...form.getValues('removedAttachmentIds'), removed]);
    field.onChange(ids.filter((id) => id !== removed));
  };
  return (
    <FormCard title={t('files.title')}>
      {ids.length > 0 && <FileGrid ids={ids} onRemove={remove} />}
      {hasRoom && (
        <Button
          variant="secondary"
          icon={Paperclip}
          label={t('files.add')}
          busy={picker.busy}
          onPress={() => setChoosing(true)}
        />
      )}
      <FieldProblem problem={fieldState.error?.message} />
      <Text variant="caption">
        {hasRoom
          ? t('files.count', { number: ids.length, most: MOST })
          : t('files.full', { most: MOST })}
      </Text>
      <Sheet visible={isChoosing} title={t('files.add')} onClose={() => setChoosing(false)}>
        <FileSourceOptions picker={picker} />
      </Sheet>
    </FormCard>
  );
}

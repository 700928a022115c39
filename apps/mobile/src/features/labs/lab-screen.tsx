import { labTitle, type LabResult } from '@glomera/shared';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { useAccount } from '../../session/app-context';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/overlay/confirm';
import { useToast } from '../../ui/overlay/toast';
import { goBack } from '../../ui/screen/go-back';
import { Screen } from '../../ui/screen/screen';
import { ReadingAdvice } from '../flags/reading-advice';
import { LabDetail } from './lab-detail';
import { SavedLab } from './saved-lab';

export function LabScreen(): ReactNode {
  return <SavedLab>{(lab) => <OwnLab lab={lab} />}</SavedLab>;
}

function OwnLab({ lab }: { lab: LabResult }): ReactNode {
  const { t } = useTranslation();
  const { records } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const title = labTitle(lab, useLocale());
  const day = useFormat().dayLong(lab.takenAt);
  const edit = (): void => router.push(`/labs/${lab.id}/edit`);

  async function remove(): Promise<void> {
    const count = lab.attachmentIds.length;
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('labs.deleteTitle'),
      message:
        count > 0 ? t('labs.deleteWithFiles', { day, count }) : t('labs.deleteMessage', { day }),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!isConfirmed) return;
    goBack();
    await records.remove('lab', lab.id).catch(toast.error);
  }

  return (
    <Screen
      title={title}
      subtitle={day}
      back
      actions={[{ icon: Pencil, label: t('common.edit'), onPress: edit }]}
    >
      {lab.type === 'tacrolimus' && <ReadingAdvice kinds={['lab']} />}
      <LabDetail lab={lab} />
      <Button variant="dangerText" icon={Trash} label={t('labs.delete')} onPress={remove} />
    </Screen>
  );
}

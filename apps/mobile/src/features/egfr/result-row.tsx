import type { EgfrResult } from '@glomera/shared';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatQuantity } from '../../i18n/line-breaks';
import { useFormat } from '../../i18n/use-format';
import { useAccount } from '../../session/app-context';
import { Icon } from '../../ui/icon';
import { useConfirm } from '../../ui/overlay/confirm';
import { Sheet, SheetOption } from '../../ui/overlay/sheet';
import { useToast } from '../../ui/overlay/toast';
import { Row } from '../../ui/row';
import { EgfrFigure } from './egfr-figure';

export function ResultRow(props: { result: EgfrResult; onPress: () => void }): ReactNode {
  const { sampleDate, creatinine, unit, egfr, stage } = props.result;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row
      title={format.day(sampleDate)}
      detail={t('egfr.history.creatinine', {
        quantity: formatQuantity(format.number(creatinine), t(`egfr.units.${unit}`)),
      })}
      onPress={props.onPress}
      accessory={<EgfrFigure egfr={egfr} stage={stage} />}
      trailing={<Icon icon={Ellipsis} />}
    />
  );
}

export function ResultSheet(props: { result: EgfrResult; onClose: () => void }): ReactNode {
  const { id, sampleDate, egfr, stage } = props.result;
  const { t } = useTranslation();
  const { records } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const day = useFormat().dayLong(sampleDate);

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('egfr.history.deleteTitle'),
      message: t('egfr.history.deleteMessage', { egfr, day }),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (isConfirmed) await records.remove('egfr', id).catch(toast.error);
  }

  return (
    <Sheet title={day} subtitle={t('egfr.reading', { egfr, stage })} onClose={props.onClose}>
      <SheetOption
        icon={Pencil}
        title={t('common.edit')}
        onPress={() => router.push({ pathname: './calculator', params: { id } })}
      />
      <SheetOption icon={Trash} title={t('common.delete')} danger onPress={remove} />
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import { useConfirm } from '../overlay/confirm';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      confirmLabel: t('common.unsaved.leave'),
      cancelLabel: t('common.unsaved.stay'),
      danger: true,
    });
}

import type { Instruction } from '@glomera/shared';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { DoseTable } from '../instructions/dose-table';
import { useUnappliedOrders } from './use-dose-orders';
import { useOpenEditor } from './use-open-editor';

export function ApplyOrderButton({ order }: { order: Instruction }): ReactNode {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  return (
    <Button
      label={t('meds.order.apply')}
      onPress={() => openEditor({ id: order.doseChange?.medicationId, order: order.id })}
    />
  );
}

/** A notice for each acknowledged dose change that is still to be saved: all, or one medication's. */
export function UnappliedOrders({ medicationId }: { medicationId?: string }): ReactNode {
  const { t } = useTranslation();
  return useUnappliedOrders()
    .filter(({ doseChange }) => !medicationId || doseChange.medicationId === medicationId)
    .map((order) => (
      <Notice
        key={order.id}
        tone="watch"
        icon={ClipboardList}
        title={t('instructions.status.notApplied')}
        message={t('meds.order.notApplied')}
      >
        <DoseTable change={order.doseChange} />
        <ApplyOrderButton order={order} />
      </Notice>
    ));
}

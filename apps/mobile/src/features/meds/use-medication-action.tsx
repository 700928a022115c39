import type { Medication } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../session/app-context';
import { useClock } from '../../ui/clock';
import { haptics } from '../../ui/haptics';
import { Notice } from '../../ui/notice';
import { useConfirm } from '../../ui/overlay/confirm';
import { useToast } from '../../ui/overlay/toast';
import { goBack } from '../../ui/screen/go-back';
import { useRunOnFocus } from '../../ui/screen/use-run-on-focus';
import { RemainingDoses } from '../doses/remaining-doses';
import { criticalWarning } from './critical-warning';

type MedicationAction = 'pause' | 'resume' | 'delete';

/** Pauses, resumes or deletes, once the patient has seen what that does to the rest of today. */
export function useMedicationAction(
  medication: Medication,
): (action: MedicationAction) => Promise<void> {
  const { t } = useTranslation();
  const { schedule } = useAccount();
  const [confirm, toast, { timeZone }] = [useConfirm(), useToast(), useClock()];
  const runOnFocus = useRunOnFocus();
  const { id, name, critical } = medication;

  async function act(action: MedicationAction): Promise<void> {
    const status = action === 'resume' ? 'active' : 'paused';
    const rows = await schedule.preview({ id, draft: { ...medication, status } });
    const details: ReactNode = (
      <>
        {critical && action !== 'resume' && <Notice {...criticalWarning(t)} />}
        <RemainingDoses rows={rows} zone={timeZone} />
      </>
    );
    const agreed = await confirm({
      title: t(`meds.${action}.title`, { name }),
      message: t(`meds.${action}.message`),
      confirmLabel: t(`meds.${action}.action`),
      danger: action === 'delete' || (critical && action === 'pause'),
      details,
    });
    if (!agreed) return;

    if (action === 'delete') await schedule.saveMedication(id, null).then(() => runOnFocus(goBack));
    else await schedule.changeMedication(id, (stored) => ({ ...stored, status }));
    haptics.save();
  }

  return (action) => act(action).catch(toast.error);
}

import { ApiError, doseEventIdPrefix, toInstant, type Medication } from '@glomera/shared';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { editedMedication, riskyChange } from '../../../domain/doses/medication-edit';
import type { EditedMedication } from '../../../domain/doses/medication-fields';
import { useAccount } from '../../../session/app-context';
import { useClock, useToday } from '../../../ui/clock';
import { haptics } from '../../../ui/haptics';
import { useConfirm } from '../../../ui/overlay/confirm';
import { useToast } from '../../../ui/overlay/toast';
import { Text } from '../../../ui/text';
import { RemainingDoses } from '../../doses/remaining-doses';
import { useWhenText } from '../../doses/use-when-text';
import { criticalWarning } from '../critical-warning';
import { newestOrderFor, type LiveOrder } from '../use-dose-orders';
import { RegimenChange } from './regimen-change';

interface MedicationSaver {
  add(medication: EditedMedication): Promise<void>;
  /** Resolves with false if the patient drew back at the question. */
  edit(opened: EditedMedication | undefined, edited: EditedMedication): Promise<boolean>;
}

/** `prefilled` is the doctor's dose change that the editor opened with. */
export function useSaveMedication(id: string, prefilled?: LiveOrder): MedicationSaver {
  const { t } = useTranslation();
  const { records, schedule, vault } = useAccount();
  const [clock, today, whenText] = [useClock(), useToday(), useWhenText()];
  const [confirm, toast] = [useConfirm(), useToast()];

  async function mayChange(before: Medication, after: Medication): Promise<boolean> {
    const risk = riskyChange(before, after, today);
    const rows = await schedule.preview({ id, draft: after });
    if (!risk && rows.length === 0) return true;
    return confirm({
      ...(risk ? criticalWarning(t) : { icon: Clock }),
      title: t(`meds.warning.${risk ?? 'today'}`),
      confirmLabel: t('meds.warning.confirm'),
      details: (
        <>
          {before.critical && !after.critical && (
            <Text variant="strong">{t('meds.warning.noRepeat')}</Text>
          )}
          <RegimenChange before={before} after={after} />
          <RemainingDoses rows={rows} zone={clock.timeZone} />
        </>
      ),
    });
  }

  /** The doctor may edit, replace or withdraw the instruction while the editor is open. */
  async function isStillOrdered(): Promise<boolean> {
    const newest = await newestOrderFor(vault, id);
    if (!prefilled || (newest?.id === prefilled.id && newest.revision === prefilled.revision))
      return true;
    await confirm({
      ...criticalWarning(t),
      title: t('meds.order.outdatedTitle'),
      message: t('meds.order.outdated'),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
    return false;
  }

  async function savedText(): Promise<string> {
    const from = toInstant(clock.now());
    const coming = await records.list('dose', {
      idPrefix: doseEventIdPrefix(id),
      from,
      oldestFirst: true,
    });
    const next = coming.find(({ status }) => status === 'pending');
    return next ? t('meds.editor.nextDose', { when: whenText(next.dueAt) }) : t('common.saved');
  }

  return {
    async add(medication) {
      await schedule.saveMedication(id, medication);
      haptics.save();
      toast.show(await savedText());
    },
    async edit(opened, edited) {
      const order = await newestOrderFor(vault, id);
      const change = (stored: Medication) =>
        editedMedication({ stored, opened, edited, order }, today);
      const before = await records.get('medication', id);
      if (!before) throw new ApiError('not_found');
      const after = change(before);
      if (!(await mayChange(before, after)) || !(await isStillOrdered())) return false;

      await schedule.changeMedication(id, change);
      haptics.save();
      toast.show(before.supply && !after.supply ? t('meds.editor.recount') : await savedText());
      return true;
    },
  };
}

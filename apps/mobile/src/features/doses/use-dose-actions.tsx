import { doseStatusAt, type DoseEvent } from '@glomera/shared';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { isEarlyAt } from '../../domain/doses/dose-groups';
import { useClock } from '../../ui/clock';
import { useConfirm } from '../../ui/overlay/confirm';
import { criticalWarning } from '../meds/critical-warning';
import { LateDoseSheet } from './late-dose-sheet';
import { useSaveAnswer } from './use-doses';
import { useWhenText } from './use-when-text';

export interface DoseActions {
  take(doses: DoseEvent[]): Promise<void>;
  skip(doses: DoseEvent[]): Promise<void>;
  undo(doses: DoseEvent[]): Promise<void>;
}

/**
 * Take, Skip and Undo, each with whatever must be asked first. They never change, so that an answer
 * redraws only its own row.
 */
export function useDoseActions(): [actions: DoseActions, lateDoseSheet: ReactNode] {
  const { t } = useTranslation();
  const whenText = useWhenText();
  const clock = useClock();
  const confirm = useConfirm();
  const save = useSaveAnswer();
  const [late, setLate] = useState<[DoseEvent, ...DoseEvent[]] | null>(null);

  async function mayAnswerNow(doses: DoseEvent[], action: 'take' | 'skip'): Promise<boolean> {
    const early = doses.find((dose) => isEarlyAt(dose, clock.now()));
    if (!early) return true;
    return confirm({
      icon: Clock,
      tone: 'watch',
      title: t('doses.early.title'),
      message: t('doses.early.message', { when: whenText(early.dueAt) }),
      confirmLabel: t(`doses.early.${action}`),
    });
  }

  async function maySkip(doses: DoseEvent[]): Promise<boolean> {
    if (!doses.some((dose) => dose.critical)) return true;
    return confirm({
      ...criticalWarning(t),
      title: t('doses.skipCritical.title'),
      confirmLabel: t('doses.skipCritical.confirm'),
    });
  }

  const take = useLatestCallback<DoseActions['take']>(async (doses) => {
    const [first, ...rest] = doses;
    if (first && doseStatusAt({ ...first, status: 'pending' }, clock.now()) === 'missed')
      setLate([first, ...rest]);
    else if (await mayAnswerNow(doses, 'take')) await save(doses, { status: 'taken' });
  });
  const skip = useLatestCallback<DoseActions['skip']>(async (doses) => {
    if ((await mayAnswerNow(doses, 'skip')) && (await maySkip(doses)))
      await save(doses, { status: 'skipped' });
  });
  const undo = useLatestCallback((doses: DoseEvent[]) => save(doses, { status: 'pending' }));

  return [
    useMemo(() => ({ take, skip, undo }), [take, skip, undo]),
    late && (
      <LateDoseSheet
        names={late.map(({ name }) => name).join(', ')}
        dueAt={late[0].dueAt}
        onTaken={(actedAt) => save(late, { status: 'taken', actedAt })}
        onClose={() => setLate(null)}
      />
    ),
  ];
}

import { createContext, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';
import { haptics } from '../haptics';
import { useProvided } from '../use-provided';
import { Dialog, type DialogContent } from './dialog';

interface Question extends DialogContent {
  confirmLabel: string;
  /** Null leaves the button out, for a dialog that only informs. */
  cancelLabel?: string | null;
  /** Something will be lost. Say what in `message`. */
  danger?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;
type Asked = Question & { resolve: (confirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);
const CancelContext = createContext<(() => void) | null>(null);

/** Asks in a dialog, and resolves to whether the user agreed. */
export function useConfirm(): Confirm {
  return useProvided(ConfirmContext);
}

/** Returns a function that closes the open and queued dialogs, and resolves each with `false`. */
export function useCancelConfirmations(): () => void {
  return useProvided(CancelContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [queue, setQueue] = useState<Asked[]>([]);
  const [asked] = queue;

  const confirm = useCallback<Confirm>((question) => {
    if (question.danger || question.tone === 'urgent' || question.tone === 'watch') haptics.warn();
    return new Promise((resolve) => setQueue((current) => [...current, { ...question, resolve }]));
  }, []);

  function answer(confirmed: boolean): void {
    setQueue((current) => current.filter((other) => other !== asked));
    asked?.resolve(confirmed);
  }

  function cancelAll(): void {
    setQueue([]);
    for (const { resolve } of queue) resolve(false);
  }

  return (
    <ConfirmContext value={confirm}>
      <CancelContext value={cancelAll}>{children}</CancelContext>
      {asked && <QuestionDialog {...asked} resolve={answer} />}
    </ConfirmContext>
  );
}

function QuestionDialog(props: Asked): ReactNode {
  const { t } = useTranslation();
  const { confirmLabel, cancelLabel = t('common.cancel'), danger, resolve, ...content } = props;
  return (
    <Dialog tone={danger ? 'urgent' : 'brand'} {...content} onClose={() => resolve(false)}>
      <Button
        variant={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => resolve(true)}
      />
      {cancelLabel !== null && (
        <Button variant="secondary" label={cancelLabel} onPress={() => resolve(false)} />
      )}
    </Dialog>
  );
}

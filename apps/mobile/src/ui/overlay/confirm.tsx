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

/** Asks in a dialog, and resolves to whether the user agreed. */
export function useConfirm(): Confirm {
  return useProvided(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [[asked], setQueue] = useState<Asked[]>([]);

  const confirm = useCallback<Confirm>((question) => {
    if (question.danger || question.tone === 'urgent' || question.tone === 'watch') haptics.warn();
    return new Promise((resolve) => setQueue((queue) => [...queue, { ...question, resolve }]));
  }, []);

  function answer(confirmed: boolean): void {
    setQueue((queue) => queue.filter((other) => other !== asked));
    asked?.resolve(confirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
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

import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../session/app-context';
import { drafts } from '../../storage/chat/chat-settings';
import { useToast } from '../../ui/overlay/toast';
import { useIsOnTop } from '../../ui/screen/use-is-on-top';

interface Draft {
  text: string;
  type: (text: string) => void;
  send: () => Promise<void>;
}

/** The text being written in a thread. It is saved as it is typed, until it is sent. */
export function useDraft(threadId: string): Draft {
  const { chat, vault } = useAccount();
  const toast = useToast();
  const isOnTop = useIsOnTop();
  const [text, setText] = useState('');
  const hasTyped = useRef(false);
  // Keys pressed while a save waits for its turn join it, so that no backlog holds Send up.
  const waitingSave = useRef<{ text: string }>(null);

  // Read again on each return, since a doctor can have one thread open in two tabs.
  useEffect(() => {
    hasTyped.current = false;
    drafts.get(vault).then((all) => hasTyped.current || setText(all[threadId] ?? ''), toast.error);
  }, [vault, threadId, toast, isOnTop]);

  function type(typed: string): void {
    hasTyped.current = true;
    setText(typed);
    if (waitingSave.current) return void (waitingSave.current.text = typed);
    const save = (waitingSave.current = { text: typed });
    const stopWaiting = (): void => {
      if (waitingSave.current === save) waitingSave.current = null;
    };
    vault
      .write((transaction) => {
        stopWaiting();
        return chat.saveDraft(transaction, threadId, save.text);
      })
      .catch(toast.error)
      .finally(stopWaiting);
  }

  async function send(): Promise<void> {
    waitingSave.current = null;
    setText('');
    try {
      await chat.send(threadId, { body: text }, (transaction) =>
        chat.saveDraft(transaction, threadId, ''),
      );
    } catch (error) {
      setText((typedSince) => text + typedSince);
      toast.error(error);
    }
  }

  return { text, type, send };
}

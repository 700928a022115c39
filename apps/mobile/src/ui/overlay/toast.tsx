import { createContext, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { errorText } from '../../i18n/error-text';
import type { Action } from '../button';
import { haptics } from '../haptics';
import { useProvided } from '../use-provided';

interface Toast {
  message: string;
  action?: Action;
}

interface Toaster {
  show: (message: string, action?: Action) => void;
  /** Hides the current toast only if it has this `action`, so a newer one stays. */
  dismissByAction: (action: Action) => void;
  /** Tells of a failure in the user's language. */
  error: (error: unknown) => void;
}

interface ToastState {
  toast: Toast | null;
  dismiss: () => void;
  /** The outlet that mounted last, which is the one on top. */
  topOutlet: string | undefined;
  addOutlet: (id: string) => () => void;
}

const SHOWN_MS = 5_000;
const SHOWN_WITH_ACTION_MS = 10_000;

const ToasterContext = createContext<Toaster | null>(null);
export const ToastStateContext = createContext<ToastState | null>(null);

export function useToast(): Toaster {
  return useProvided(ToasterContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [toast, setToast] = useState<Toast | null>(null);
  const [outlets, setOutlets] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const toaster = useMemo<Toaster>(
    () => ({
      show: (message, action) => setToast({ message, action }),
      dismissByAction: (action) =>
        setToast((current) => (current?.action === action ? null : current)),
      error: (error) => {
        haptics.warn();
        setToast({ message: errorText(t, error) });
      },
    }),
    [t],
  );

  const addOutlet = useCallback((id: string) => {
    setOutlets((ids) => [...ids, id]);
    return () => setOutlets((ids) => ids.filter((other) => other !== id));
  }, []);

  const state = { toast, dismiss: () => setToast(null), topOutlet: outlets.at(-1), addOutlet };
  return (
    <ToasterContext value={toaster}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToasterContext>
  );
}

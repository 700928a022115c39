import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { haptics } from '../haptics';
import { useToast } from '../overlay/toast';

/**
 * The props of a form's button. A double tap saves once, and if `save` throws,
 * the user is told why and the form keeps what was typed.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => unknown,
): { onPress: () => Promise<void>; busy: boolean } {
  const toast = useToast();
  const running = useRef(false);

  async function onPress(): Promise<void> {
    if (running.current) return;
    running.current = true;
    await form
      .handleSubmit((values) => save(values), haptics.warn)()
      .catch(toast.error);
    running.current = false;
  }

  return { onPress, busy: form.formState.isSubmitting };
}

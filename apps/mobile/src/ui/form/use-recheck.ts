import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** For a form in which one field can put right a problem that is shown beside another. */
export function useRecheck<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): void {
  const { watch, trigger } = form;
  const { isSubmitted } = form.formState;
  useEffect(
    () => (isSubmitted ? watch(() => void trigger()).unsubscribe : undefined),
    [isSubmitted, trigger, watch],
  );
}

import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useStores } from '../../stores/useStores';

/** Returns a press handler that submits the form, once at a time, and shows a failure. */
export function useSubmit<Typed extends FieldValues, Valid>(
  form: UseFormReturn<Typed, unknown, Valid>,
  onValid: (values: Valid) => unknown,
  fallback?: string,
): () => void {
  const { notices } = useStores();
  const { isSubmitting } = form.formState;
  return () => {
    if (!isSubmitting) notices.watch(form.handleSubmit(onValid)(), fallback);
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { describeFailure } from '../../format/describeFailure';
import { useExclusiveTask } from '../../hooks/useAction';

const SAVE_FAILURE =
  'Couldn’t save. What you typed is still here: check this device’s free space and try again.';

export type SchemaForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

/** Creates a form whose typed `Values` the schema validates and converts to `Output`. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<Values>,
): SchemaForm<Values, Output> {
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    shouldFocusError: false,
    defaultValues: defaultValues as DefaultValues<Values>,
  });
}

/** Submits a form once however often it is pressed, and keeps the reason if that fails. */
export function useSubmit<Values extends FieldValues, Output>(
  form: SchemaForm<Values, Output>,
  onValid: (output: Output) => Promise<unknown>,
  onInvalid?: () => void,
) {
  const { runTask, isRunning } = useExclusiveTask();
  const [failure, setFailure] = useState<string>();

  const clearFailure = () => setFailure(undefined);

  function submitForm() {
    clearFailure();
    runTask(form.handleSubmit(onValid, onInvalid)).catch((error: unknown) =>
      setFailure(describeFailure(error, SAVE_FAILURE)),
    );
  }

  return { submitForm, isSubmitting: isRunning, failure, clearFailure };
}

/** Sets fields on the guide's behalf. They count as unsaved changes, and their errors clear. */
export function fillFields<Values extends FieldValues, Output>(
  form: SchemaForm<Values, Output>,
  values: Partial<Values>,
): void {
  for (const [name, value] of Object.entries(values) as [
    Path<Values>,
    PathValue<Values, Path<Values>>,
  ][]) {
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors(name);
  }
}

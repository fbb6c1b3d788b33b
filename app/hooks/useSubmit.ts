import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '../api/errors';
import { getErrorMessage } from '../i18n/errorMessage';
import { useTranslation } from '../i18n/useTranslation';

/**
 * Validates `form` and runs `save`, ignoring a second tap. The server's field errors appear beside the
 * form's fields of the same name; any other failure becomes `errorMessage`. The input is kept.
 */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
) {
  const t = useTranslation();
  const isRunning = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function showError(failure: unknown) {
    const serverFields = failure instanceof ApiError ? Object.entries(failure.fields) : [];
    const formFields = serverFields.filter(([name]) => name in form.getValues());
    for (const [name, message] of formFields) form.setError(name as Path<Input>, { message });
    if (formFields.length === 0) setError(failure);
  }

  async function submit() {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsSubmitting(true);
    setError(null);
    await form.handleSubmit(save)().catch(showError);
    isRunning.current = false;
    setIsSubmitting(false);
  }

  return { submit, isSubmitting, error, errorMessage: error ? getErrorMessage(error, t) : undefined };
}

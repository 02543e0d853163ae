import {useRef} from 'react';
import {describeError, describeFieldError} from '../locales/describeError';
import {useActionRetryScope} from './useActionRetryScope';

/**
 * Returns a submit function for a react-hook-form `form`. It validates, calls
 * `saveValues(values)` once at a time, and shows a refusal at the fields that
 * the server names, or else as the form's root error.
 */
export function useFormSubmit(form, saveValues) {
  const isRunning = useRef(false);
  useActionRetryScope();

  function showError(error) {
    const fieldErrors = Object.entries(error.details?.fields ?? {}).filter(
      ([name]) => form.getValues(name) !== undefined,
    );
    for (const [name, code] of fieldErrors) {
      const message = describeFieldError(error, code);
      form.setError(name, {message}, {shouldFocus: true});
    }
    if (fieldErrors.length === 0) {
      form.setError('root.server', {message: describeError(error)});
    }
  }

  return async function submitForm() {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      await form.handleSubmit(values => saveValues(values))();
    } catch (error) {
      showError(error);
    } finally {
      isRunning.current = false;
    }
  };
}

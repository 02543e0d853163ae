import {createContext, useContext, useEffect, useRef, useState} from 'react';
import {FormProvider, useFormState} from 'react-hook-form';
import {useTranslation} from '../../hooks/useTranslation';
import {Banner} from '../Banner/Banner';

const InputSequenceContext = createContext(null);

/** Provides a react-hook-form `form` to the fields inside it. */
export function Form({form, onSubmit, children}) {
  const [inputRefs] = useState(() => []);
  return (
    <FormProvider {...form}>
      <InputSequenceContext value={{inputRefs, onSubmit}}>
        {children}
      </InputSequenceContext>
    </FormProvider>
  );
}

/**
 * Makes the return key focus the form's next text input, or submit the form if
 * `submitsForm`. `fieldRef` lets react-hook-form focus an invalid input.
 */
export function useInputSequence(fieldRef, submitsForm) {
  const {inputRefs, onSubmit} = useContext(InputSequenceContext);
  const inputRef = useRef(null);

  useEffect(() => {
    inputRefs.push(inputRef);
    return () => {
      inputRefs.splice(inputRefs.indexOf(inputRef), 1);
    };
  }, [inputRefs]);

  function focusNextInput() {
    const nextRef = inputRefs[inputRefs.indexOf(inputRef) + 1];
    if (nextRef) {
      nextRef.current.focus();
    } else {
      inputRef.current.blur();
    }
  }

  return {
    setInputRef: input => {
      inputRef.current = input;
      fieldRef(input);
    },
    returnKeyProps: {
      enterKeyHint: submitsForm ? 'done' : 'next',
      submitBehavior: 'submit',
      onSubmitEditing: submitsForm ? onSubmit : focusNextInput,
    },
  };
}

/** The form's root error. A long form also `reportsFieldErrors` that may be scrolled out of view. */
export function FormError({reportsFieldErrors}) {
  const {t} = useTranslation();
  const {root, ...fieldErrors} = useFormState().errors;
  if (root?.server) {
    return <Banner tone="danger" message={root.server.message} />;
  }
  if (reportsFieldErrors && Object.keys(fieldErrors).length > 0) {
    return <Banner tone="danger" message={t('errors.validation_failed')} />;
  }
  return null;
}

import {useState} from 'react';
import {useFormState} from 'react-hook-form';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {Button} from '../Button/Button';
import {Form, FormError} from '../Form/Form';
import {ConfirmSheet, useDiscardQuestion} from './ConfirmProvider';
import {Sheet, SheetContent} from './Sheet';
import {waitForSheetDismissal} from './waitForSheetDismissal';

/**
 * A short form in a sheet that is open while it is mounted. It closes after
 * `onSubmit(values)` resolves, and asks before discarding changes.
 */
export function FormSheet({
  form,
  title,
  subtitle,
  submitLabel,
  submitVariant,
  onSubmit,
  onClose,
  children,
}) {
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const discardQuestion = useDiscardQuestion();
  const submitForm = useFormSubmit(form, async values => {
    await onSubmit(values);
    onClose();
  });

  // On iOS, a sheet that closes together with its child stays presented.
  async function handleDiscardAnswer(isConfirmed) {
    setIsConfirmingDiscard(false);
    if (isConfirmed) {
      await waitForSheetDismissal();
      onClose();
    }
  }

  return (
    <Form form={form} onSubmit={submitForm}>
      <Sheet
        isOpen
        title={title}
        subtitle={subtitle}
        footer={
          <>
            <FormError />
            <Button
              label={submitLabel}
              variant={submitVariant}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </>
        }
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}>
        <SheetContent>{children}</SheetContent>
        {isConfirmingDiscard && (
          <ConfirmSheet {...discardQuestion} onAnswer={handleDiscardAnswer} />
        )}
      </Sheet>
    </Form>
  );
}

import {useNavigation} from '@react-navigation/native';
import {useFormState} from 'react-hook-form';
import {Button, Form, FormError, Screen, ScrollContent} from '../../components';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormSubmit} from '../../hooks/useFormSubmit';

/**
 * A screen for a react-hook-form `form`. The result of `onSubmit(values)` goes
 * to `onSaved`, which leaves the screen and by default goes back.
 */
export function FormScreen({
  form,
  title,
  actions,
  submitLabel,
  isSubmitDisabled,
  footerNote,
  scrollRef,
  onSubmit,
  onSaved,
  children,
}) {
  const navigation = useNavigation();
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  const markSaved = useDiscardGuard(isDirty);
  const submitForm = useFormSubmit(form, async values => {
    const result = await onSubmit(values);
    markSaved();
    if (onSaved) {
      await onSaved(result);
    } else {
      navigation.goBack();
    }
  });

  const footer = (
    <>
      <FormError reportsFieldErrors />
      {footerNote}
      <Button
        label={submitLabel}
        isLoading={isSubmitting}
        isDisabled={isSubmitDisabled}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Form form={form} onSubmit={submitForm}>
      <Screen title={title} actions={actions} footer={footer}>
        <ScrollContent ref={scrollRef}>{children}</ScrollContent>
      </Screen>
    </Form>
  );
}

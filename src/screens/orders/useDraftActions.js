import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useFormState} from 'react-hook-form';
import {showToast} from '../../components';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {describeError} from '../../locales/describeError';
import {ROUTES} from '../../navigation/routeNames';
import {getDraftFields} from '../../utils/orders';
import {showSavedToast} from '../common/showSavedToast';
import {useConflictSheet} from '../sync/useConflictSheet';

/**
 * The editor's two actions. Both leave the editor once the draft is saved, so a
 * refused submission is retried from the saved order and never creates another.
 */
export function useDraftActions(form, {kind, order, opportunityId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {orders} = useStores();
  const {isDirty} = useFormState({control: form.control});
  const markSaved = useDiscardGuard(isDirty);
  // A pull may replace `order`; the update refers to the version that was edited.
  const [editedOrder] = useState(order);
  const shouldSubmit = useRef(false);
  const {resolveConflicts, conflictSheet} = useConflictSheet();

  async function submitSavedDraft(id) {
    // Without a save, only the edited version reveals a colleague's change.
    const draft = editedOrder && !isDirty ? editedOrder : orders.getById(id);
    try {
      await orders.runAction(draft, 'submit');
      showToast(t('orders.done.submit'));
    } catch (error) {
      const reason = describeError(error);
      showToast(t('orders.editor.savedNotSubmitted', {reason}), 'info');
    }
  }

  const submitForm = useFormSubmit(form, async values => {
    const fields = getDraftFields(values);
    const result = await (editedOrder
      ? resolveConflicts(orders.updateDraft(editedOrder, fields))
      : orders.createRecord({
          kind,
          opportunityId: opportunityId ?? null,
          ...fields,
        }));
    markSaved();
    if (shouldSubmit.current && !result.isDiscarded) {
      await submitSavedDraft(result.id);
    } else {
      showSavedToast(result);
    }
    if (editedOrder) {
      navigation.goBack();
    } else {
      navigation.replace(ROUTES.orderDetail, {id: result.id});
    }
  });

  async function saveDraft() {
    shouldSubmit.current = false;
    await submitForm();
  }

  async function submitDraft() {
    if (form.getValues('lines').length === 0) {
      showToast(t('orders.editor.linesRequired'), 'danger');
      return;
    }
    shouldSubmit.current = true;
    await submitForm();
  }

  return {saveDraft, submitDraft, conflictSheet};
}

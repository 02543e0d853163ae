import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useStores} from '../../hooks/useStores';
import {parseCertificateText} from '../../utils/parseCertificateText';
import {selectProposals} from './selectProposals';

/**
 * Fills a certificate's `form` from text. `reading` describes the last text:
 * `{status, otherType}`, where `otherType` is a type that differs from the form's.
 */
export function useTextProposals(form, {isSaved, isTypeFixed}) {
  const {certificates} = useStores();
  const [proposals, setProposals] = useState({});
  const [reading, setReading] = useState(null);

  function isReplaceable(name, values) {
    if (name === 'ownerType') {
      return (
        !values.ownerId && !values.type && certificates.canWrite('product')
      );
    }
    if (name === 'type' && isTypeFixed) {
      return false;
    }
    // Later pages only add to the first; a retaken first page starts again.
    if (name in proposals) {
      return values[name] === proposals[name] && values.imageKeys.length <= 1;
    }
    return !isSaved && values[name] === form.formState.defaultValues[name];
  }

  function applyText(text) {
    const parsed = parseCertificateText(text);
    const values = form.getValues();
    const newProposals = selectProposals(
      parsed,
      values,
      Object.keys(values).filter(name => isReplaceable(name, values)),
    );
    const proposedNames = Object.keys(newProposals);
    for (const name of proposedNames) {
      form.setValue(name, newProposals[name], {shouldDirty: true});
      form.clearErrors(name);
    }
    const isReadable = Object.values(parsed).some(value => value !== null);
    const unfilledStatus = isReadable ? 'unchanged' : 'unreadable';
    setProposals({...proposals, ...newProposals});
    setReading({
      status: proposedNames.length > 0 ? 'proposed' : unfilledStatus,
      otherType: parsed.type === form.getValues('type') ? null : parsed.type,
    });
  }

  return {proposals, reading, applyText};
}

/** Whether the field still holds the value that was proposed for it. */
export function useIsProposed(name, proposals) {
  const value = useWatch({name});
  return Boolean(value) && value === proposals[name];
}

import {useConfirm} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';

/**
 * Returns `confirmNewCustomer({name, socialCreditCode})`. It resolves to false
 * if the company has such a customer and the user declines to add another.
 */
export function useDuplicateConfirmation() {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  const {customers, users, user} = useStores();

  function describeDuplicate(duplicate) {
    const {name, ownerId, archivedAt} = duplicate;
    const customer = archivedAt
      ? t('customers.duplicate.archivedName', {name})
      : name;
    if (customers.isUnassigned(duplicate)) {
      return t('customers.duplicate.unassigned', {customer});
    }
    return ownerId === user.id
      ? t('customers.duplicate.own', {customer})
      : t('customers.duplicate.colleague', {
          customer,
          owner: users.getDisplayName(ownerId),
        });
  }

  return async function confirmNewCustomer(fields) {
    const duplicates = await customers.findDuplicates(fields);
    if (duplicates.length === 0) {
      return true;
    }
    return requestConfirmation({
      title: t('customers.duplicate.title'),
      message: duplicates.map(describeDuplicate).join('\n'),
      confirmLabel: t('customers.duplicate.confirm'),
    });
  };
}

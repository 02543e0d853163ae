import {useConfirm} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';

/** The params of the order editor for a sales order linked to `opportunity`. */
export function getOrderParams({id, customerId}) {
  return {kind: 'sales', counterpartyId: customerId, opportunityId: id};
}

/** Returns `offerOrder(wonOpportunity)`, which resolves to whether the user accepts. */
export function useOrderOffer() {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  const {customers} = useStores();
  return ({customerId}) =>
    requestConfirmation({
      title: t('opportunities.won.title'),
      message: t('opportunities.won.message', {
        name: customers.getById(customerId)?.name,
      }),
      confirmLabel: t('opportunities.won.createOrder'),
      cancelLabel: t('opportunities.won.later'),
    });
}

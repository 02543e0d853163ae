import {ReasonSheet, showToast} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';

/** Asks for the reason of `action`, which is `cancel` or `close`, and sends it. */
export function TerminateOrderSheet({order, action, onClose}) {
  const {t} = useTranslation();
  const {orders} = useStores();
  const message = t(`orders.termination.${action}.message`);
  const refundsPayments = action === 'cancel' && order.paidFen > 0;

  async function terminateOrder({reason}) {
    await orders.runAction(order, action, {reason});
    showToast(t(`orders.done.${action}`));
  }

  return (
    <ReasonSheet
      title={t(`orders.actions.${action}`)}
      subtitle={joinParts([order.orderNo, order.counterparty.name])}
      message={
        refundsPayments
          ? t('orders.termination.withRefund', {
              message,
              amount: formatMoney(order.paidFen),
            })
          : message
      }
      placeholder={t(`orders.termination.${action}.placeholder`)}
      submitLabel={t(`orders.actions.${action}`)}
      submitVariant="danger"
      onSubmit={terminateOrder}
      onClose={onClose}
    />
  );
}

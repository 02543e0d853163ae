import {useState} from 'react';
import {useStores} from '../../hooks/useStores';
import {getSettlementAction} from '../../utils/balances';
import {PaymentSheet} from './PaymentSheet';
import {RefundSheet} from './RefundSheet';

const SHEET_BY_ACTION = {pay: PaymentSheet, refund: RefundSheet};

/** The payment or refund sheet of a list. It stays open when its order leaves the list. */
export function useSettlementSheet() {
  const {orders} = useStores();
  const [settlement, setSettlement] = useState(null);
  const order = orders.getById(settlement?.orderId);
  const SettlementSheet = SHEET_BY_ACTION[settlement?.action];

  return {
    openSheet: selectedOrder =>
      setSettlement({
        orderId: selectedOrder.id,
        action: getSettlementAction(selectedOrder),
      }),
    sheet: order && (
      <SettlementSheet order={order} onClose={() => setSettlement(null)} />
    ),
  };
}

import {useNavigation} from '@react-navigation/native';
import {showToast} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';

/** The label, look and handler of each order action, by its name in `allowedActions`. */
export function useOrderActions(order, {openSheet, onCertificateInvalid}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {orders} = useStores();
  const {id} = order;

  async function submitOrder() {
    if (order.lines.length === 0) {
      showToast(t('orders.editor.linesRequired'), 'danger');
      return;
    }
    try {
      await orders.runAction(order, 'submit');
      showToast(t('orders.done.submit'));
    } catch (error) {
      if (error.code === 'certificate_invalid' && !order.syncStatus) {
        onCertificateInvalid();
      }
      throw error;
    }
  }

  return {
    edit: {
      label: t('orders.actions.edit'),
      worksOffline: true,
      onPress: () => navigation.push(ROUTES.orderEditor, {id}),
    },
    copy: {
      label: t('orders.actions.copy'),
      icon: 'content-copy',
      worksOffline: true,
      onPress: () => navigation.push(ROUTES.orderEditor, {copiedOrderId: id}),
    },
    submit: {
      label: t('orders.actions.submit'),
      onPress: submitOrder,
    },
    approve: {
      label: t('orders.actions.approve'),
      onPress: () => openSheet('approve'),
    },
    receive: {
      label: t('orders.actions.receive'),
      onPress: () => navigation.push(ROUTES.receiveGoods, {id}),
    },
    ship: {
      label: t('orders.actions.ship'),
      onPress: () => navigation.push(ROUTES.shipGoods, {id}),
    },
    pay: {
      label: t(`orders.${order.kind}.pay`),
      icon: 'cash-plus',
      onPress: () => openSheet('pay'),
    },
    refund: {
      label: t('finance.refund.record'),
      icon: 'cash-refund',
      onPress: () => openSheet('refund'),
    },
    editBilling: {
      label: t('finance.editBilling'),
      icon: 'receipt-text-outline',
      onPress: () => openSheet('editBilling'),
    },
    return: {
      label: t(`orders.${order.kind}.return`),
      icon: 'keyboard-return',
      onPress: () => navigation.push(ROUTES.returnGoods, {id}),
    },
    correct: {
      label: t('orders.actions.correct'),
      icon: 'pencil-outline',
      onPress: () => navigation.push(ROUTES.correctReceipt, {id}),
    },
    close: {
      label: t('orders.actions.close'),
      icon: 'package-variant-closed-remove',
      isDestructive: true,
      onPress: () => openSheet('close'),
    },
    cancel: {
      label: t('orders.actions.cancel'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => openSheet('cancel'),
    },
  };
}

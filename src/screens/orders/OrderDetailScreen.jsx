import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  MenuButton,
  PropertyList,
  Section,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {isOpenOrder, partitionActions} from '../../utils/orders';
import {joinParts} from '../../utils/text';
import {DetailScreen} from '../common/DetailScreen';
import {RecordLoader} from '../common/RecordLoader';
import {ComplianceChecklist} from '../compliance/ComplianceChecklist';
import {useOrderCompliance} from '../compliance/useOrderCompliance';
import {OrderPayments} from '../finance/OrderPayments';
import {PaymentSheet} from '../finance/PaymentSheet';
import {OrderStockDocuments} from '../fulfilment/OrderStockDocuments';
import {OrderActionBar} from './OrderActionBar';
import {OrderComplianceBanner} from './OrderComplianceBanner';
import {OrderLinesCard} from './OrderLinesCard';
import {OrderSummaryCard} from './OrderSummaryCard';
import {TerminateOrderSheet} from './TerminateOrderSheet';
import {useOrderActions} from './useOrderActions';

const OrderProperties = observer(({order}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const {users} = useStores();
  const {address, phone} = order.counterparty;

  function describeEvent(time, userId) {
    return (
      time && joinParts([users.getDisplayName(userId), formatDateTime(time)])
    );
  }

  return (
    <Section title={t('orders.detail.details')}>
      <PropertyList
        properties={[
          {label: t('common.counterpartyFields.address'), value: address},
          {label: t('common.counterpartyFields.phone'), value: phone},
          {
            label: t('orders.detail.createdBy'),
            value: describeEvent(order.createdAt, order.createdBy),
          },
          {
            label: t('orders.detail.approvedBy'),
            value: describeEvent(order.approvedAt, order.approvedBy),
          },
          {
            label: t('orders.detail.closedAt'),
            value: describeEvent(order.closedAt),
          },
        ]}
      />
    </Section>
  );
});

const OrderDetail = observer(({order}) => {
  const {t} = useTranslation();
  const [sheetAction, setSheetAction] = useState(null);
  const compliance = useOrderCompliance(isOpenOrder(order) ? order : null);
  const actionByName = useOrderActions(order, {
    openSheet: setSheetAction,
    onCertificateInvalid: compliance.refresh,
  });
  const {barActions, menuActions} = partitionActions(order);
  const checks = compliance.data?.checks ?? [];
  const title = order.orderNo ?? t('orders.unnumbered');
  const closeSheet = () => setSheetAction(null);
  const showsPayments =
    order.status !== 'cancelled' ||
    Boolean(order.approvedAt) ||
    order.paidFen > 0;
  const checklist = checks.length > 0 && (
    <Section title={t('orders.certificates')}>
      <ComplianceChecklist checks={checks} />
    </Section>
  );

  return (
    <>
      <DetailScreen
        title={title}
        actions={
          <MenuButton
            title={title}
            actions={menuActions.map(name => actionByName[name])}
          />
        }
        footer={
          barActions.length > 0 && (
            <OrderActionBar
              actions={barActions.map(name => actionByName[name])}
            />
          )
        }>
        <OrderSummaryCard order={order} />
        <OrderComplianceBanner order={order} checks={checks} />
        <OrderLinesCard order={order} />
        {order.notes ? (
          <Section title={t('orders.notes')}>
            <Card>
              <AppText selectable>{order.notes}</AppText>
            </Card>
          </Section>
        ) : null}
        <OrderStockDocuments order={order} />
        {!order.approvedAt && checklist}
        {showsPayments && <OrderPayments order={order} />}
        {order.approvedAt && checklist}
        <OrderProperties order={order} />
      </DetailScreen>
      {sheetAction === 'pay' && (
        <PaymentSheet order={order} onClose={closeSheet} />
      )}
      {['cancel', 'close'].includes(sheetAction) && (
        <TerminateOrderSheet
          order={order}
          action={sheetAction}
          onClose={closeSheet}
        />
      )}
    </>
  );
});

export function OrderDetailScreen({route}) {
  const {t} = useTranslation();
  const {orders} = useStores();
  return (
    <RecordLoader
      store={orders}
      id={route.params.id}
      title={t('orders.detail.order')}>
      {order => <OrderDetail order={order} />}
    </RecordLoader>
  );
}

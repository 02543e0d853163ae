import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  AppText,
  Card,
  Deferred,
  IconButton,
  MenuButton,
  PropertyList,
  Section,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {formatMoney} from '../../utils/money';
import {isOpenOrder, partitionActions} from '../../utils/orders';
import {joinParts} from '../../utils/text';
import {useHistoryAction} from '../audit/useHistoryAction';
import {DetailScreen} from '../common/DetailScreen';
import {RecordLoader} from '../common/RecordLoader';
import {CertificatePackRow} from '../compliance/CertificatePackRow';
import {ComplianceChecklist} from '../compliance/ComplianceChecklist';
import {useOrderCompliance} from '../compliance/useOrderCompliance';
import {BillingSheet} from '../finance/BillingSheet';
import {OrderPayments} from '../finance/OrderPayments';
import {PaymentSheet} from '../finance/PaymentSheet';
import {RefundSheet} from '../finance/RefundSheet';
import {OrderStockDocuments} from '../fulfilment/OrderStockDocuments';
import {ApprovalSheet} from './ApprovalSheet';
import {OrderActionBar} from './OrderActionBar';
import {OrderComplianceBanner} from './OrderComplianceBanner';
import {OrderCredit} from './OrderCredit';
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
            value:
              !order.isOpeningBalance &&
              describeEvent(order.approvedAt, order.approvedBy),
          },
          {
            label: t('orders.approval.confirmedExcess'),
            value:
              order.creditExcessFen > 0 && formatMoney(order.creditExcessFen),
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

const OrderHeaderActions = observer(({order, title, menuActions}) => {
  const {t} = useTranslation();
  const historyAction = useHistoryAction(order);
  const navigation = useNavigation();
  return (
    <>
      {order.lines.length > 0 && (
        <IconButton
          icon="share-variant-outline"
          label={t('orders.share.title')}
          onPress={() => navigation.push(ROUTES.shareOrder, {id: order.id})}
        />
      )}
      <MenuButton title={title} actions={[historyAction, ...menuActions]} />
    </>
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
      <ComplianceChecklist checks={checks} offersVerification />
    </Section>
  );

  return (
    <>
      <DetailScreen
        title={title}
        actions={
          <OrderHeaderActions
            order={order}
            title={title}
            menuActions={menuActions.map(name => actionByName[name])}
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
        {order.allowedActions.includes('approve') && (
          <OrderCredit order={order} />
        )}
        <OrderLinesCard order={order} />
        {order.notes ? (
          <Section title={t('orders.notes')}>
            <Card>
              <AppText selectable>{order.notes}</AppText>
            </Card>
          </Section>
        ) : null}
        <Deferred>
          <OrderStockDocuments order={order} />
          {!order.approvedAt && checklist}
          {showsPayments && (
            <OrderPayments
              order={order}
              onEditBilling={actionByName.editBilling.onPress}
            />
          )}
          {order.approvedAt && checklist}
          <CertificatePackRow order={order} />
          <OrderProperties order={order} />
        </Deferred>
      </DetailScreen>
      {sheetAction === 'pay' && (
        <PaymentSheet order={order} onClose={closeSheet} />
      )}
      {sheetAction === 'refund' && (
        <RefundSheet order={order} onClose={closeSheet} />
      )}
      {sheetAction === 'editBilling' && (
        <BillingSheet order={order} onClose={closeSheet} />
      )}
      {sheetAction === 'approve' && (
        <ApprovalSheet
          order={order}
          onCertificateInvalid={compliance.refresh}
          onClose={closeSheet}
        />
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

import {observer} from 'mobx-react-lite';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, ListRow, RowGroup, showToast} from '../../components';
import {COUNTERPARTY_ICONS} from '../../constants/counterpartyIcons';
import {useStores} from '../../hooks/useStores';
import {formatNumber} from '../../utils/numbers';
import {FormScreen} from '../common/FormScreen';
import {ComplianceProblems} from '../compliance/ComplianceProblems';
import {OrderStatusBadge} from '../orders/OrderStatusBadge';

const FooterNote = observer(({action}) => {
  const {t} = useTranslation();
  const {sync} = useStores();
  return (
    <AppText
      variant="caption"
      color={sync.isOnline ? 'secondary' : 'warning'}
      align="center">
      {t(`fulfilment.${action}.${sync.isOnline ? 'note' : 'offlineNote'}`)}
    </AppText>
  );
});

/** The frame of the receive and ship forms. `qty` is the number of units entered. */
export function FulfilmentFormScreen({
  form,
  action,
  order,
  problems,
  qty,
  actions,
  onSubmit,
  children,
}) {
  const {t} = useTranslation();
  const scrollRef = useRef(null);
  const units = t('fulfilment.unitCount', {count: qty, qty: formatNumber(qty)});

  useEffect(() => {
    if (problems) {
      scrollRef.current.scrollTo({y: 0});
    }
  }, [problems]);

  async function submitValues(values) {
    await onSubmit(values);
    showToast(t(`fulfilment.${action}.done`, {units}));
  }

  return (
    <FormScreen
      form={form}
      title={t(`fulfilment.${action}.title`)}
      actions={actions}
      scrollRef={scrollRef}
      footerNote={<FooterNote action={action} />}
      submitLabel={t(`fulfilment.${action}.confirm`, {units})}
      isSubmitDisabled={qty === 0}
      onSubmit={submitValues}>
      <RowGroup>
        <ListRow
          {...COUNTERPARTY_ICONS[order.counterparty.type]}
          title={order.counterparty.name}
          subtitle={order.orderNo}
          trailing={<OrderStatusBadge order={order} />}
        />
      </RowGroup>
      {problems && (
        <ComplianceProblems
          checks={problems}
          title={t(`fulfilment.${action}.refused`)}
        />
      )}
      {children}
    </FormScreen>
  );
}

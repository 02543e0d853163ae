import {observer} from 'mobx-react-lite';
import {useEffect, useRef} from 'react';
import {AppText, ListRow, RowGroup, showToast} from '../../components';
import {COUNTERPARTY_ICONS} from '../../constants/counterpartyIcons';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {formatNumber} from '../../utils/numbers';
import {FormScreen} from '../common/FormScreen';
import {ComplianceProblems} from '../compliance/ComplianceProblems';
import {OrderStatusBadge} from '../orders/OrderStatusBadge';

const FooterNote = observer(({action, note}) => {
  const {t} = useTranslation();
  const {sync} = useStores();
  if (sync.isOnline && !note) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color={sync.isOnline ? 'secondary' : 'warning'}
      align="center">
      {sync.isOnline ? note : t(`fulfilment.${action}.offlineNote`)}
    </AppText>
  );
});

/** The frame of the forms that move goods. `qty` is the number of units that move. */
export function FulfilmentFormScreen({
  form,
  action,
  order,
  problems,
  qty,
  refusedQty = 0,
  note,
  actions,
  onSubmit,
  onSaved,
  children,
}) {
  const {t} = useTranslation();
  const scrollRef = useRef(null);
  const isWhollyRefused = qty === 0 && refusedQty > 0;
  const outcome = isWhollyRefused ? 'refusal' : action;
  const count = isWhollyRefused ? refusedQty : qty;
  const units = t('fulfilment.unitCount', {count, qty: formatNumber(count)});

  useEffect(() => {
    if (problems) {
      scrollRef.current.scrollTo({y: 0});
    }
  }, [problems]);

  async function submitValues(values) {
    await onSubmit(values);
    showToast(t(`fulfilment.${outcome}.done`, {units}));
  }

  return (
    <FormScreen
      form={form}
      title={t(`fulfilment.${action}.title`)}
      actions={actions}
      scrollRef={scrollRef}
      footerNote={<FooterNote action={action} note={note} />}
      submitLabel={t(`fulfilment.${outcome}.confirm`, {units})}
      isSubmitDisabled={count === 0}
      onSaved={onSaved}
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

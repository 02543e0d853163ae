import {observer} from 'mobx-react-lite';
import {Chip} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {DISPLAY_STATUSES, OPEN_STATUSES} from '../../utils/orders';
import {ToggleChip} from '../common/FilterChips';

export const OrderChips = observer(({kind, filters, ordersByStatus}) => {
  const {t} = useTranslation();
  const {orders} = useStores();
  const {counterpartyId} = filters.values;
  const counterparty = orders
    .getCounterpartyStore(kind)
    .getById(counterpartyId);

  // Only open orders are all cached, so only their counts are exact.
  function getStatusLabel(status) {
    const label = t(`orders.statuses.${status}`);
    const count =
      OPEN_STATUSES.includes(status) && ordersByStatus.get(status)?.length;
    return count ? t('orders.list.statusCount', {status: label, count}) : label;
  }

  return (
    <>
      <Chip
        label={t('common.all')}
        isSelected={!filters.hasFilters}
        onPress={filters.clearFilters}
      />
      {counterpartyId ? (
        <Chip
          isSelected
          label={counterparty?.name ?? t(`orders.${kind}.counterparty`)}
          trailingIcon="close"
          onPress={() => filters.setFilter('counterpartyId', undefined)}
        />
      ) : null}
      {DISPLAY_STATUSES.map(status => (
        <ToggleChip
          key={status}
          filters={filters}
          name="status"
          value={status}
          label={getStatusLabel(status)}
        />
      ))}
    </>
  );
});

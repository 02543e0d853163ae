import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Chip, FilterChip} from '../../components';
import {useStores} from '../../hooks/useStores';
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
  const shortcutStatuses = OPEN_STATUSES.filter(
    status => ordersByStatus.has(status) && status !== filters.values.status,
  );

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
      <FilterChip
        label={t('orders.list.status')}
        options={DISPLAY_STATUSES.map(value => ({
          value,
          label: t(`orders.statuses.${value}`),
        }))}
        {...filters.getChipProps('status')}
      />
      {shortcutStatuses.map(status => (
        <ToggleChip
          key={status}
          filters={filters}
          name="status"
          value={status}
          label={t('orders.list.statusCount', {
            status: t(`orders.statuses.${status}`),
            count: ordersByStatus.get(status).length,
          })}
        />
      ))}
    </>
  );
});

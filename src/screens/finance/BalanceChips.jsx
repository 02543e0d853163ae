import {observer} from 'mobx-react-lite';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {AllChip, ToggleChip} from '../common/FilterChips';

/** Sets the filter `view`. A view without any of the unsettled `orders` has no chip. */
export const BalanceChips = observer(({filters, orders}) => {
  const {t} = useTranslation();
  const {finance} = useStores();
  const countOrders = view => finance.filterOrders(orders, view).length;
  const chips = ['overdue', 'deposit', 'refund']
    .map(view => ({view, count: countOrders(view)}))
    .filter(({view, count}) => count > 0 || view === filters.values.view);

  return (
    <>
      <AllChip filters={filters} count={countOrders('owed')} />
      {chips.map(({view, count}) => (
        <ToggleChip
          key={view}
          filters={filters}
          name="view"
          value={view}
          label={t(`finance.views.${view}`, {count})}
        />
      ))}
    </>
  );
});

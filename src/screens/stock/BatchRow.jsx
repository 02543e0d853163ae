import {observer} from 'mobx-react-lite';
import {Column, ListRow} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {getBatchLabel} from '../../utils/batches';
import {formatNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {BatchBadge} from './BatchBadge';
import {Quantity} from './Quantity';
import {useBatchDates} from './useBatchDates';

export const BatchRow = observer(({batch, onPress}) => {
  const {t} = useTranslation();
  const {expiryText} = useBatchDates(batch);
  return (
    <ListRow
      title={getBatchLabel(batch)}
      subtitle={joinParts([
        expiryText,
        batch.quarantinedQty > 0 &&
          t('stock.quarantinedQty', {qty: formatNumber(batch.quarantinedQty)}),
      ])}
      trailing={
        <Column gap="xxs" align="flex-end">
          <Quantity qty={batch.qtyOnHand} />
          <BatchBadge batch={batch} />
        </Column>
      }
      onPress={onPress}
    />
  );
});

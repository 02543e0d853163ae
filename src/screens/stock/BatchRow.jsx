import {observer} from 'mobx-react-lite';
import {Column, ListRow} from '../../components';
import {getBatchLabel} from '../../utils/batches';
import {BatchBadge} from './BatchBadge';
import {Quantity} from './Quantity';
import {useBatchDates} from './useBatchDates';

export const BatchRow = observer(({batch, onPress}) => {
  const {expiryText} = useBatchDates(batch);
  return (
    <ListRow
      title={getBatchLabel(batch)}
      subtitle={expiryText}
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

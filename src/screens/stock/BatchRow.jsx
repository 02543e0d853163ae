import {observer} from 'mobx-react-lite';
import {ListRow, Row} from '../../components';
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
        <Row gap="md">
          <BatchBadge batch={batch} />
          <Quantity qty={batch.qtyOnHand} />
        </Row>
      }
      onPress={onPress}
    />
  );
});

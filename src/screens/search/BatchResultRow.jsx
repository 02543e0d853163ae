import {observer} from 'mobx-react-lite';
import {ListRow} from '../../components';
import {useStores} from '../../hooks/useStores';
import {getBatchLabel} from '../../utils/batches';
import {joinParts} from '../../utils/text';
import {BatchBadge} from '../stock/BatchBadge';
import {useBatchDates} from '../stock/useBatchDates';

export const BatchResultRow = observer(({batch, onPress}) => {
  const {products} = useStores();
  const {expiryText} = useBatchDates(batch);
  return (
    <ListRow
      icon="barcode"
      tone="accent"
      title={getBatchLabel(batch)}
      subtitle={joinParts([
        products.getById(batch.productId)?.name,
        expiryText,
      ])}
      trailing={<BatchBadge batch={batch} />}
      onPress={onPress}
    />
  );
});

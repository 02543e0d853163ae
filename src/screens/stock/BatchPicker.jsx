import {PickerSheet} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {BatchRow} from './BatchRow';

export function BatchPicker({batches, ...sheetProps}) {
  const {t} = useTranslation();
  return (
    <PickerSheet
      records={batches}
      searchPlaceholder={t('stock.batchSearchPlaceholder')}
      renderRow={(batch, onPress) => (
        <BatchRow batch={batch} onPress={onPress} />
      )}
      {...sheetProps}
    />
  );
}

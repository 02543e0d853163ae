import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {Banner, Column, Field, Input} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {spacing} from '../../theme';
import {getBatchLabel} from '../../utils/batches';
import {formatNumber} from '../../utils/numbers';
import {
  getDifference,
  hasStockMoved,
  needsReason,
} from '../../utils/stockCounts';
import {CountResultRow} from './CountResultRow';

export const ReviewRow = observer(({entry, showsErrors, onRecount}) => {
  const {t} = useTranslation();
  const {counts, products} = useStores();
  const {batch} = entry;
  const {name, spec} = products.getById(batch.productId);
  const hasError = showsErrors && needsReason(entry);

  return (
    <>
      <CountResultRow
        line={{...entry, ...batch, name, spec}}
        onPress={onRecount}
      />
      <Column gap="sm" style={styles.details}>
        {hasStockMoved(entry) && (
          <Banner
            tone="warning"
            message={t('counts.stockMoved', {
              previousQty: formatNumber(entry.previousExpectedQty),
              qty: formatNumber(entry.expectedQty),
            })}
            action={{label: t('counts.recount'), onPress: onRecount}}
          />
        )}
        {getDifference(entry) !== 0 && (
          <Field
            label={t('common.reason')}
            errorMessage={hasError && t('fieldErrors.required')}>
            <Input
              aria-label={t('counts.reasonFor', {
                batchNo: getBatchLabel(batch),
              })}
              value={entry.reason}
              placeholder={t('counts.reasonPlaceholder')}
              maxLength={500}
              hasError={hasError}
              onChangeText={reason => counts.updateEntry(batch, {reason})}
            />
          </Field>
        )}
      </Column>
    </>
  );
});

const styles = StyleSheet.create({
  details: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});

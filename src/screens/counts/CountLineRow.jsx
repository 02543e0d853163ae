import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Input, ListRow} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {getBatchLabel} from '../../utils/batches';
import {formatNumber, MAX_QTY, parseWholeNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';

/** Returns `{qty, errorMessage?}`. `qty` is null for blank or invalid text. */
function parseCountedQty(t, text, maxQty) {
  if (text.trim() === '') {
    return {qty: null};
  }
  const {value, errorCode} = parseWholeNumber(text);
  if (errorCode) {
    return {qty: null, errorMessage: t(`fieldErrors.${errorCode}`)};
  }
  return value > maxQty
    ? {
        qty: null,
        errorMessage: t('common.maxValue', {value: formatNumber(maxQty)}),
      }
    : {qty: value};
}

function describeDifference(t, difference) {
  const qty = formatNumber(Math.abs(difference));
  return difference === 0
    ? {color: 'success', text: t('counts.matches')}
    : {
        color: 'warning',
        text: t(difference > 0 ? 'counts.surplus' : 'counts.shortage', {qty}),
      };
}

export const CountLineRow = observer(({line: {product, batch}}) => {
  const {t} = useTranslation();
  const {counts} = useStores();
  const [lastEdit, setLastEdit] = useState(null);
  const countedQty = counts.getCountedQty(batch);
  const expectedQty = counts.getExpectedQty(batch);
  // A scan may have replaced what was typed.
  const {text, errorMessage} =
    lastEdit?.qty === countedQty ? lastEdit : {text: String(countedQty ?? '')};
  const status =
    countedQty === null
      ? {color: 'secondary'}
      : describeDifference(t, countedQty - expectedQty);

  function handleChangeText(newText) {
    const edit = parseCountedQty(t, newText, batch.serialNo ? 1 : MAX_QTY);
    setLastEdit({...edit, text: newText});
    counts.setCountedQty(batch, edit.qty);
  }

  return (
    <ListRow
      title={product.name}
      subtitle={joinParts([getBatchLabel(batch), product.spec])}
      trailing={
        <View style={styles.field}>
          <Input
            aria-label={t('counts.countedOf', {batchNo: getBatchLabel(batch)})}
            value={text}
            placeholder="–"
            inputMode="numeric"
            selectTextOnFocus
            hasError={Boolean(errorMessage)}
            style={styles.input}
            onChangeText={handleChangeText}
          />
        </View>
      }>
      <AppText
        role={errorMessage ? 'alert' : undefined}
        variant="caption"
        color={errorMessage ? 'danger' : status.color}>
        {errorMessage ??
          joinParts([
            t('counts.expectedQty', {
              qty: formatNumber(expectedQty),
              unit: product.unit,
            }).trim(),
            status.text,
          ])}
      </AppText>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  field: {width: 92},
  input: {textAlign: 'right'},
});

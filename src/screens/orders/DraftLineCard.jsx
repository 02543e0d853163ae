import {observer} from 'mobx-react-lite';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Card,
  Column,
  IconButton,
  NumberField,
  Row,
} from '../../components';
import {useIsWideLayout} from '../../hooks/useLayout';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {formatMoney} from '../../utils/money';
import {getLineTotalFen} from '../../utils/orders';
import {DraftPriceField} from './DraftPriceField';
import {LineProduct} from './LineProduct';
import {StockNote} from './StockNote';

export const DraftLineCard = observer(
  ({kind, index, productId, isNew, lastPriceFen, onRemove}) => {
    const {t} = useTranslation();
    const {products} = useStores();
    const isWide = useIsWideLayout();
    const product = products.getById(productId);
    const qtyName = `lines.${index}.qty`;
    const priceName = `lines.${index}.unitPriceFen`;
    const [qty, unitPriceFen] = useWatch({name: [qtyName, priceName]});

    const removeButton = (
      <IconButton
        icon="trash-can-outline"
        color="secondary"
        size={20}
        label={t('orders.editor.removeProduct', {
          name: product?.name ?? t('orders.unknownProduct'),
        })}
        onPress={onRemove}
      />
    );
    const fields = (
      <Row gap="md" align="flex-start">
        <Column fills>
          <NumberField
            name={qtyName}
            label={t('orders.editor.quantity')}
            unit={product?.unit}
            min={1}
            isRequired
          />
        </Column>
        <Column fills>
          <DraftPriceField
            name={priceName}
            kind={kind}
            product={product}
            lastPriceFen={lastPriceFen}
            isNewLine={isNew}
          />
        </Column>
      </Row>
    );
    const stockNote = product && (
      <StockNote kind={kind} product={product} orderedQty={qty} />
    );
    const total = (
      <AppText variant="bodyStrong" isNumeric>
        {formatMoney(getLineTotalFen({qty, unitPriceFen}))}
      </AppText>
    );

    return isWide ? (
      <Card>
        <Row gap="md">
          <Column fills gap="xs">
            <LineProduct product={product} />
            <Row>{stockNote}</Row>
          </Column>
          <Column style={styles.wideFields}>{fields}</Column>
          <Column align="flex-end" style={styles.wideTotal}>
            {total}
          </Column>
          {removeButton}
        </Row>
      </Card>
    ) : (
      <Card>
        <Row>
          <LineProduct fills product={product} />
          {removeButton}
        </Row>
        {fields}
        <Row wraps justify="space-between">
          {stockNote}
          {total}
        </Row>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  wideFields: {width: 270},
  wideTotal: {minWidth: 100},
});

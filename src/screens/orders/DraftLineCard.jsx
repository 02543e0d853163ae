import {observer} from 'mobx-react-lite';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Column,
  IconButton,
  MoneyField,
  NumberField,
  Row,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {formatMoney} from '../../utils/money';
import {formatNumber} from '../../utils/numbers';
import {getLineTotalFen} from '../../utils/orders';
import {LineProduct} from './LineProduct';

/** A shortage only warns: goods may be sold before they are bought. */
const StockNote = observer(({kind, product, orderedQty}) => {
  const {t} = useTranslation();
  const {products} = useStores();
  const stockQty =
    kind === 'sales'
      ? Math.max(products.getSaleableQty(product) - product.claimedQty, 0)
      : product.qtyOnHand;
  const qty = formatNumber(stockQty);

  if (kind === 'sales' && orderedQty > stockQty) {
    return (
      <Badge
        tone="warning"
        icon="alert"
        label={
          stockQty > 0
            ? t('orders.editor.shortage', {qty})
            : t('orders.editor.outOfStock')
        }
      />
    );
  }
  return (
    <AppText variant="caption" color="secondary">
      {t(`orders.${kind}.stock`, {qty})}
    </AppText>
  );
});

export const DraftLineCard = observer(({kind, index, productId, onRemove}) => {
  const {t} = useTranslation();
  const {products} = useStores();
  const product = products.getById(productId);
  const qtyName = `lines.${index}.qty`;
  const priceName = `lines.${index}.unitPriceFen`;
  const [qty, unitPriceFen] = useWatch({name: [qtyName, priceName]});
  const differsFromListPrice =
    kind === 'sales' &&
    product?.priceFen > 0 &&
    unitPriceFen !== product.priceFen;

  return (
    <Card>
      <Row>
        <LineProduct fills product={product} />
        <IconButton
          icon="trash-can-outline"
          color="secondary"
          size={20}
          label={t('orders.editor.removeProduct', {
            name: product?.name ?? t('orders.unknownProduct'),
          })}
          onPress={onRemove}
        />
      </Row>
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
          <MoneyField
            name={priceName}
            label={t('orders.editor.unitPrice')}
            hint={
              differsFromListPrice &&
              t('orders.editor.listPrice', {
                price: formatMoney(product.priceFen),
              })
            }
            isRequired
          />
        </Column>
      </Row>
      <Row wraps justify="space-between">
        {product && (
          <StockNote kind={kind} product={product} orderedQty={qty} />
        )}
        <AppText variant="bodyStrong" isNumeric>
          {formatMoney(getLineTotalFen({qty, unitPriceFen}))}
        </AppText>
      </Row>
    </Card>
  );
});

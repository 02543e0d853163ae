import {observer} from 'mobx-react-lite';
import {useWatch} from 'react-hook-form';
import {
  AppText,
  Card,
  Column,
  IconButton,
  NumberField,
  Row,
} from '../../components';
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
    const product = products.getById(productId);
    const qtyName = `lines.${index}.qty`;
    const priceName = `lines.${index}.unitPriceFen`;
    const [qty, unitPriceFen] = useWatch({name: [qtyName, priceName]});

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
            <DraftPriceField
              name={priceName}
              kind={kind}
              product={product}
              lastPriceFen={lastPriceFen}
              isNewLine={isNew}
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
  },
);

import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  AppText,
  Column,
  ProgressBar,
  Row,
  RowContainer,
  RowGroup,
  useIsFirstRender,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {formatMoney} from '../../utils/money';
import {formatNumber, formatQty} from '../../utils/numbers';
import {getLineTotalFen} from '../../utils/orders';
import {LineProduct} from './LineProduct';
import {LineReview} from './LineReview';
import {OrderTotal} from './OrderTotal';

// The lines that fit on a phone below the order's summary.
const FIRST_LINE_COUNT = 4;

function LineProgress({kind, line}) {
  const {t} = useTranslation();
  const isComplete = line.fulfilledQty === line.qty;
  const label = t(`orders.${kind}.progress`, {
    fulfilledQty: formatNumber(line.fulfilledQty),
    qty: formatNumber(line.qty),
  });
  return (
    <Row gap="md">
      <Column fills>
        <ProgressBar
          label={label}
          fraction={line.fulfilledQty / line.qty}
          color={isComplete ? 'success' : 'primary'}
        />
      </Column>
      <AppText variant="footnote" color={isComplete ? 'success' : 'secondary'}>
        {label}
      </AppText>
    </Row>
  );
}

const OrderLineRow = observer(({order, line}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {products} = useStores();
  const product = products.getById(line.productId);
  const quantity = formatQty(line.qty, product?.unit);
  return (
    <RowContainer
      onPress={() =>
        navigation.push(ROUTES.productDetail, {id: line.productId})
      }>
      <Column fills gap="xs">
        <LineProduct product={product} />
        <Row wraps justify="space-between">
          <AppText variant="caption" color="secondary" isNumeric>
            {`${quantity} × ${formatMoney(line.unitPriceFen)}`}
          </AppText>
          <AppText variant="bodyStrong" isNumeric>
            {formatMoney(getLineTotalFen(line))}
          </AppText>
        </Row>
        {product && order.allowedActions.includes('approve') && (
          <LineReview order={order} line={line} product={product} />
        )}
        {line.returnedQty > 0 && (
          <AppText variant="caption" color="accent">
            {t(`orders.${order.kind}.returned`, {
              qty: formatNumber(line.returnedQty),
            })}
          </AppText>
        )}
        {order.status === 'approved' && (
          <LineProgress kind={order.kind} line={line} />
        )}
      </Column>
    </RowContainer>
  );
});

export function OrderLinesCard({order}) {
  const {t} = useTranslation();
  const lines = useIsFirstRender()
    ? order.lines.slice(0, FIRST_LINE_COUNT)
    : order.lines;
  return (
    <RowGroup>
      {order.lines.length === 0 && (
        <RowContainer>
          <Column fills>
            <AppText color="secondary">
              {order.isOpeningBalance
                ? t('orders.detail.openingBalanceMessage')
                : t('orders.detail.noLines')}
            </AppText>
          </Column>
        </RowContainer>
      )}
      {lines.map(line => (
        <OrderLineRow key={line.id} order={order} line={line} />
      ))}
      <RowContainer>
        <Column fills>
          <OrderTotal totalFen={order.totalFen} />
        </Column>
      </RowContainer>
    </RowGroup>
  );
}

import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  Banner,
  Button,
  EmptyCard,
  IconButton,
  MenuButton,
  RowGroup,
  Screen,
  Section,
  SummaryCard,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {formatNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {ListPlaceholder} from '../common/ListPlaceholder';
import {RecordLoader} from '../common/RecordLoader';
import {getProductIcon} from '../products/getProductIcon';
import {BatchPicker} from './BatchPicker';
import {BatchRow} from './BatchRow';
import {CustomerReturnSheet} from './CustomerReturnSheet';
import {StockMoveList} from './StockMoveList';

const VISIBLE_BATCH_COUNT = 6;

const ProductBatches = observer(({product}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {batches} = useStores();
  const picker = useDisclosure();
  const [hasFetchFailed, setHasFetchFailed] = useState(false);
  const productBatches = batches.getProductBatches(product.id);
  const stockedBatches = productBatches.filter(batch => batch.qtyOnHand > 0);
  const emptyBatches = productBatches.filter(batch => batch.qtyOnHand === 0);
  const visibleBatches = productBatches
    .filter(batch => batch.qtyOnHand > 0 || batch.holdStatus === 'recalled')
    .slice(0, VISIBLE_BATCH_COUNT);
  const openBatch = ({id}) => navigation.navigate(ROUTES.batchDetail, {id});

  function showAllBatches() {
    picker.open();
    setHasFetchFailed(false);
    batches
      .fetchOlderBatches({productId: product.id})
      .catch(() => setHasFetchFailed(true));
  }

  if (!batches.hasLoaded) {
    return <ListPlaceholder hasLoaded={false} />;
  }
  return (
    <Section
      title={t('stock.batches')}
      action={{label: t('common.seeAll'), onPress: showAllBatches}}>
      {visibleBatches.length === 0 && (
        <EmptyCard icon="package-variant" message={t('stock.noBatches')} />
      )}
      <RowGroup>
        {visibleBatches.map(batch => (
          <BatchRow
            key={batch.id}
            batch={batch}
            onPress={() => openBatch(batch)}
          />
        ))}
      </RowGroup>
      <BatchPicker
        {...picker.sheetProps}
        title={t('stock.batches')}
        subtitle={hasFetchFailed && t('search.cacheOnly')}
        batches={[...stockedBatches, ...emptyBatches]}
        onSelect={openBatch}
      />
    </Section>
  );
});

const ProductStock = observer(({product}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {products, stock, hasPermission} = useStores();
  const {id, name, sku, spec, unit, qtyOnHand, claimedQty, minStock} = product;
  const isLowStock = products.isLowStock(product);
  const returnSheet = useDisclosure();
  const returnAction = hasPermission('stock.supervise') && {
    label: t('stock.actions.customer_return.title'),
    icon: 'arrow-u-left-top',
    onPress: returnSheet.open,
  };

  function startPurchaseOrder() {
    navigation.navigate(ROUTES.orderEditor, stock.getPurchaseParams(product));
  }

  return (
    <Screen
      title={t('stock.productStock')}
      actions={
        <>
          <IconButton
            icon="information-outline"
            label={t('stock.openProduct')}
            onPress={() => navigation.navigate(ROUTES.productDetail, {id})}
          />
          <MenuButton title={name} actions={[returnAction]} />
        </>
      }
      footer={
        isLowStock &&
        hasPermission('purchaseOrders.write') && (
          <Button
            icon="cart-plus"
            label={t('stock.reorder')}
            onPress={startPurchaseOrder}
          />
        )
      }>
      <StockMoveList filter={{productId: id}}>
        <SummaryCard
          {...getProductIcon(product)}
          title={name}
          subtitle={joinParts([sku, spec, unit && t('stock.unit', {unit})])}
          stats={[
            {label: t('stock.onHand'), value: formatNumber(qtyOnHand)},
            {
              label: t('stock.saleable'),
              value: formatNumber(products.getSaleableQty(product)),
            },
            {label: t('stock.claimed'), value: formatNumber(claimedQty)},
            {label: t('stock.minStock'), value: formatNumber(minStock)},
          ]}>
          {isLowStock && (
            <Banner
              tone="warning"
              message={t('stock.belowMinimum', {
                qty: formatNumber(minStock - qtyOnHand),
              })}
            />
          )}
        </SummaryCard>
        <ProductBatches product={product} />
      </StockMoveList>
      {returnSheet.isOpen && (
        <CustomerReturnSheet
          goods={{productId: id}}
          onClose={returnSheet.close}
        />
      )}
    </Screen>
  );
});

export function ProductStockScreen({route}) {
  const {t} = useTranslation();
  const {products} = useStores();
  return (
    <RecordLoader
      store={products}
      id={route.params.id}
      title={t('stock.productStock')}>
      {product => <ProductStock product={product} />}
    </RecordLoader>
  );
}

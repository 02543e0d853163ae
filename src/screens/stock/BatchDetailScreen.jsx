import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Banner, PropertyList, Screen, SummaryCard} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routeNames';
import {getBlockReason, getSaleableQty} from '../../utils/batches';
import {formatNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {RecordLoader} from '../common/RecordLoader';
import {getProductIcon} from '../products/getProductIcon';
import {BatchBadge} from './BatchBadge';
import {StockMoveList} from './StockMoveList';

const BatchDetail = observer(({batch, product}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormat();
  const {stock, today} = useStores();
  const {batchNo, serialNo, producedOn, expiresOn, quarantinedQty} = batch;
  const blockReason = getBlockReason(batch, today);
  const isNearExpiry = stock.getExpiryStatus(batch) === 'nearExpiry';

  return (
    <Screen title={t('stock.batchTitle', {batchNo})}>
      <StockMoveList filter={{batchId: batch.id}}>
        <SummaryCard
          {...getProductIcon(product)}
          title={product.name}
          subtitle={joinParts([product.spec, product.manufacturer])}
          badges={isNearExpiry && !blockReason && <BatchBadge batch={batch} />}
          stats={[
            {label: t('stock.onHand'), value: formatNumber(batch.qtyOnHand)},
            {
              label: t('stock.saleable'),
              value: formatNumber(getSaleableQty(batch, today)),
            },
            quarantinedQty > 0 && {
              label: t('stock.quarantined'),
              value: formatNumber(quarantinedQty),
              color: 'warning',
            },
          ]}>
          {blockReason && (
            <Banner
              tone="danger"
              title={t(`stock.blockReasons.${blockReason}`)}
              message={t('stock.blockedMessage')}
            />
          )}
        </SummaryCard>
        <PropertyList
          properties={[
            {
              label: t('stock.sku'),
              value: product.sku,
              onPress: () =>
                navigation.navigate(ROUTES.productStock, {id: product.id}),
            },
            {label: t('stock.batchNo'), value: batchNo},
            {label: t('stock.serialNo'), value: serialNo},
            {
              label: t('stock.producedOn'),
              value: producedOn && formatDate(producedOn),
            },
            {
              label: t('stock.expiresOn'),
              value: expiresOn ? formatDate(expiresOn) : t('stock.noExpiry'),
            },
            {
              label: t('stock.storageConditions'),
              value: product.storageConditions,
            },
          ]}
        />
      </StockMoveList>
    </Screen>
  );
});

export function BatchDetailScreen({route}) {
  const {t} = useTranslation();
  const {batches, products} = useStores();
  const title = t('stock.batch');
  return (
    <RecordLoader store={batches} id={route.params.id} title={title}>
      {batch => (
        <RecordLoader store={products} id={batch.productId} title={title}>
          {product => <BatchDetail batch={batch} product={product} />}
        </RecordLoader>
      )}
    </RecordLoader>
  );
}

import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {Button, Column, IconButton, ListRow, showToast} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {getBatchLabel} from '../../utils/batches';
import {joinParts} from '../../utils/text';
import {ListScreen} from '../common/ListScreen';
import {useListFilters} from '../common/useListFilters';
import {ScanSheet} from '../scanner/ScanSheet';
import {BatchBadge} from './BatchBadge';
import {BatchDetailScreen} from './BatchDetailScreen';
import {Quantity} from './Quantity';

function BatchItemRow({item: {batch, product}, ...rowProps}) {
  return (
    <ListRow
      title={getBatchLabel(batch)}
      subtitle={joinParts([product.name, product.spec])}
      trailing={
        <Column gap="xxs" align="flex-end">
          {batch.qtyOnHand !== null && <Quantity qty={batch.qtyOnHand} />}
          <BatchBadge batch={batch} />
        </Column>
      }
      {...rowProps}
    />
  );
}

/** Finds a batch by its label. The scanner opens first, above a list to search by hand. */
export const ScanBatchScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const {stock, batches} = useStores();
  const filters = useListFilters();
  const [isScanning, setIsScanning] = useState(true);

  async function openScannedBatch({product, udi}) {
    const matches = await batches.findScannedBatches(product, udi);
    if (matches.length === 0) {
      return {
        tone: 'warning',
        title: joinParts([product.name, getBatchLabel(udi)]),
        message: t('stock.find.unknownBatch'),
      };
    }
    if (matches.length === 1) {
      navigation.navigate(ROUTES.batchDetail, {id: matches[0].id});
    } else {
      filters.setSearchText(`${product.sku} ${udi.batchNo ?? ''}`);
    }
    return undefined;
  }

  async function searchOlderBatches() {
    const count = await batches.fetchOlderBatches({q: filters.searchText});
    showToast(t('stock.find.olderCount', {count}), 'info');
  }

  return (
    <>
      <ListScreen
        title={t('stock.find.title')}
        actions={
          <IconButton
            icon="barcode-scan"
            label={t('scanner.title')}
            onPress={() => setIsScanning(true)}
          />
        }
        filters={filters}
        searchPlaceholder={t('stock.batchSearchPlaceholder')}
        items={filters.searchRecords(stock.batchItems)}
        hasLoaded={stock.hasLoaded}
        renderRow={(item, rowProps) => (
          <BatchItemRow item={item} {...rowProps} />
        )}
        detail={{routeName: ROUTES.batchDetail, Component: BatchDetailScreen}}
        footer={
          filters.isNarrowed && (
            <Button
              variant="secondary"
              label={t('stock.find.searchOlder')}
              onPress={searchOlderBatches}
            />
          )
        }
        emptyState={{
          icon: 'package-variant-closed',
          title: t('stock.emptyTitle'),
          message: t('stock.noBatches'),
        }}
      />
      <ScanSheet
        isOpen={isScanning}
        onScan={openScannedBatch}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
});

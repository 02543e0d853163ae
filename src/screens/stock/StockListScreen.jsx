import {observer} from 'mobx-react-lite';
import {Chip, IconButton} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {formatNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {AllChip, ToggleChip} from '../common/FilterChips';
import {ListScreen} from '../common/ListScreen';
import {useListFilters} from '../common/useListFilters';
import {ProductStockScreen} from './ProductStockScreen';
import {StockBadge, StockRow} from './StockRow';

const StockChips = observer(({filters}) => {
  const {t} = useTranslation();
  const {stock} = useStores();
  const getLabel = (name, items) =>
    stock.hasLoaded ? `${name} ${items.length}` : name;
  return (
    <>
      <AllChip filters={filters} count={stock.items.length} />
      {Object.entries(stock.itemsByView).map(([view, items]) => (
        <ToggleChip
          key={view}
          filters={filters}
          name="view"
          value={view}
          label={getLabel(t(`stock.views.${view}`), items)}
        />
      ))}
    </>
  );
});

export const StockListScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const {stock, products, counts} = useStores();
  const filters = useListFilters(['view']);
  const {view} = filters.values;

  const columns = [
    {
      title: t('stock.product'),
      flex: 3,
      renderCell: ({product}) => joinParts([product.name, product.spec]),
    },
    {title: t('stock.sku'), flex: 1.3, renderCell: ({product}) => product.sku},
    {
      title: t('stock.status'),
      flex: 1.5,
      renderCell: item => <StockBadge item={item} view={view} />,
    },
    {
      title: t('stock.saleable'),
      isNumeric: true,
      renderCell: ({product}) => formatNumber(products.getSaleableQty(product)),
    },
    {
      title: t('stock.onHand'),
      isNumeric: true,
      renderCell: ({product}) => formatNumber(product.qtyOnHand),
    },
  ];

  return (
    <ListScreen
      title={t('common.tabs.stock')}
      actions={
        <Chip
          icon="clipboard-check-outline"
          label={t(counts.draft ? 'counts.resume' : 'counts.open')}
          isHighlighted={Boolean(counts.draft)}
          onPress={() => navigation.navigate(ROUTES.stockCount)}
        />
      }
      filters={filters}
      searchTrailing={
        <IconButton
          icon="barcode-scan"
          color="primary"
          size={22}
          label={t('scanner.title')}
          onPress={() => navigation.navigate(ROUTES.scanBatch)}
        />
      }
      searchPlaceholder={t('stock.searchPlaceholder')}
      chips={
        (!stock.hasLoaded || stock.items.length > 0) && (
          <StockChips filters={filters} />
        )
      }
      items={filters.searchRecords(stock.itemsByView[view] ?? stock.items)}
      exportPath="/exports/stock"
      hasLoaded={stock.hasLoaded}
      previewName="stock"
      renderRow={(item, rowProps) => (
        <StockRow item={item} view={view} {...rowProps} />
      )}
      columns={columns}
      detail={{routeName: ROUTES.productStock, Component: ProductStockScreen}}
      emptyState={{
        icon: 'package-variant-closed',
        title: t('stock.emptyTitle'),
        message: t('stock.emptyMessage'),
        action: {
          icon: 'plus',
          label: t('stock.addProduct'),
          onPress: () => navigation.navigate(ROUTES.productForm),
        },
      }}
    />
  );
});

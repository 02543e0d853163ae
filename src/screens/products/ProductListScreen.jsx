import {observer} from 'mobx-react-lite';
import {AppText, Column, FilterChip} from '../../components';
import {DEVICE_CLASSES} from '../../constants/enums';
import {getSpecialtyLabel} from '../../constants/specialties';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {formatMoney} from '../../utils/money';
import {formatNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {buildOptions} from '../common/buildOptions';
import {AllChip, ArchivedChip, ToggleChip} from '../common/FilterChips';
import {ListScreen} from '../common/ListScreen';
import {filterByFields, useListFilters} from '../common/useListFilters';
import {getSpecialtyOptions} from './getSpecialtyOptions';
import {ProductDetailScreen} from './ProductDetailScreen';
import {ProductRow} from './ProductRow';
import {ProductStatusBadge} from './ProductStatusBadge';

const ProductChips = observer(({filters}) => {
  const {t, language} = useTranslation();
  const {products, hasPermission} = useStores();
  return (
    <>
      <AllChip filters={filters} count={products.activeRecords.length} />
      {hasPermission('stock.read') && (
        <ToggleChip
          filters={filters}
          name="view"
          value="lowStock"
          label={
            products.hasLoaded
              ? t('products.lowStockCount', {
                  count: products.lowStockRecords.length,
                })
              : t('products.lowStock')
          }
        />
      )}
      <FilterChip
        label={t('products.specialty')}
        options={getSpecialtyOptions(products.specialties, language)}
        {...filters.getChipProps('specialty')}
      />
      <FilterChip
        label={t('products.deviceClass')}
        options={buildOptions(t, 'common.deviceClasses', DEVICE_CLASSES)}
        {...filters.getChipProps('deviceClass')}
      />
      <ArchivedChip filters={filters} store={products} />
    </>
  );
});

function ProductNameCell({product}) {
  return (
    <Column fills>
      <AppText variant="bodyStrong" numberOfLines={1}>
        {product.name}
      </AppText>
      <AppText variant="caption" color="secondary" numberOfLines={1}>
        {joinParts([product.sku, product.spec])}
      </AppText>
    </Column>
  );
}

function getViewRecords(products, view) {
  switch (view) {
    case 'lowStock':
      return products.lowStockRecords;
    case 'archived':
      return products.archivedRecords;
    default:
      return products.activeRecords;
  }
}

export const ProductListScreen = observer(({navigation, route}) => {
  const {t, language} = useTranslation();
  const {products, hasPermission} = useStores();
  const filters = useListFilters(['view', 'specialty', 'deviceClass']);
  const {view, ...fieldFilters} = filters.values;
  const records = filterByFields(getViewRecords(products, view), fieldFilters);
  const hasDetailPane = Boolean(route.params?.selectedId);

  const columns = [
    {
      title: t('products.product'),
      flex: 2.4,
      renderCell: product => <ProductNameCell product={product} />,
    },
    !hasDetailPane && {
      title: t('products.specialty'),
      flex: 1.6,
      renderCell: product => getSpecialtyLabel(product.specialty, language),
    },
    {
      title: t('products.deviceClass'),
      flex: 0.8,
      renderCell: ({deviceClass}) =>
        deviceClass && t(`common.deviceClasses.${deviceClass}`),
    },
    {
      title: t('products.status'),
      renderCell: product => <ProductStatusBadge product={product} />,
    },
    hasPermission('saleableStock.read') && {
      title: t('products.saleable'),
      flex: 0.7,
      isNumeric: true,
      renderCell: product => formatNumber(products.getSaleableQty(product)),
    },
    {
      title: t('products.price'),
      flex: 1.2,
      isNumeric: true,
      renderCell: product => formatMoney(product.priceFen),
    },
  ].filter(Boolean);

  return (
    <ListScreen
      title={t('products.title')}
      filters={filters}
      searchPlaceholder={t('products.searchPlaceholder')}
      chips={!products.isEmpty && <ProductChips filters={filters} />}
      items={filters.searchRecords(records)}
      exportPath="/exports/products"
      hasLoaded={products.hasLoaded}
      previewName="products"
      renderRow={(product, rowProps) => (
        <ProductRow product={product} {...rowProps} />
      )}
      columns={columns}
      detail={{routeName: ROUTES.productDetail, Component: ProductDetailScreen}}
      emptyState={{
        icon: 'tag-outline',
        title: t('products.emptyTitle'),
        message: t('products.emptyMessage'),
      }}
      createAction={
        hasPermission('products.write') && {
          label: t('products.create'),
          onPress: () => navigation.push(ROUTES.productForm),
        }
      }
    />
  );
});

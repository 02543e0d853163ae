import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  Banner,
  Button,
  Deferred,
  ListRow,
  MenuButton,
  RowGroup,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {useHistoryAction} from '../audit/useHistoryAction';
import {CertificateSection} from '../certificates/CertificateSection';
import {DetailScreen} from '../common/DetailScreen';
import {RecordLoader} from '../common/RecordLoader';
import {useArchiveAction} from '../common/useArchiveAction';
import {useMissingCertificateAction} from '../common/useMissingCertificateAction';
import {RecordImages} from '../media/RecordImages';
import {ClassMismatchBanner} from './ClassMismatchBanner';
import {
  ProductProperties,
  ProductSummary,
  ProductSuppliers,
} from './ProductSections';

const ProductDetail = observer(({product}) => {
  const {t} = useTranslation();
  const historyAction = useHistoryAction(product);
  const navigation = useNavigation();
  const {products, stock, certificates, hasPermission} = useStores();
  const canWrite = hasPermission('products.write');
  const {archiveAction, conflictSheet} = useArchiveAction(products, product);
  const certificateAction = useMissingCertificateAction('product', product);

  function openForm() {
    navigation.push(ROUTES.productForm, {id: product.id});
  }

  function openPurchaseOrder() {
    navigation.push(ROUTES.orderEditor, stock.getPurchaseParams(product));
  }

  const editAction = {
    label: t('products.edit'),
    icon: 'pencil-outline',
    onPress: openForm,
  };
  const buyAction = hasPermission('purchaseOrders.write') && {
    label: t('products.buy'),
    icon: 'cart-plus',
    onPress: openPurchaseOrder,
  };
  const mainAction = product.archivedAt
    ? canWrite && archiveAction
    : (certificateAction ?? buyAction);

  return (
    <DetailScreen
      title={t('products.product')}
      actions={
        canWrite && (
          <MenuButton
            title={product.name}
            actions={[editAction, historyAction, archiveAction]}
          />
        )
      }
      footer={mainAction && <Button {...mainAction} />}>
      <ProductSummary product={product} />
      {!product.deviceClass && (
        <Banner
          tone="warning"
          message={t('products.needsClass')}
          action={
            canWrite && {label: t('products.setClass'), onPress: openForm}
          }
        />
      )}
      <ClassMismatchBanner
        deviceClass={product.deviceClass}
        registrationNumber={certificates.getById(product.certificateId)?.number}
        action={canWrite && {label: t('products.edit'), onPress: openForm}}
      />
      {hasPermission('stock.read') && (
        <RowGroup>
          <ListRow
            icon="layers-outline"
            tone="accent"
            title={t('products.openStock')}
            onPress={() =>
              navigation.push(ROUTES.productStock, {id: product.id})
            }
          />
        </RowGroup>
      )}
      <CertificateSection ownerType="product" owner={product} />
      <ProductProperties product={product} />
      <Deferred>
        <RecordImages
          kind="photo"
          store={products}
          record={product}
          canAdd={canWrite && !product.archivedAt}
        />
        <ProductSuppliers product={product} />
      </Deferred>
      {conflictSheet}
    </DetailScreen>
  );
});

export function ProductDetailScreen({route}) {
  const {t} = useTranslation();
  const {products} = useStores();
  return (
    <RecordLoader
      store={products}
      id={route.params.id}
      title={t('products.product')}>
      {product => <ProductDetail product={product} />}
    </RecordLoader>
  );
}

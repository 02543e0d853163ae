import {observer} from 'mobx-react-lite';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {RecordPicker} from '../common/RecordPicker';
import {ProductRow} from './ProductRow';

export const ProductPicker = observer(pickerProps => {
  const {t} = useTranslation();
  const {products, hasPermission} = useStores();
  return (
    <RecordPicker
      store={products}
      records={products.activeRecords}
      title={t('products.choose')}
      searchPlaceholder={t('products.searchPlaceholder')}
      emptyState={{
        icon: 'tag-outline',
        title: t('products.emptyTitle'),
        message: t('products.emptyMessage'),
      }}
      createForm={
        hasPermission('products.write') && {
          label: t('products.create'),
          routeName: ROUTES.productForm,
        }
      }
      renderRow={(product, onPress) => (
        <ProductRow product={product} onPress={onPress} />
      )}
      {...pickerProps}
    />
  );
});

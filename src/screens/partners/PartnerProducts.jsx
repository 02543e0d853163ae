import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {EmptyCard, RowGroup, Section} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {ProductPicker} from '../products/ProductPicker';
import {ProductRow} from '../products/ProductRow';

const MAX_ROW_COUNT = 5;

/** The first products that `partner` trades; a searchable sheet lists them all. */
export const PartnerProducts = observer(({partner, editAction}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {products} = useStores();
  const sheet = useDisclosure();
  const tradedProducts = products.getByIds(partner.productIds);

  function openProduct({id}) {
    navigation.push(ROUTES.productDetail, {id});
  }

  return (
    <Section
      title={t('partners.products')}
      action={
        tradedProducts.length > MAX_ROW_COUNT && {
          label: t('partners.seeAllProducts', {count: tradedProducts.length}),
          onPress: sheet.open,
        }
      }>
      {partner.productIds.length === 0 && (
        <EmptyCard
          icon="tag-outline"
          message={t('partners.noProducts')}
          action={editAction}
        />
      )}
      <RowGroup>
        {tradedProducts.slice(0, MAX_ROW_COUNT).map(product => (
          <ProductRow
            key={product.id}
            product={product}
            onPress={() => openProduct(product)}
          />
        ))}
      </RowGroup>
      <ProductPicker
        {...sheet.sheetProps}
        title={t('partners.products')}
        records={tradedProducts}
        createForm={false}
        onSelect={openProduct}
      />
    </Section>
  );
});

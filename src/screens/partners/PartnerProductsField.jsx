import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {
  Banner,
  IconButton,
  ListRow,
  RowGroup,
  Section,
  useField,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {joinParts} from '../../utils/text';
import {getProductIcon} from '../products/getProductIcon';
import {ProductCheckboxRow} from '../products/ProductCheckboxRow';
import {ProductPicker} from '../products/ProductPicker';

const MAX_PRODUCT_COUNT = 2000;
const MAX_ROW_COUNT = 5;

/** Edits the form's `productIds`. The picker stays open while products are toggled. */
export const PartnerProductsField = observer(() => {
  const {t} = useTranslation();
  const {products} = useStores();
  const picker = useDisclosure();
  const {field, errorMessage} = useField({
    name: 'productIds',
    validate: ids =>
      ids.length > MAX_PRODUCT_COUNT &&
      t('partners.tooManyProducts', {maxCount: MAX_PRODUCT_COUNT}),
  });
  const productIds = field.value;
  const selectedProducts = products.getByIds(productIds);
  const hiddenCount = selectedProducts.length - MAX_ROW_COUNT;

  // The selection at the time of opening comes first, so toggling moves no row.
  const [pinnedProducts, setPinnedProducts] = useState([]);
  const {activeRecords} = products;
  const pickerRecords = useMemo(() => {
    const pinnedIds = new Set(pinnedProducts.map(product => product.id));
    return [
      ...pinnedProducts,
      ...activeRecords.filter(product => !pinnedIds.has(product.id)),
    ];
  }, [pinnedProducts, activeRecords]);

  function openPicker() {
    setPinnedProducts(selectedProducts);
    picker.open();
  }

  // Sorted like the server's list, so that the same selection is not a change.
  function toggleProduct({id}) {
    field.onChange(
      productIds.includes(id)
        ? productIds.filter(productId => productId !== id)
        : [...productIds, id].sort(),
    );
  }

  return (
    <Section title={t('partners.products')}>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <RowGroup>
        {selectedProducts.slice(0, MAX_ROW_COUNT).map(product => (
          <ListRow
            key={product.id}
            {...getProductIcon(product)}
            title={product.name}
            subtitle={joinParts([product.sku, product.spec])}
            trailing={
              <IconButton
                icon="close"
                label={t('partners.removeProduct', {
                  name: joinParts([product.name, product.sku]),
                })}
                color="secondary"
                size={20}
                onPress={() => toggleProduct(product)}
              />
            }
          />
        ))}
        <ListRow
          icon="playlist-plus"
          tone="info"
          title={t('partners.chooseProducts')}
          titleColor="info"
          subtitle={
            hiddenCount > 0 && t('partners.moreProducts', {count: hiddenCount})
          }
          onPress={openPicker}
        />
      </RowGroup>
      <ProductPicker
        {...picker.sheetProps}
        title={t('partners.chosenProducts', {count: productIds.length})}
        hasDoneButton
        records={pickerRecords}
        renderRow={product => (
          <ProductCheckboxRow
            product={product}
            isChecked={productIds.includes(product.id)}
            onPress={() => toggleProduct(product)}
          />
        )}
        onSelect={toggleProduct}
      />
    </Section>
  );
});

import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {Banner, Button} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ProductPicker} from '../products/ProductPicker';

/** Offers to save `udiDi` on a product, and asks before it replaces another code. */
export const UnknownCodeBanner = observer(
  ({udiDi, expectedProducts, onLink}) => {
    const {t} = useTranslation();
    const {products, hasPermission} = useStores();
    const picker = useDisclosure();
    const [codedProduct, setCodedProduct] = useState(null);
    const title = t('scanner.unknownCode', {udiDi});

    function selectProduct(product) {
      if (product.udiDi) {
        setCodedProduct(product);
      } else {
        onLink(product);
      }
    }

    if (!hasPermission('products.write')) {
      return (
        <Banner tone="warning" title={title} message={t('scanner.askToLink')} />
      );
    }
    return (
      <>
        <Banner
          tone="warning"
          title={title}
          message={
            codedProduct
              ? t('scanner.hasOtherCode', {
                  name: codedProduct.name,
                  udiDi: codedProduct.udiDi,
                })
              : t('scanner.linkHint')
          }
          action={
            codedProduct && {
              label: t('scanner.replaceCode'),
              onPress: () => onLink(codedProduct),
            }
          }
        />
        <Button
          isCompact
          variant="secondary"
          icon="link-variant"
          label={t('scanner.link')}
          onPress={picker.open}
        />
        <ProductPicker
          {...picker.sheetProps}
          records={expectedProducts ?? products.activeRecords}
          createForm={null}
          onSelect={selectProduct}
        />
      </>
    );
  },
);

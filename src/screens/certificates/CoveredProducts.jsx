import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {Button, ListRow, RowGroup, Section} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {formatNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {getProductIcon} from '../products/getProductIcon';

const PAGE_SIZE = 20;

export const CoveredProducts = observer(({certificate}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const products = useStores().certificates.getCoveredProducts(certificate);
  if (products.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('certificates.coveredProducts')}
      note={formatNumber(products.length)}>
      <RowGroup>
        {products.slice(0, visibleCount).map(product => (
          <ListRow
            key={product.id}
            {...getProductIcon(product)}
            title={product.name}
            subtitle={joinParts([product.sku, product.spec])}
            onPress={() =>
              navigation.push(ROUTES.productDetail, {id: product.id})
            }
          />
        ))}
      </RowGroup>
      {products.length > visibleCount && (
        <Button
          variant="plain"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
});

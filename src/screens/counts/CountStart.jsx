import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  Badge,
  Button,
  EmptyCard,
  ListRow,
  RowGroup,
  Screen,
  Section,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {sumBy} from '../../utils/collections';
import {joinParts} from '../../utils/text';
import {ChoiceRow} from '../common/ChoiceRow';
import {PagedList} from '../common/PagedList';
import {ProductCheckboxRow} from '../products/ProductCheckboxRow';
import {ProductPicker} from '../products/ProductPicker';

const PastCountRow = observer(({stockCount}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatShortDate} = useFormat();
  const {users} = useStores();
  const {id, documentNo, createdAt, userId, lineCount, differenceCount} =
    stockCount;
  return (
    <ListRow
      title={documentNo}
      subtitle={joinParts([
        formatShortDate(createdAt),
        users.getDisplayName(userId),
        t('stock.batchCount', {count: lineCount}),
      ])}
      trailing={
        <Badge
          tone={differenceCount > 0 ? 'warning' : 'success'}
          label={t('counts.differenceCount', {count: differenceCount})}
        />
      }
      onPress={() => navigation.navigate(ROUTES.stockCountDetail, {id})}
    />
  );
});

export const CountStart = observer(() => {
  const {t} = useTranslation();
  const {counts, stock} = useStores();
  const picker = useDisclosure();
  const [productIds, setProductIds] = useState([]);
  const isFullCount = productIds.length === 0;
  const selectionText = t('counts.chosenCount', {count: productIds.length});

  function toggleProduct({id}) {
    setProductIds(
      productIds.includes(id)
        ? productIds.filter(productId => productId !== id)
        : [...productIds, id],
    );
  }

  return (
    <Screen
      title={t('counts.title')}
      footer={
        <Button
          label={t('counts.start')}
          onPress={() => counts.startCount(isFullCount ? null : productIds)}
        />
      }>
      <PagedList
        query={counts.getPastCountsQuery()}
        renderRow={stockCount => <PastCountRow stockCount={stockCount} />}
        empty={
          <EmptyCard
            icon="clipboard-check-outline"
            message={t('counts.noPastCounts')}
          />
        }>
        <Section title={t('counts.scope')}>
          <RowGroup>
            <ChoiceRow
              role="radio"
              icon="warehouse"
              tone="accent"
              title={t('counts.allProducts')}
              subtitle={t('stock.batchCount', {
                count: sumBy(stock.items, item => item.batches.length),
              })}
              isChecked={isFullCount}
              onPress={() => setProductIds([])}
            />
            <ChoiceRow
              role="radio"
              icon="format-list-checks"
              title={t('counts.chosenProducts')}
              subtitle={
                isFullCount ? t('counts.chosenProductsHint') : selectionText
              }
              isChecked={!isFullCount}
              onPress={picker.open}
            />
          </RowGroup>
        </Section>
        <Section title={t('counts.pastCounts')} />
      </PagedList>
      <ProductPicker
        {...picker.sheetProps}
        title={selectionText}
        records={stock.items.map(item => item.product)}
        createForm={null}
        hasDoneButton
        renderRow={product => (
          <ProductCheckboxRow
            product={product}
            isChecked={productIds.includes(product.id)}
            onPress={() => toggleProduct(product)}
          />
        )}
      />
    </Screen>
  );
});

import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  MenuButton,
  PropertyList,
  QueryContent,
  Screen,
  Section,
} from '../../components';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {getSaleableQty} from '../../utils/batches';
import {formatNumber} from '../../utils/numbers';
import {useHistoryAction} from '../audit/useHistoryAction';
import {DetailScreen} from '../common/DetailScreen';
import {RecordLoader} from '../common/RecordLoader';
import {ExportButton} from '../exporting/ExportButton';
import {TicketSection} from '../tickets/TicketSection';
import {BatchActionSheet} from './BatchActionSheet';
import {BatchSummary} from './BatchSummary';
import {BatchTrace} from './BatchTrace';
import {RecordReturnButton} from './RecordReturnButton';
import {StockMoveList} from './StockMoveList';

const MENU_ACTIONS = [
  {name: 'hold', icon: 'lock-outline'},
  {name: 'release', icon: 'lock-open-variant-outline'},
  {name: 'release_quarantine', icon: 'shield-check-outline'},
  {name: 'correct_dates', icon: 'calendar-edit'},
  {name: 'recall', icon: 'alert-octagon-outline', isDestructive: true},
  {name: 'dispose', icon: 'delete-outline', isDestructive: true},
];

const BatchProperties = observer(({batch, product}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {today, hasPermission} = useStores();
  const canReadStock = hasPermission('stock.read');
  const productRouteName = canReadStock
    ? ROUTES.productStock
    : ROUTES.productDetail;
  return (
    <PropertyList
      properties={[
        {
          label: t('stock.sku'),
          value: product.sku,
          onPress: () =>
            navigation.navigate(productRouteName, {id: product.id}),
        },
        {label: t('products.manufacturer'), value: product.manufacturer},
        {label: t('stock.batchNo'), value: batch.batchNo},
        {label: t('stock.serialNo'), value: batch.serialNo},
        {
          label: t('stock.saleable'),
          value: canReadStock && formatNumber(getSaleableQty(batch, today)),
        },
        {label: t('stock.storageConditions'), value: product.storageConditions},
      ]}
    />
  );
});

const BatchDetail = observer(({batch, product}) => {
  const {t} = useTranslation();
  const {batches, hasPermission} = useStores();
  const traceResult = useServerQuery(batches.getTraceQuery(batch.id));
  const historyAction = useHistoryAction(batch);
  const [openAction, setOpenAction] = useState(null);
  const title = t('stock.batchTitle', {batchNo: batch.batchNo});
  const trace = traceResult.data;

  const sections = (
    <>
      <BatchSummary
        batch={batch}
        product={product}
        trace={trace}
        onAction={setOpenAction}
      />
      <QueryContent result={traceResult}>
        {() => <BatchTrace batch={batch} trace={trace} />}
      </QueryContent>
      <Section title={t('stock.details')}>
        <BatchProperties batch={batch} product={product} />
      </Section>
      <TicketSection batchId={batch.id} />
    </>
  );
  if (!hasPermission('stock.read')) {
    return (
      <DetailScreen title={title} onRefresh={traceResult.refresh}>
        {sections}
      </DetailScreen>
    );
  }

  const menuActions = MENU_ACTIONS.filter(({name}) =>
    batch.allowedActions.includes(name),
  ).map(action => ({
    ...action,
    label: t(`stock.actions.${action.name}.title`),
    onPress: () => setOpenAction(action.name),
  }));
  return (
    <Screen
      title={title}
      actions={
        <>
          {trace?.recipients.length > 0 && (
            <ExportButton
              path={`/batches/${batch.id}/trace-export`}
              fileName={t('stock.trace.fileName', {batchNo: batch.batchNo})}
              accessibilityLabel={t('stock.trace.export')}
            />
          )}
          <MenuButton title={title} actions={[historyAction, ...menuActions]} />
        </>
      }
      footer={
        trace &&
        hasPermission('stock.write') && (
          <RecordReturnButton
            batch={batch}
            trace={trace}
            onAction={setOpenAction}
          />
        )
      }>
      <StockMoveList filter={{batchId: batch.id}}>{sections}</StockMoveList>
      {openAction && (
        <BatchActionSheet
          action={openAction}
          batch={batch}
          product={product}
          onClose={() => setOpenAction(null)}
        />
      )}
    </Screen>
  );
});

export function BatchDetailScreen({route}) {
  const {t} = useTranslation();
  const {batches, products} = useStores();
  const title = t('stock.batch');
  return (
    <RecordLoader store={batches} id={route.params.id} title={title}>
      {batch => (
        <RecordLoader store={products} id={batch.productId} title={title}>
          {product => <BatchDetail batch={batch} product={product} />}
        </RecordLoader>
      )}
    </RecordLoader>
  );
}

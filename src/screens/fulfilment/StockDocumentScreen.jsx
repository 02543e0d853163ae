import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  CardList,
  ListRow,
  PropertyList,
  Row,
  Screen,
  Section,
  SummaryCard,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {spacing} from '../../theme';
import {getBatchLabel} from '../../utils/batches';
import {joinParts} from '../../utils/text';
import {LoadingScreen} from '../common/LoadingScreen';
import {MOVE_REASON_ICONS} from '../stock/moveReasonIcons';
import {Quantity} from '../stock/Quantity';
import {useBatchDates} from '../stock/useBatchDates';
import {OfflineBanner} from '../sync/OfflineBanner';
import {DeliveryNoteButton} from './DeliveryNoteButton';
import {RefusalSection, TransportSection} from './DocumentDetails';

const TONE_BY_QUALITY_STATUS = {
  uninspected: 'warning',
  conforming: 'success',
  nonconforming: 'danger',
};

const DocumentLineRow = observer(({line}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasPermission} = useStores();
  const {productionText, expiryText} = useBatchDates(line);
  const openBatch = () =>
    navigation.navigate(ROUTES.batchDetail, {id: line.batchId});
  const details = [
    productionText,
    expiryText,
    line.registrationNo,
    line.manufacturer,
    line.sourceDocumentNos.length > 0 &&
      t('fulfilment.document.source', {
        documentNo: joinParts(line.sourceDocumentNos),
      }),
    line.note && t('fulfilment.document.reason', {reason: line.note}),
  ];
  return (
    <ListRow
      title={line.name}
      subtitle={joinParts([line.sku, line.spec])}
      trailing={<Quantity qty={Math.abs(line.delta)} unit={line.unit} />}
      onPress={hasPermission('stock.read') ? openBatch : undefined}>
      <Row wraps gap="xs" style={styles.batch}>
        <AppText variant="label">
          {t('stock.batchTitle', {batchNo: getBatchLabel(line)})}
        </AppText>
        {line.qualityStatus && (
          <Badge
            tone={TONE_BY_QUALITY_STATUS[line.qualityStatus]}
            label={t(`fulfilment.qualityStatuses.${line.qualityStatus}`)}
          />
        )}
      </Row>
      <AppText variant="caption" color="secondary">
        {details.filter(Boolean).join('\n')}
      </AppText>
    </ListRow>
  );
});

function DocumentHeader({stockDocument}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateTime} = useFormat();
  const {
    documentNo,
    reason,
    createdAt,
    userName,
    orderId,
    orderNo,
    counterparty,
    delivery,
    transport,
    refusals,
    lines,
  } = stockDocument;
  return (
    <>
      <OfflineBanner />
      <SummaryCard
        {...MOVE_REASON_ICONS[reason]}
        title={documentNo}
        subtitle={counterparty?.name}
      />
      <PropertyList
        properties={[
          {
            label: t('fulfilment.document.order'),
            value: orderNo,
            onPress: () =>
              navigation.navigate(ROUTES.orderDetail, {id: orderId}),
          },
          {
            label: t('fulfilment.document.time'),
            value: formatDateTime(createdAt),
          },
          {label: t('fulfilment.document.user'), value: userName},
          {
            label: t('common.counterpartyFields.address'),
            value: delivery?.address ?? counterparty?.address,
          },
          {
            label: t('fulfilment.delivery.contactName'),
            value: delivery?.contactName ?? counterparty?.contactName,
          },
          {
            label: t('common.counterpartyFields.phone'),
            value: delivery?.contactPhone ?? counterparty?.phone,
          },
          {label: t('fulfilment.delivery.carrier'), value: delivery?.carrier},
          {
            label: t('fulfilment.delivery.transportConditions'),
            value: delivery?.transportConditions,
          },
          {
            label: t('fulfilment.document.licenceNo'),
            value: counterparty?.licenceNo,
          },
          {
            label: t('fulfilment.document.permitNumbers'),
            value: counterparty?.permitNumbers.join('\n'),
          },
        ]}
      />
      {transport && <TransportSection transport={transport} />}
      {refusals.length > 0 && <RefusalSection refusals={refusals} />}
      {lines.length > 0 && <Section title={t('fulfilment.document.goods')} />}
    </>
  );
}

export const StockDocumentScreen = observer(({route}) => {
  const {t} = useTranslation();
  const {fulfilment} = useStores();
  const {
    data: stockDocument,
    error,
    refresh,
  } = useServerQuery(fulfilment.getDocumentQuery(route.params.id));

  if (!stockDocument) {
    return (
      <LoadingScreen
        title={t('fulfilment.document.title')}
        error={error}
        onRetry={refresh}
      />
    );
  }
  return (
    <Screen
      title={t(`fulfilment.documentTitles.${stockDocument.reason}`)}
      footer={
        stockDocument.reason === 'ship' && (
          <DeliveryNoteButton stockDocument={stockDocument} />
        )
      }>
      <CardList
        items={stockDocument.lines}
        keyExtractor={(line, index) => String(index)}
        header={<DocumentHeader stockDocument={stockDocument} />}
        renderRow={line => <DocumentLineRow line={line} />}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({batch: {marginTop: spacing.sm}});

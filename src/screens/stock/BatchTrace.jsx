import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {AppText, EmptyCard, ListRow, RowGroup, Section} from '../../components';
import {COUNTERPARTY_ICONS} from '../../constants/counterpartyIcons';
import {useFormat} from '../../hooks/useFormat';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {getUnreturnedQty} from '../../utils/batchTrace';
import {sortBy} from '../../utils/collections';
import {formatNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {MOVE_REASON_ICONS} from './moveReasonIcons';
import {Quantity} from './Quantity';
import {RecipientRow} from './RecipientRow';

const RECIPIENT_PAGE_SIZE = 10;

function SourceRow({source, order}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormat();
  return (
    <ListRow
      {...COUNTERPARTY_ICONS.supplier}
      title={source.name}
      subtitle={joinParts([order.orderNo, formatDate(order.postedOn)])}
      trailing={<Quantity qty={order.qty} />}
      onPress={() =>
        navigation.navigate(ROUTES.orderDetail, {id: order.orderId})
      }>
      {order.returnedQty > 0 && (
        <AppText variant="caption" color="secondary">
          {t('stock.trace.returnedQty', {
            count: order.returnedQty,
            qty: formatNumber(order.returnedQty),
          })}
        </AppText>
      )}
    </ListRow>
  );
}

function Sources({sources, openingQty}) {
  const {t} = useTranslation();
  if (sources.length === 0 && !openingQty) {
    return null;
  }
  return (
    <Section title={t('stock.trace.sources')}>
      <RowGroup>
        {openingQty > 0 && (
          <ListRow
            {...MOVE_REASON_ICONS.opening_stock}
            title={t('stock.moveReasons.opening_stock')}
            trailing={<Quantity qty={openingQty} />}
          />
        )}
        {sources.flatMap(source =>
          source.orders.map(order => (
            <SourceRow key={order.orderId} source={source} order={order} />
          )),
        )}
      </RowGroup>
    </Section>
  );
}

/** Where a batch came from and went to. The customers that hold the most come first. */
export function BatchTrace({batch, trace}) {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(RECIPIENT_PAGE_SIZE);
  const {sources, totals} = trace;
  const recipients = sortBy(trace.recipients, getUnreturnedQty, 'descending');
  const isRecalled = batch.holdStatus === 'recalled';
  const showsRecovery = isRecalled && totals && recipients.length > 0;

  return (
    <>
      <Sources sources={sources} openingQty={totals?.openingQty} />
      <Section
        title={t('stock.trace.recipients')}
        note={
          showsRecovery &&
          t('stock.trace.unrecoveredQty', {
            count: totals.unrecoveredQty,
            qty: formatNumber(totals.unrecoveredQty),
          })
        }>
        {recipients.length === 0 && (
          <EmptyCard
            icon="truck-outline"
            message={t('stock.trace.noRecipients')}
          />
        )}
        <RowGroup>
          {recipients.slice(0, visibleCount).map(recipient => (
            <RecipientRow
              key={recipient.counterpartyId}
              recipient={recipient}
            />
          ))}
          {recipients.length > visibleCount && (
            <ListRow
              title={t('common.showMore')}
              titleColor="info"
              trailing={null}
              onPress={() =>
                setVisibleCount(visibleCount + RECIPIENT_PAGE_SIZE)
              }
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}

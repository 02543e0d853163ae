import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {EmptyCard, ListRow, RowGroup, Section} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {SyncedContent} from '../common/SyncedContent';
import {TicketRow} from './TicketRow';

const MAX_ROW_COUNT = 3;

function TicketRows({tickets, filters}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {tickets.slice(0, MAX_ROW_COUNT).map(ticket => (
        <TicketRow
          key={ticket.id}
          ticket={ticket}
          onPress={() => navigation.push(ROUTES.ticketDetail, {id: ticket.id})}
        />
      ))}
      {tickets.length > MAX_ROW_COUNT && (
        <ListRow
          title={t('tickets.seeAll', {count: tickets.length})}
          titleColor="info"
          onPress={() => navigation.push(ROUTES.ticketList, filters)}
        />
      )}
    </RowGroup>
  );
}

/**
 * A Section of the tickets that match `filters`, such as `customerId` or
 * `batchId`. Renders nothing for a role that may not read tickets.
 */
export const TicketSection = observer(({title, emptyMessage, ...filters}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {tickets, hasPermission} = useStores();
  if (!hasPermission('tickets.read')) {
    return null;
  }

  const {customerId, batchId} = filters;
  const matches = tickets.filterTickets(filters);
  return (
    <Section
      title={title ?? t('tickets.title')}
      action={
        hasPermission('tickets.write') && {
          label: t('tickets.create'),
          onPress: () =>
            navigation.push(ROUTES.ticketForm, {customerId, batchId}),
        }
      }>
      <SyncedContent store={tickets} skeletonRowCount={1}>
        {matches.length > 0 ? (
          <TicketRows tickets={matches} filters={filters} />
        ) : (
          <EmptyCard
            icon="headset"
            message={emptyMessage ?? t('tickets.none')}
          />
        )}
      </SyncedContent>
    </Section>
  );
});

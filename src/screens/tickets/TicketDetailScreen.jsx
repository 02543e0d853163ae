import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  AppText,
  Banner,
  Card,
  IconButton,
  MenuButton,
  PropertyList,
  Section,
  SummaryCard,
} from '../../components';
import {TICKET_ICONS} from '../../constants/tickets';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {getBatchLabel} from '../../utils/batches';
import {joinParts} from '../../utils/text';
import {useHistoryAction} from '../audit/useHistoryAction';
import {DetailScreen} from '../common/DetailScreen';
import {RecordLoader} from '../common/RecordLoader';
import {TicketActionBar} from './TicketActionBar';
import {TicketCategoryBadge, TicketStatusBadge} from './TicketBadges';
import {useAssigneeName} from './useAssigneeName';

const TicketProperties = observer(({ticket}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormat();
  const {customers, products, hasPermission} = useStores();
  const getAssigneeName = useAssigneeName();
  const {customerId, productId, batchId, batch} = ticket;
  const createLink = (routeName, id) => () => navigation.push(routeName, {id});

  return (
    <PropertyList
      properties={[
        {
          label: t('customers.customer'),
          value: customers.getById(customerId)?.name,
          onPress: createLink(ROUTES.customerDetail, customerId),
        },
        {
          label: t('products.product'),
          value: products.getById(productId)?.name,
          onPress: createLink(ROUTES.productDetail, productId),
        },
        {
          label: t('tickets.batch'),
          value: batch && getBatchLabel(batch),
          onPress: hasPermission('batches.read')
            ? createLink(ROUTES.batchDetail, batchId)
            : undefined,
        },
        {
          label: t('tickets.expiresOn'),
          value: batch?.expiresOn && formatDate(batch.expiresOn),
        },
        {label: t('tickets.assignee'), value: getAssigneeName(ticket)},
      ]}
    />
  );
});

const TicketDetail = observer(({ticket}) => {
  const {t} = useTranslation();
  const historyAction = useHistoryAction(ticket);
  const navigation = useNavigation();
  const {formatDateTime} = useFormat();
  const {users, hasPermission} = useStores();
  const canWrite = hasPermission('tickets.write');
  const isClosed = ticket.status === 'closed';

  return (
    <DetailScreen
      title={t('tickets.ticket')}
      actions={
        <>
          {canWrite && (
            <IconButton
              icon="pencil-outline"
              label={t('tickets.edit')}
              onPress={() =>
                navigation.push(ROUTES.ticketForm, {id: ticket.id})
              }
            />
          )}
          <MenuButton
            title={ticket.ticketNo ?? t('tickets.ticket')}
            actions={[historyAction]}
          />
        </>
      }
      footer={canWrite && <TicketActionBar ticket={ticket} />}>
      <SummaryCard
        {...TICKET_ICONS[ticket.category]}
        title={ticket.ticketNo ?? t('tickets.create')}
        subtitle={joinParts([
          users.getDisplayName(ticket.createdBy),
          formatDateTime(ticket.createdAt),
        ])}
        badges={
          <>
            <TicketStatusBadge ticket={ticket} />
            <TicketCategoryBadge ticket={ticket} />
          </>
        }>
        <AppText selectable>{ticket.issue}</AppText>
      </SummaryCard>
      {ticket.category === 'adverse_event' && !isClosed && (
        <Banner tone="warning" message={t('tickets.adverseEventNotice')} />
      )}
      <TicketProperties ticket={ticket} />
      {isClosed && (
        <Section
          title={t('tickets.resolution')}
          note={ticket.closedAt && formatDateTime(ticket.closedAt)}>
          <Card>
            <AppText
              selectable
              color={ticket.resolution ? 'text' : 'secondary'}>
              {ticket.resolution || t('tickets.noResolution')}
            </AppText>
          </Card>
        </Section>
      )}
    </DetailScreen>
  );
});

export function TicketDetailScreen({route}) {
  const {t} = useTranslation();
  const {tickets} = useStores();
  return (
    <RecordLoader
      store={tickets}
      id={route.params.id}
      title={t('tickets.ticket')}>
      {ticket => <TicketDetail ticket={ticket} />}
    </RecordLoader>
  );
}

import {observer} from 'mobx-react-lite';
import {Chip, FilterChip} from '../../components';
import {
  TICKET_ASSIGNEE_ROLES,
  TICKET_CATEGORIES,
  TICKET_STATUSES,
} from '../../constants/tickets';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {buildOptions} from '../common/buildOptions';
import {AllChip} from '../common/FilterChips';
import {ListScreen} from '../common/ListScreen';
import {useListFilters} from '../common/useListFilters';
import {TicketStatusBadge} from './TicketBadges';
import {TicketDetailScreen} from './TicketDetailScreen';
import {TicketRow} from './TicketRow';
import {useAssigneeName} from './useAssigneeName';

const FILTER_NAMES = [
  'status',
  'assigneeId',
  'category',
  'customerId',
  'batchId',
];

const TicketChips = observer(({filters}) => {
  const {t} = useTranslation();
  const {tickets, users, customers, batches} = useStores();
  const {customerId, batchId} = filters.values;
  const recordLabel =
    customers.getById(customerId)?.name ?? batches.getById(batchId)?.batchNo;
  return (
    <>
      <AllChip filters={filters} count={tickets.records.length} />
      {recordLabel !== undefined && (
        <Chip
          label={recordLabel}
          trailingIcon="close"
          isSelected
          onPress={filters.clearFilters}
        />
      )}
      <FilterChip
        label={t('tickets.status')}
        options={buildOptions(t, 'tickets.statuses', [
          'unresolved',
          ...TICKET_STATUSES,
        ])}
        {...filters.getChipProps('status')}
      />
      <FilterChip
        label={t('tickets.assignee')}
        options={[
          {value: 'unassigned', label: t('team.unassigned')},
          ...users
            .getActiveUsers(TICKET_ASSIGNEE_ROLES)
            .map(user => ({value: user.id, label: user.displayName})),
        ]}
        {...filters.getChipProps('assigneeId')}
      />
      <FilterChip
        label={t('tickets.category')}
        options={buildOptions(t, 'tickets.categories', TICKET_CATEGORIES)}
        {...filters.getChipProps('category')}
      />
    </>
  );
});

export const TicketListScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const {tickets, customers, hasPermission} = useStores();
  const getAssigneeName = useAssigneeName();
  const filters = useListFilters(FILTER_NAMES);
  const {customerId, batchId} = filters.values;

  const columns = [
    {title: t('tickets.issue'), flex: 2.5, renderCell: ticket => ticket.issue},
    {
      title: t('customers.customer'),
      flex: 2,
      renderCell: ticket => customers.getById(ticket.customerId)?.name,
    },
    {
      title: t('tickets.category'),
      flex: 2,
      renderCell: ticket => t(`tickets.categories.${ticket.category}`),
    },
    {title: t('tickets.assignee'), flex: 1.2, renderCell: getAssigneeName},
    {
      title: t('tickets.status'),
      flex: 1.3,
      renderCell: ticket => <TicketStatusBadge ticket={ticket} />,
    },
  ];

  return (
    <ListScreen
      title={t('tickets.title')}
      filters={filters}
      searchPlaceholder={t('tickets.searchPlaceholder')}
      chips={!tickets.isEmpty && <TicketChips filters={filters} />}
      items={filters.searchRecords(
        tickets.filterTickets(filters.values, tickets.searchableRecords),
      )}
      exportPath="/exports/service-tickets"
      hasLoaded={tickets.hasLoaded}
      renderRow={(ticket, rowProps) => (
        <TicketRow ticket={ticket} {...rowProps} />
      )}
      columns={columns}
      detail={{routeName: ROUTES.ticketDetail, Component: TicketDetailScreen}}
      emptyState={{
        icon: 'headset',
        title: t('tickets.emptyTitle'),
        message: t('tickets.emptyMessage'),
      }}
      createAction={
        hasPermission('tickets.write') && {
          label: t('tickets.create'),
          onPress: () =>
            navigation.navigate(ROUTES.ticketForm, {customerId, batchId}),
        }
      }
    />
  );
});

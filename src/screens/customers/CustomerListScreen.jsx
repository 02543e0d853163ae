import {observer} from 'mobx-react-lite';
import {AppText, Chip, FilterChip} from '../../components';
import {CUSTOMER_STAGES, CUSTOMER_TYPES} from '../../constants/enums';
import {useIsNarrowLayout} from '../../hooks/useLayout';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {CertificateSummaryBadge} from '../certificates/CertificateSummaryBadge';
import {buildOptions} from '../common/buildOptions';
import {AllChip, ArchivedChip} from '../common/FilterChips';
import {ListScreen} from '../common/ListScreen';
import {filterByFields, useListFilters} from '../common/useListFilters';
import {CustomerDetailScreen} from './CustomerDetailScreen';
import {CustomerRow} from './CustomerRow';
import {CustomerStageBadge} from './CustomerStageBadge';
import {useContactSummary} from './useContactSummary';

const ContactSummaryCell = observer(({customer}) => {
  const {text, color} = useContactSummary(customer);
  return (
    <AppText variant="caption" color={color} numberOfLines={2}>
      {text}
    </AppText>
  );
});

const CustomerChips = observer(({filters}) => {
  const {t} = useTranslation();
  const {customers, user} = useStores();
  return (
    <>
      <AllChip filters={filters} count={customers.activeRecords.length} />
      <FilterChip
        label={t('customers.stage')}
        options={buildOptions(t, 'customers.stages', CUSTOMER_STAGES)}
        {...filters.getChipProps('stage')}
      />
      {user.role !== 'sales' && (
        <FilterChip
          label={t('customers.owner')}
          options={[
            {value: 'unassigned', label: t('customers.unassigned')},
            ...customers.owners.map(owner => ({
              value: owner.id,
              label: owner.displayName,
            })),
          ]}
          {...filters.getChipProps('ownerId')}
        />
      )}
      <FilterChip
        label={t('customers.type')}
        options={buildOptions(t, 'common.counterpartyTypes', CUSTOMER_TYPES)}
        {...filters.getChipProps('type')}
      />
      <ArchivedChip filters={filters} store={customers} />
    </>
  );
});

export const CustomerListScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const {customers, users, hasPermission} = useStores();
  const isNarrow = useIsNarrowLayout();
  const filters = useListFilters(['view', 'stage', 'ownerId', 'type']);
  const {view, ownerId, ...fieldFilters} = filters.values;
  const records =
    view === 'archived' ? customers.archivedRecords : customers.activeRecords;
  const ownerRecords =
    ownerId === 'unassigned'
      ? records.filter(customer => customers.isUnassigned(customer))
      : filterByFields(records, {ownerId});
  const hasDetailPane = Boolean(route.params?.selectedId);
  const readsPipeline = hasPermission('pipeline.read');

  const columns = [
    {
      title: t('common.counterpartyFields.name'),
      flex: 3,
      renderCell: customer => customer.name,
    },
    !hasDetailPane && {
      title: t('customers.type'),
      renderCell: customer => t(`common.counterpartyTypes.${customer.type}`),
    },
    !hasDetailPane && {
      title: t('common.counterpartyFields.region'),
      renderCell: customer => customer.region,
    },
    !hasDetailPane && {
      title: t('customers.owner'),
      renderCell: customer =>
        customers.isUnassigned(customer)
          ? t('customers.unassigned')
          : users.getDisplayName(customer.ownerId),
    },
    readsPipeline && {
      title: t('customers.followUp'),
      flex: 2,
      renderCell: customer => <ContactSummaryCell customer={customer} />,
    },
    {
      title: t('certificates.title'),
      flex: 2,
      renderCell: customer => (
        <CertificateSummaryBadge ownerType="customer" owner={customer} />
      ),
    },
    {
      title: t('customers.stage'),
      renderCell: customer => <CustomerStageBadge customer={customer} />,
    },
  ].filter(Boolean);

  return (
    <ListScreen
      title={t('common.tabs.customers')}
      actions={
        readsPipeline && (
          <Chip
            icon={isNarrow ? undefined : 'view-column-outline'}
            label={t('opportunities.pipeline')}
            onPress={() => navigation.navigate(ROUTES.opportunityBoard)}
          />
        )
      }
      filters={filters}
      searchPlaceholder={t('customers.searchPlaceholder')}
      chips={!customers.isEmpty && <CustomerChips filters={filters} />}
      items={filters.searchRecords(filterByFields(ownerRecords, fieldFilters))}
      exportPath="/exports/customers"
      hasLoaded={customers.hasLoaded}
      previewName="customers"
      renderRow={(customer, rowProps) => (
        <CustomerRow customer={customer} {...rowProps} />
      )}
      columns={columns}
      detail={{
        routeName: ROUTES.customerDetail,
        Component: CustomerDetailScreen,
      }}
      emptyState={{
        icon: 'account-group-outline',
        title: t('customers.emptyTitle'),
        message: t('customers.emptyMessage'),
      }}
      createAction={
        hasPermission('customers.write') && {
          label: t('customers.create'),
          onPress: () => navigation.navigate(ROUTES.customerForm),
        }
      }
    />
  );
});

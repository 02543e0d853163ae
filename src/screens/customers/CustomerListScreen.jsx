import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {FilterChip} from '../../components';
import {CUSTOMER_STAGES, CUSTOMER_TYPES} from '../../constants/enums';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routeNames';
import {CertificateSummaryBadge} from '../certificates/CertificateSummaryBadge';
import {AllChip, ToggleChip} from '../common/FilterChips';
import {ListScreen} from '../common/ListScreen';
import {filterByFields, useListFilters} from '../common/useListFilters';
import {CustomerDetailScreen} from './CustomerDetailScreen';
import {CustomerRow} from './CustomerRow';
import {CustomerStageBadge} from './CustomerStageBadge';

const CustomerChips = observer(({filters}) => {
  const {t} = useTranslation();
  const {customers} = useStores();
  return (
    <>
      <AllChip filters={filters} count={customers.activeRecords.length} />
      <FilterChip
        label={t('customers.stage')}
        options={CUSTOMER_STAGES.map(value => ({
          value,
          label: t(`customers.stages.${value}`),
        }))}
        {...filters.getChipProps('stage')}
      />
      <FilterChip
        label={t('customers.type')}
        options={CUSTOMER_TYPES.map(value => ({
          value,
          label: t(`common.counterpartyTypes.${value}`),
        }))}
        {...filters.getChipProps('type')}
      />
      {customers.archivedRecords.length > 0 && (
        <ToggleChip
          filters={filters}
          name="view"
          value="archived"
          label={t('common.archived')}
        />
      )}
    </>
  );
});

export const CustomerListScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const {customers, hasPermission} = useStores();
  const filters = useListFilters(['view', 'stage', 'type']);
  const {view, ...fieldFilters} = filters.values;
  const records =
    view === 'archived' ? customers.archivedRecords : customers.activeRecords;

  const columns = [
    {
      title: t('common.counterpartyFields.name'),
      flex: 3,
      renderCell: customer => customer.name,
    },
    {
      title: t('customers.type'),
      renderCell: customer => t(`common.counterpartyTypes.${customer.type}`),
    },
    {
      title: t('common.counterpartyFields.region'),
      renderCell: customer => customer.region,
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
  ];

  return (
    <ListScreen
      title={t('common.tabs.customers')}
      filters={filters}
      searchPlaceholder={t('customers.searchPlaceholder')}
      chips={<CustomerChips filters={filters} />}
      items={filters.searchRecords(filterByFields(records, fieldFilters))}
      hasLoaded={customers.hasLoaded}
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

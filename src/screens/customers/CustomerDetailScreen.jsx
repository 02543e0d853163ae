import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {MenuButton, PropertyList, Section, SummaryCard} from '../../components';
import {COUNTERPARTY_ICONS} from '../../constants/counterpartyIcons';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routeNames';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {CertificateSection} from '../certificates/CertificateSection';
import {CertificateSummaryBadge} from '../certificates/CertificateSummaryBadge';
import {getCounterpartyProperties} from '../common/counterpartyProfile';
import {DetailScreen} from '../common/DetailScreen';
import {RecordLoader} from '../common/RecordLoader';
import {useArchiveAction} from '../common/useArchiveAction';
import {CustomerStageBadge} from './CustomerStageBadge';

function CustomerMenu({customer}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {customers} = useStores();
  const archiveAction = useArchiveAction(customers, customer);
  const editAction = {
    label: t('customers.edit'),
    icon: 'pencil-outline',
    onPress: () => navigation.navigate(ROUTES.customerForm, {id: customer.id}),
  };
  return (
    <MenuButton title={customer.name} actions={[editAction, archiveAction]} />
  );
}

const CustomerDetail = observer(({customer}) => {
  const {t} = useTranslation();
  const {users, hasPermission} = useStores();
  const {balanceFen, creditLimitFen} = customer;
  return (
    <DetailScreen
      title={t('customers.customer')}
      actions={
        hasPermission('customers.write') && <CustomerMenu customer={customer} />
      }>
      <SummaryCard
        {...COUNTERPARTY_ICONS[customer.type]}
        title={customer.name}
        subtitle={joinParts([
          t(`common.counterpartyTypes.${customer.type}`),
          customer.region,
          users.getDisplayName(customer.ownerId),
        ])}
        badges={
          <>
            <CustomerStageBadge customer={customer} />
            <CertificateSummaryBadge ownerType="customer" owner={customer} />
          </>
        }
        stats={[
          balanceFen !== null && {
            label: t('customers.balanceOwed'),
            value: formatMoney(balanceFen),
          },
          creditLimitFen !== null && {
            label: t('customers.creditLimit'),
            value: formatMoney(creditLimitFen),
          },
        ]}
      />
      <CertificateSection ownerType="customer" owner={customer} />
      <Section title={t('customers.profile')}>
        <PropertyList properties={getCounterpartyProperties(t, customer)} />
      </Section>
    </DetailScreen>
  );
});

export function CustomerDetailScreen({route}) {
  const {t} = useTranslation();
  const {customers} = useStores();
  return (
    <RecordLoader
      store={customers}
      id={route.params.id}
      title={t('customers.customer')}>
      {customer => <CustomerDetail customer={customer} />}
    </RecordLoader>
  );
}

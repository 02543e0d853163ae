import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  Button,
  PropertyList,
  Section,
  SegmentedControl,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {formatMoney} from '../../utils/money';
import {CertificateSection} from '../certificates/CertificateSection';
import {getCounterpartyProperties} from '../common/counterpartyProfile';
import {DetailScreen} from '../common/DetailScreen';
import {RecordLoader} from '../common/RecordLoader';
import {useMissingCertificateAction} from '../common/useMissingCertificateAction';
import {OpportunitySection} from '../opportunities/OpportunitySection';
import {CounterpartyOrders} from '../orders/CounterpartyOrders';
import {TicketSection} from '../tickets/TicketSection';
import {ContactSection} from './ContactSection';
import {CustomerActions} from './CustomerActions';
import {CustomerMenu} from './CustomerMenu';
import {CustomerSummary} from './CustomerSummary';
import {CustomerTimeline} from './CustomerTimeline';

function CustomerProfile({customer}) {
  const {t} = useTranslation();
  const {creditLimitFen} = customer;
  const creditLimit = {
    label: t('customers.creditLimit'),
    value:
      creditLimitFen === null
        ? t('customers.noLimit')
        : formatMoney(creditLimitFen),
  };
  return (
    <>
      <ContactSection customerId={customer.id} />
      <Section title={t('customers.profile')}>
        <PropertyList
          properties={[...getCounterpartyProperties(t, customer), creditLimit]}
        />
      </Section>
    </>
  );
}

const CustomerDetail = observer(({customer}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasPermission} = useStores();
  const [selectedTabName, setSelectedTabName] = useState(null);
  // Until the customer can trade, its certificates stay above the tabs.
  const lacksCertificate =
    useMissingCertificateAction('customer', customer) !== null &&
    !customer.archivedAt;
  const certificates = (
    <CertificateSection ownerType="customer" owner={customer} />
  );
  const tickets = hasPermission('tickets.read') && (
    <TicketSection customerId={customer.id} />
  );
  const readsOrders = hasPermission('orders.read');

  const tabs = [
    !readsOrders && {name: 'service', content: tickets},
    {name: 'timeline', content: <CustomerTimeline customer={customer} />},
    {name: 'profile', content: <CustomerProfile customer={customer} />},
    hasPermission('pipeline.read') && {
      name: 'deals',
      content: <OpportunitySection customer={customer} />,
    },
    readsOrders && {
      name: 'orders',
      content: (
        <>
          <CounterpartyOrders counterpartyId={customer.id} />
          {tickets}
        </>
      ),
    },
    hasPermission('customerCertificates.read') &&
      !lacksCertificate && {name: 'certificates', content: certificates},
  ].filter(Boolean);
  const selectedTab = tabs.find(tab => tab.name === selectedTabName) ?? tabs[0];

  function openTouchpointForm() {
    setSelectedTabName('timeline');
    navigation.push(ROUTES.touchpointForm, {customerId: customer.id});
  }

  return (
    <DetailScreen
      title={t('customers.customer')}
      actions={<CustomerMenu customer={customer} />}
      footer={
        hasPermission('pipeline.write') &&
        !customer.archivedAt && (
          <Button
            icon="plus"
            label={t('touchpoints.create')}
            onPress={openTouchpointForm}
          />
        )
      }>
      <CustomerSummary customer={customer} />
      <CustomerActions customer={customer} />
      {lacksCertificate && certificates}
      <SegmentedControl
        label={t('customers.sections')}
        options={tabs.map(({name}) => ({
          value: name,
          label: t(`customers.tabs.${name}`),
        }))}
        value={selectedTab.name}
        onChange={setSelectedTabName}
      />
      {selectedTab.content}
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

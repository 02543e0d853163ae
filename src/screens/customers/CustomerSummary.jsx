import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {Badge, SummaryCard} from '../../components';
import {COUNTERPARTY_ICONS} from '../../constants/counterpartyIcons';
import {useFormat} from '../../hooks/useFormat';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {CertificateSummaryBadge} from '../certificates/CertificateSummaryBadge';
import {CustomerStageBadge} from './CustomerStageBadge';

export const CustomerSummary = observer(({customer}) => {
  const {t} = useTranslation();
  const {formatCompactMoney} = useFormat();
  const navigation = useNavigation();
  const {customers, opportunities, users, user, hasPermission} = useStores();
  const {data: sales} = useServerQuery(customers.getSalesQuery(customer));
  const {id, balanceFen, ownerId} = customer;
  const isUnassigned = users.hasLoaded && customers.isUnassigned(customer);
  const ownerName =
    ownerId === user.id ? t('customers.you') : users.getDisplayName(ownerId);

  return (
    <SummaryCard
      {...COUNTERPARTY_ICONS[customer.type]}
      title={customer.name}
      subtitle={joinParts([
        t(`common.counterpartyTypes.${customer.type}`),
        customer.region,
        !isUnassigned && t('customers.ownedBy', {name: ownerName}),
      ])}
      badges={
        <>
          <CustomerStageBadge customer={customer} />
          {isUnassigned && (
            <Badge tone="warning" label={t('customers.unassigned')} />
          )}
          <CertificateSummaryBadge ownerType="customer" owner={customer} />
        </>
      }
      stats={[
        balanceFen !== null && {
          label: t(
            balanceFen < 0 ? 'customers.refundDue' : 'customers.balanceOwed',
          ),
          value: formatMoney(Math.abs(balanceFen)),
          onPress: () => navigation.push(ROUTES.statement, {id}),
        },
        hasPermission('payments.read') && {
          label: t('customers.annualSales'),
          value: sales ? formatCompactMoney(sales.annualSalesFen) : '–',
        },
        hasPermission('pipeline.read') && {
          label: t('customers.openPipeline'),
          value: formatCompactMoney(opportunities.getOpenAmountFen(id)),
        },
      ]}
    />
  );
});

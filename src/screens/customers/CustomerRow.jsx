import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {COUNTERPARTY_ICONS} from '../../constants/counterpartyIcons';
import {joinParts} from '../../utils/text';
import {CertificateSummaryBadge} from '../certificates/CertificateSummaryBadge';
import {CustomerStageBadge} from './CustomerStageBadge';

export function CustomerRow({customer, ...rowProps}) {
  const {t} = useTranslation();
  return (
    <ListRow
      {...COUNTERPARTY_ICONS[customer.type]}
      title={customer.name}
      subtitle={joinParts([
        customer.region,
        t(`common.counterpartyTypes.${customer.type}`),
      ])}
      trailing={<CustomerStageBadge customer={customer} />}
      {...rowProps}>
      <CertificateSummaryBadge
        isCompact
        ownerType="customer"
        owner={customer}
      />
    </ListRow>
  );
}

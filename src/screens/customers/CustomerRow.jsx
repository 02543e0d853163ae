import {observer} from 'mobx-react-lite';
import {AppText, ListRow} from '../../components';
import {COUNTERPARTY_ICONS} from '../../constants/counterpartyIcons';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {joinParts} from '../../utils/text';
import {CertificateSummaryBadge} from '../certificates/CertificateSummaryBadge';
import {CustomerStageBadge} from './CustomerStageBadge';
import {useContactSummary} from './useContactSummary';

export const CustomerRow = observer(({customer, note, ...rowProps}) => {
  const {t} = useTranslation();
  const {hasPermission} = useStores();
  const contactSummary = useContactSummary(customer);
  const {text, color} = hasPermission('pipeline.read')
    ? contactSummary
    : {text: t(`common.counterpartyTypes.${customer.type}`)};
  return (
    <ListRow
      {...COUNTERPARTY_ICONS[customer.type]}
      title={customer.name}
      subtitle={joinParts([customer.region, text])}
      subtitleColor={color}
      trailing={<CustomerStageBadge customer={customer} />}
      {...rowProps}>
      {note ? (
        <AppText variant="caption" numberOfLines={2}>
          {note}
        </AppText>
      ) : null}
      <CertificateSummaryBadge
        isCompact
        ownerType="customer"
        owner={customer}
      />
    </ListRow>
  );
});

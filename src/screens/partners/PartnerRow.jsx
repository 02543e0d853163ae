import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {joinParts} from '../../utils/text';
import {PARTNER_ICONS} from './partnerIcons';
import {PartnerStatusBadge} from './PartnerStatusBadge';

export function PartnerRow({partner, ...rowProps}) {
  const {t} = useTranslation();
  return (
    <ListRow
      {...PARTNER_ICONS[partner.kind]}
      title={partner.name}
      subtitle={joinParts([
        partner.region,
        t(`partners.kinds.${partner.kind}`),
        partner.category,
      ])}
      trailing={<PartnerStatusBadge partner={partner} />}
      {...rowProps}
    />
  );
}

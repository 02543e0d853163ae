import {StyleSheet} from 'react-native';
import {ListRow, Row} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {spacing} from '../../theme';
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
        t(`partners.kinds.${partner.kind}`),
        partner.region,
        partner.category,
      ])}
      trailing={null}
      {...rowProps}>
      <Row style={styles.status}>
        <PartnerStatusBadge partner={partner} />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: {marginTop: spacing.xs},
});

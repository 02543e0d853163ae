import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {AppText, ListRow, Row} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {spacing} from '../../theme';
import {SyncBadge} from '../sync/SyncBadge';
import {getCertificateIcon} from './certificateIcons';
import {ValidityBadge} from './ValidityBadge';

export const CertificateRow = observer(
  ({certificate, showsOwner, ...rowProps}) => {
    const {t} = useTranslation();
    const {certificates} = useStores();
    const typeName = t(`certificates.types.${certificate.type}`);
    const ownerName = showsOwner && certificates.getOwner(certificate)?.name;
    return (
      <ListRow
        {...getCertificateIcon(certificate)}
        title={ownerName || typeName}
        subtitle={ownerName && typeName}
        {...rowProps}>
        <AppText variant="caption" color="secondary" numberOfLines={2}>
          {certificate.number}
        </AppText>
        <Row wraps gap="xs" style={styles.badges}>
          <ValidityBadge certificate={certificate} />
          <SyncBadge record={certificate} />
        </Row>
      </ListRow>
    );
  },
);

const styles = StyleSheet.create({badges: {marginTop: spacing.xs}});

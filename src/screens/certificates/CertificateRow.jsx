import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ListRow, Row} from '../../components';
import {useStores} from '../../hooks/useStores';
import {spacing} from '../../theme';
import {joinParts} from '../../utils/text';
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
        subtitle={joinParts([ownerName && typeName, certificate.number])}
        {...rowProps}>
        <Row wraps gap="xs" style={styles.badges}>
          <ValidityBadge certificate={certificate} />
          <SyncBadge record={certificate} />
        </Row>
      </ListRow>
    );
  },
);

const styles = StyleSheet.create({badges: {marginTop: spacing.xs}});

import {useNavigation} from '@react-navigation/native';
import {ListRow, RowGroup} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';

/** Opens the pack of a sales order that the server has. */
export function CertificatePackRow({order}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (
    order.kind !== 'sales' ||
    order.status === 'cancelled' ||
    order.lines.length === 0 ||
    order.syncStatus
  ) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="file-certificate-outline"
        title={t('compliance.pack.title')}
        subtitle={t('compliance.pack.summary')}
        onPress={() => navigation.push(ROUTES.certificatePack, {id: order.id})}
      />
    </RowGroup>
  );
}

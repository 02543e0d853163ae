import {Badge} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {CertificateSummaryBadge} from '../certificates/CertificateSummaryBadge';
import {SyncBadge} from '../sync/SyncBadge';

export function PartnerStatusBadge({partner}) {
  const {t} = useTranslation();
  return (
    <SyncBadge record={partner}>
      {partner.archivedAt ? (
        <Badge label={t('common.archived')} />
      ) : (
        <CertificateSummaryBadge ownerType="partner" owner={partner} />
      )}
    </SyncBadge>
  );
}

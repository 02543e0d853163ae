import {Badge} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';

/** Marks a record with unsent changes. Shows `children` for any other record. */
export function SyncBadge({record, children = null}) {
  const {t} = useTranslation();
  if (record.syncStatus === 'queued') {
    return (
      <Badge
        tone="warning"
        icon="cloud-upload-outline"
        label={t('sync.queued')}
      />
    );
  }
  if (record.syncStatus === 'refused') {
    return (
      <Badge
        tone="danger"
        icon="cloud-alert-outline"
        label={t('sync.refused')}
      />
    );
  }
  return children;
}

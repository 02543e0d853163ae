import {Badge} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {SyncBadge} from '../sync/SyncBadge';

const TONE_BY_STAGE = {
  prospect: 'info',
  active: 'success',
  dormant: 'neutral',
  lost: 'danger',
};

export function CustomerStageBadge({customer}) {
  const {t} = useTranslation();
  return (
    <SyncBadge record={customer}>
      {customer.archivedAt ? (
        <Badge label={t('common.archived')} />
      ) : (
        <Badge
          tone={TONE_BY_STAGE[customer.stage]}
          label={t(`customers.stages.${customer.stage}`)}
        />
      )}
    </SyncBadge>
  );
}

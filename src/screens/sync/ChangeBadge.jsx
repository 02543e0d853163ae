import {Badge} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';

const BADGE_BY_STATUS = {
  waiting: {tone: 'warning', labelKey: 'sync.queued'},
  blocked: {tone: 'neutral', labelKey: 'sync.blocked'},
  stalled: {tone: 'danger', labelKey: 'sync.stalled'},
  refused: {tone: 'danger', labelKey: 'sync.refused'},
  conflict: {tone: 'danger', labelKey: 'sync.conflict'},
};

export function ChangeBadge({status}) {
  const {t} = useTranslation();
  const {tone, labelKey} = BADGE_BY_STATUS[status];
  return <Badge tone={tone} label={t(labelKey)} />;
}

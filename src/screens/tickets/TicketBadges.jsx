import {Badge} from '../../components';
import {TICKET_ICONS} from '../../constants/tickets';
import {useTranslation} from '../../hooks/useTranslation';
import {SyncBadge} from '../sync/SyncBadge';

const TONE_BY_STATUS = {
  open: 'warning',
  in_progress: 'info',
  closed: 'success',
};

export function TicketStatusBadge({ticket}) {
  const {t} = useTranslation();
  return (
    <SyncBadge record={ticket}>
      <Badge
        tone={TONE_BY_STATUS[ticket.status]}
        label={t(`tickets.statuses.${ticket.status}`)}
      />
    </SyncBadge>
  );
}

/** Marks a quality complaint or an adverse event. */
export function TicketCategoryBadge({ticket: {category}}) {
  const {t} = useTranslation();
  return (
    category !== 'general' && (
      <Badge
        tone={TICKET_ICONS[category].tone}
        label={t(`tickets.categories.${category}`)}
      />
    )
  );
}

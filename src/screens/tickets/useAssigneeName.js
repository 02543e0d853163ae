import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';

/** Returns `getAssigneeName(ticket)`. */
export function useAssigneeName() {
  const {t} = useTranslation();
  const {tickets, users} = useStores();
  return ticket =>
    tickets.isUnassigned(ticket)
      ? t('team.unassigned')
      : users.getDisplayName(ticket.assigneeId);
}

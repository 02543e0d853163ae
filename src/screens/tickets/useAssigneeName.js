import {useTranslation} from 'react-i18next';
import {useStores} from '../../hooks/useStores';

/** Returns `getAssigneeName(ticket)`. */
export function useAssigneeName() {
  const {t} = useTranslation();
  const {tickets, users} = useStores();
  return ticket =>
    tickets.isUnassigned(ticket)
      ? t('team.unassigned')
      : users.getDisplayName(ticket.assigneeId);
}

import {observer} from 'mobx-react-lite';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {TicketSection} from './TicketSection';

/** A service user's unresolved tickets. Renders nothing for another role. */
export const MyTicketsSection = observer(() => {
  const {t} = useTranslation();
  const {user} = useStores();
  return (
    user.role === 'service' && (
      <TicketSection
        title={t('tickets.mine')}
        emptyMessage={t('tickets.noneAssigned')}
        status="unresolved"
        assigneeId={user.id}
      />
    )
  );
});

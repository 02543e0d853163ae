import {useForm} from 'react-hook-form';
import {Button, FormSheet, Row} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {showSavedToast} from '../common/showSavedToast';
import {useConflictSheet} from '../sync/useConflictSheet';
import {ResolutionField} from './ResolutionField';

function CloseTicketSheet({ticket, onClose}) {
  const {t} = useTranslation();
  const {tickets} = useStores();
  const {resolveConflicts, conflictSheet} = useConflictSheet();
  const form = useForm({defaultValues: {resolution: ticket.resolution}});

  async function closeTicket({resolution}) {
    showSavedToast(
      await resolveConflicts(
        tickets.updateRecord(ticket, {status: 'closed', resolution}),
      ),
    );
  }

  return (
    <FormSheet
      form={form}
      title={t('tickets.close')}
      subtitle={ticket.issue}
      submitLabel={t('tickets.close')}
      onSubmit={closeTicket}
      onClose={onClose}>
      <ResolutionField category={ticket.category} />
      {conflictSheet}
    </FormSheet>
  );
}

export function TicketActionBar({ticket}) {
  const {t} = useTranslation();
  const {tickets} = useStores();
  const {resolveConflicts, conflictSheet} = useConflictSheet();
  const closeSheet = useDisclosure();
  const {status} = ticket;

  async function startTicket() {
    showSavedToast(await resolveConflicts(tickets.startTicket(ticket)));
  }

  async function reopenTicket() {
    showSavedToast(
      await resolveConflicts(tickets.updateRecord(ticket, {status: 'open'})),
    );
  }

  return (
    <Row gap="md">
      {status === 'closed' ? (
        <Button
          fills
          variant="secondary"
          label={t('tickets.reopen')}
          onPress={reopenTicket}
        />
      ) : (
        <Button
          fills
          variant={status === 'open' ? 'secondary' : 'primary'}
          label={t('tickets.close')}
          onPress={closeSheet.open}
        />
      )}
      {status === 'open' && (
        <Button fills label={t('tickets.start')} onPress={startTicket} />
      )}
      {closeSheet.isOpen && (
        <CloseTicketSheet ticket={ticket} onClose={closeSheet.close} />
      )}
      {conflictSheet}
    </Row>
  );
}

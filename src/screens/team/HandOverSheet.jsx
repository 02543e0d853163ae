import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {FormSheet, showToast} from '../../components';
import {TICKET_ASSIGNEE_ROLES} from '../../constants/tickets';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {OWNER_ROLES} from '../../models/CustomerStore';
import {groupBy} from '../../utils/collections';
import {joinParts} from '../../utils/text';
import {UserField} from './UserField';

export function HandOverSheet({selectedItems, onClose}) {
  const {t} = useTranslation();
  const {team} = useStores();
  // A pull may change `selectedItems`; the user confirms those that were shown.
  const [items] = useState(selectedItems);
  const form = useForm({defaultValues: {ownerId: null, assigneeId: null}});
  const itemsByKind = groupBy(items, item => item.kind);

  async function reassignItems(recipients) {
    await team.handOver.reassignItems(items, recipients);
    showToast(t('team.handOver.doneToast'));
  }

  return (
    <FormSheet
      form={form}
      title={t('team.handOver.open')}
      subtitle={joinParts(
        [...itemsByKind].map(([kind, {length}]) =>
          t(`team.workCounts.${kind}`, {count: length}),
        ),
      )}
      submitLabel={t('team.handOver.open')}
      onSubmit={reassignItems}
      onClose={onClose}>
      {items.some(item => item.kind !== 'tickets') && (
        <UserField
          name="ownerId"
          label={t('team.handOver.newOwner')}
          hint={t('team.handOver.explanation')}
          roles={OWNER_ROLES}
          isRequired
        />
      )}
      {itemsByKind.has('tickets') && (
        <UserField
          name="assigneeId"
          label={t('team.handOver.newAssignee')}
          roles={TICKET_ASSIGNEE_ROLES}
          isRequired
        />
      )}
    </FormSheet>
  );
}

import {observer} from 'mobx-react-lite';
import {ListRow, QueryContent, RowGroup, Section} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {joinParts} from '../../utils/text';

function InviteRow({invite, onPress}) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  return (
    <ListRow
      icon="ticket-confirmation-outline"
      tone="success"
      title={invite.code}
      subtitle={joinParts([
        t(`common.roles.${invite.role}`),
        t('team.invites.expiresOn', {date: formatShortDate(invite.expiresAt)}),
      ])}
      onPress={onPress}
    />
  );
}

export const PendingInvites = observer(({onSelect}) => {
  const {t} = useTranslation();
  const {team} = useStores();
  const result = useServerQuery(team.getInvitesQuery());
  if (result.data?.length === 0) {
    return null;
  }
  return (
    <Section title={t('team.invites.pending')}>
      <QueryContent result={result} skeletonRowCount={1}>
        {invites => (
          <RowGroup>
            {invites.map(invite => (
              <InviteRow
                key={invite.id}
                invite={invite}
                onPress={() => onSelect(invite)}
              />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
});

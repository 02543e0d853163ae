import {Button, showToast} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {CodeSheet} from './CodeSheet';

export function InviteSheet({invite, onClose}) {
  const {t} = useTranslation();
  const {team} = useStores();

  async function revokeInvite() {
    await team.revokeInvite(invite).finally(onClose);
    showToast(t('team.invites.revokedToast'));
  }

  return (
    <CodeSheet
      kind="invites"
      title={t('team.invites.title', {role: t(`common.roles.${invite.role}`)})}
      code={invite.code}
      expiresAt={invite.expiresAt}
      secondaryButton={
        <Button
          variant="danger"
          label={t('team.invites.revoke')}
          onPress={revokeInvite}
        />
      }
      onClose={onClose}
    />
  );
}

import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  Banner,
  Button,
  ListRow,
  RowGroup,
  showErrorToast,
  showToast,
  useConfirm,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {CodeSheet} from './CodeSheet';
import {RoleSheet} from './RoleSheet';

/** Like useConfirm; for a manager, the message also says that pending codes are revoked. */
function useConfirmAccessChange(member) {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  return ({message, ...question}) =>
    requestConfirmation({
      ...question,
      message:
        member.role === 'manager'
          ? `${message}\n\n${t('team.codesRevoked')}`
          : message,
    });
}

function ChangeRoleRow({member}) {
  const {t} = useTranslation();
  const {team} = useStores();
  const roleSheet = useDisclosure();
  const requestConfirmation = useConfirmAccessChange(member);

  async function changeRole(role) {
    if (role === member.role) {
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('team.changeRoleTitle', {
        name: member.displayName,
        role: t(`common.roles.${role}`),
      }),
      message: t('team.changeRoleMessage'),
      confirmLabel: t('team.changeRole'),
    });
    if (isConfirmed) {
      await team.changeRole(member, role);
      showToast(t('common.saved'));
    }
  }

  return (
    <>
      <ListRow
        icon="account-switch-outline"
        title={t('team.changeRole')}
        subtitle={t(`team.roleDescriptions.${member.role}`)}
        onPress={roleSheet.open}
      />
      <RoleSheet
        {...roleSheet.sheetProps}
        title={t('team.changeRole')}
        value={member.role}
        onSelect={changeRole}
      />
    </>
  );
}

function ResetPasswordRow({member}) {
  const {t} = useTranslation();
  const {team} = useStores();
  const [reset, setReset] = useState(null);
  return (
    <>
      <ListRow
        icon="lock-reset"
        tone="warning"
        title={t('team.resets.create')}
        subtitle={t('team.resets.hint')}
        onPress={() =>
          team.issueResetCode(member).then(setReset, showErrorToast)
        }
      />
      {reset && (
        <CodeSheet
          kind="resets"
          title={t('team.resets.title', {name: member.displayName})}
          code={reset.code}
          expiresAt={reset.expiresAt}
          onClose={() => setReset(null)}
        />
      )}
    </>
  );
}

export const MemberActions = observer(({member}) => {
  const {t} = useTranslation();
  const {users, user} = useStores();
  const requestConfirmation = useConfirmAccessChange(member);
  const name = member.displayName;
  const isColleague = member.id !== user.id;

  async function deactivateMember() {
    const isConfirmed = await requestConfirmation({
      title: t('team.deactivateTitle', {name}),
      message: t('team.deactivateMessage'),
      confirmLabel: t('team.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await users.runAction(member, 'deactivate');
      showToast(t('team.deactivatedToast', {name}));
    }
  }

  async function reactivateMember() {
    await users.runAction(member, 'reactivate');
    showToast(t('team.reactivatedToast', {name}));
  }

  if (!member.active) {
    return (
      <Button
        variant="secondary"
        icon="account-check-outline"
        label={t('team.reactivate')}
        onPress={reactivateMember}
      />
    );
  }
  if (users.isSoleManager(member)) {
    return <Banner message={t('team.soleManager')} />;
  }
  return (
    <>
      <RowGroup>
        <ChangeRoleRow member={member} />
        {isColleague && <ResetPasswordRow member={member} />}
      </RowGroup>
      {isColleague && (
        <Button
          variant="danger"
          icon="account-off-outline"
          label={t('team.deactivate')}
          onPress={deactivateMember}
        />
      )}
    </>
  );
});

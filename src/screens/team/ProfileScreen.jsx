import {observer} from 'mobx-react-lite';
import {useForm} from 'react-hook-form';
import {
  FormSheet,
  ListRow,
  PasswordField,
  RowGroup,
  showToast,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {DisplayNameField, NewPasswordField} from '../auth/AccountFields';
import {DetailScreen} from '../common/DetailScreen';
import {MemberSummaryCard} from './MemberSummaryCard';

function NameSheet({displayName, onClose}) {
  const {t} = useTranslation();
  const {team} = useStores();
  const form = useForm({defaultValues: {displayName}});

  async function saveName(fields) {
    await team.updateProfile(fields);
    showToast(t('common.saved'));
  }

  return (
    <FormSheet
      form={form}
      title={t('team.profile.editName')}
      submitLabel={t('common.save')}
      onSubmit={saveName}
      onClose={onClose}>
      <DisplayNameField />
    </FormSheet>
  );
}

function PasswordSheet({onClose}) {
  const {t} = useTranslation();
  const {team} = useStores();
  const form = useForm({defaultValues: {currentPassword: '', password: ''}});

  async function changePassword(passwords) {
    await team.changePassword(passwords);
    showToast(t('team.profile.passwordChanged'));
  }

  return (
    <FormSheet
      form={form}
      title={t('team.profile.changePassword')}
      submitLabel={t('common.save')}
      onSubmit={changePassword}
      onClose={onClose}>
      <PasswordField
        name="currentPassword"
        label={t('team.profile.currentPassword')}
        autoComplete="current-password"
      />
      <NewPasswordField label={t('auth.newPassword')} />
    </FormSheet>
  );
}

export const ProfileScreen = observer(() => {
  const {t} = useTranslation();
  const {user} = useStores();
  const nameSheet = useDisclosure();
  const passwordSheet = useDisclosure();
  return (
    <DetailScreen title={t('team.profile.title')}>
      <MemberSummaryCard member={user} />
      <RowGroup>
        <ListRow
          icon="account-edit-outline"
          title={t('team.profile.editName')}
          onPress={nameSheet.open}
        />
        <ListRow
          icon="lock-outline"
          tone="warning"
          title={t('team.profile.changePassword')}
          subtitle={t('team.profile.changePasswordHint')}
          onPress={passwordSheet.open}
        />
      </RowGroup>
      {nameSheet.isOpen && (
        <NameSheet displayName={user.displayName} onClose={nameSheet.close} />
      )}
      {passwordSheet.isOpen && <PasswordSheet onClose={passwordSheet.close} />}
    </DetailScreen>
  );
});

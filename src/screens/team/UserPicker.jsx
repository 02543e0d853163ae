import {observer} from 'mobx-react-lite';
import {PickerSheet} from '../../components';
import {ROLES} from '../../constants/enums';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {UserRow} from './UserRow';

/** Chooses an active user who has one of `roles`: calls `onSelect(user)`. */
export const UserPicker = observer(({roles = ROLES, ...sheetProps}) => {
  const {t} = useTranslation();
  const {users} = useStores();
  return (
    <PickerSheet
      title={t('team.chooseColleague')}
      records={users.getActiveUsers(roles)}
      searchPlaceholder={t('team.searchPlaceholder')}
      renderRow={(user, onPress) => <UserRow user={user} onPress={onPress} />}
      {...sheetProps}
    />
  );
});

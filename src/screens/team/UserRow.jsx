import {observer} from 'mobx-react-lite';
import {Badge, ListRow} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROLE_ICONS} from './roleIcons';

export const UserBadge = observer(({user}) => {
  const {t} = useTranslation();
  const {user: currentUser} = useStores();
  if (!user.active) {
    return <Badge label={t('team.deactivated')} />;
  }
  return (
    user.id === currentUser.id && <Badge tone="info" label={t('team.you')} />
  );
});

export function UserRow({user, ...rowProps}) {
  const {t} = useTranslation();
  const {icon, tone} = ROLE_ICONS[user.role];
  return (
    <ListRow
      icon={icon}
      tone={user.active ? tone : 'neutral'}
      title={user.displayName}
      subtitle={t(`common.roles.${user.role}`)}
      trailing={<UserBadge user={user} />}
      {...rowProps}
    />
  );
}

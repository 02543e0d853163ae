import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {ListRow, RowGroup} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {joinParts} from '../../utils/text';
import {ROLE_ICONS} from './roleIcons';

/** The first card under More: the user, the company and its team. */
export const AccountMenu = observer(() => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user, company, hasPermission} = useStores();
  return (
    <RowGroup>
      <ListRow
        {...ROLE_ICONS[user.role]}
        title={user.displayName}
        subtitle={joinParts([
          t(`common.roles.${user.role}`),
          t('team.profile.title'),
        ])}
        onPress={() => navigation.navigate(ROUTES.profile)}
      />
      <ListRow
        icon="domain"
        tone="accent"
        title={company.name}
        subtitle={t('team.company.title')}
        onPress={() => navigation.navigate(ROUTES.companyProfile)}
      />
      {hasPermission('team.write') && (
        <ListRow
          icon="account-multiple-plus-outline"
          tone="success"
          title={t('team.menuLabel')}
          onPress={() => navigation.navigate(ROUTES.team)}
        />
      )}
    </RowGroup>
  );
});

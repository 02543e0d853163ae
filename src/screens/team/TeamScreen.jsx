import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {ListScreen} from '../common/ListScreen';
import {useListFilters} from '../common/useListFilters';
import {HandOverBanner} from './HandOverBanner';
import {InviteSheet} from './InviteSheet';
import {MemberDetailScreen} from './MemberDetailScreen';
import {PendingInvites} from './PendingInvites';
import {RoleSheet} from './RoleSheet';
import {UserBadge, UserRow} from './UserRow';

export const TeamScreen = observer(() => {
  const {t} = useTranslation();
  const {users, team} = useStores();
  const filters = useListFilters();
  const roleSheet = useDisclosure();
  const [openInvite, setOpenInvite] = useState(null);

  const columns = [
    {title: t('team.name'), renderCell: user => user.displayName},
    {title: t('auth.email'), flex: 2, renderCell: user => user.email},
    {
      title: t('team.role'),
      flex: 2,
      renderCell: user => t(`common.roles.${user.role}`),
    },
    {title: t('team.status'), renderCell: user => <UserBadge user={user} />},
  ];

  return (
    <>
      <ListScreen
        title={t('team.title')}
        exportPath="/exports/users"
        filters={filters}
        searchPlaceholder={t('team.searchPlaceholder')}
        header={<HandOverBanner />}
        items={filters.searchRecords(users.sortedRecords)}
        hasLoaded={users.hasLoaded}
        renderRow={(user, rowProps) => <UserRow user={user} {...rowProps} />}
        columns={columns}
        detail={{routeName: ROUTES.memberDetail, Component: MemberDetailScreen}}
        footer={
          !filters.isNarrowed && <PendingInvites onSelect={setOpenInvite} />
        }
        createAction={{
          label: t('team.invites.create'),
          onPress: roleSheet.open,
        }}
      />
      <RoleSheet
        {...roleSheet.sheetProps}
        title={t('team.invites.create')}
        subtitle={t('team.invites.chooseRole')}
        onSelect={role => team.createInvite(role).then(setOpenInvite)}
      />
      {openInvite && (
        <InviteSheet invite={openInvite} onClose={() => setOpenInvite(null)} />
      )}
    </>
  );
});

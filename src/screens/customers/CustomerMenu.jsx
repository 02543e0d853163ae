import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  MenuButton,
  showErrorToast,
  showToast,
  useConfirm,
  waitForSheetDismissal,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {OWNER_ROLES} from '../../models/CustomerStore';
import {ROUTES} from '../../navigation/routeNames';
import {useHistoryAction} from '../audit/useHistoryAction';
import {useArchiveAction} from '../common/useArchiveAction';
import {UserPicker} from '../team/UserPicker';

export const CustomerMenu = observer(({customer}) => {
  const {t} = useTranslation();
  const historyAction = useHistoryAction(customer);
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const {customers, hasPermission} = useStores();
  const ownerPicker = useDisclosure();
  const {archiveAction, conflictSheet} = useArchiveAction(customers, customer);
  const canWrite = hasPermission('customers.write');

  async function changeOwner({id: ownerId, displayName: name}) {
    if (ownerId === customer.ownerId) {
      return;
    }
    await waitForSheetDismissal();
    const isConfirmed = await requestConfirmation({
      title: t('customers.ownerChange.title', {name}),
      message: t('customers.ownerChange.message'),
      confirmLabel: t('customers.ownerChange.action'),
    });
    if (isConfirmed) {
      await customers.reassignCustomers([customer.id], ownerId);
      showToast(t('customers.ownerChange.done', {name}));
    }
  }

  const actions = [
    canWrite && {
      label: t('customers.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.push(ROUTES.customerForm, {id: customer.id}),
    },
    hasPermission('customers.reassign') && {
      label: t('customers.ownerChange.action'),
      icon: 'account-switch-outline',
      onPress: ownerPicker.open,
    },
    historyAction,
    canWrite && archiveAction,
  ];
  return (
    <>
      <MenuButton title={customer.name} actions={actions} />
      <UserPicker
        {...ownerPicker.sheetProps}
        title={t('customers.ownerChange.action')}
        roles={OWNER_ROLES}
        onSelect={owner => changeOwner(owner).catch(showErrorToast)}
      />
      {conflictSheet}
    </>
  );
});

import {useNavigation} from '@react-navigation/native';
import {showToast} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {matchesKind} from '../../models/PartnerStore';
import {ROUTES} from '../../navigation/routeNames';
import {useDuplicateConfirmation} from '../customers/useDuplicateConfirmation';

/** The Button props that add a distributor as a customer, or null if the user may not. */
export function useCopyToCustomerAction(partner) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmNewCustomer = useDuplicateConfirmation();
  const {customers, hasPermission} = useStores();

  async function copyPartner() {
    if (await confirmNewCustomer(partner)) {
      const customer = await customers.createFromPartner(partner);
      showToast(t('partners.addedAsCustomer'));
      navigation.push(ROUTES.customerDetail, {id: customer.id});
    }
  }

  if (
    !hasPermission('partners.copyToCustomer') ||
    !matchesKind(partner, 'distributor') ||
    partner.archivedAt
  ) {
    return null;
  }
  return {
    label: t('partners.addAsCustomer'),
    icon: 'account-plus-outline',
    onPress: copyPartner,
  };
}

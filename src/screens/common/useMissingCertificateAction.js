import {useNavigation} from '@react-navigation/native';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {getUsualType, summarizeRequirements} from '../../utils/certificates';

/**
 * The Button props that add the first certificate that `owner` lacks to trade.
 * Returns null if it lacks none or the user may not add it.
 */
export function useMissingCertificateAction(ownerType, owner) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {certificates, today} = useStores();
  if (!certificates.hasLoaded || !certificates.canWrite(ownerType)) {
    return null;
  }

  const missingSummary = summarizeRequirements(
    ownerType,
    certificates.getOwnerCertificates(owner),
    today,
  ).find(({validity}) => validity === 'missing');
  if (!missingSummary) {
    return null;
  }

  const {requirement} = missingSummary;
  return {
    label: t(`certificates.addRequired.${requirement}`),
    icon: 'certificate-outline',
    onPress: () =>
      navigation.push(ROUTES.certificateForm, {
        ownerType,
        ownerId: owner.id,
        type: getUsualType(requirement, owner),
      }),
  };
}

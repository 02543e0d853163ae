import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {PropertyList} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {joinParts} from '../../utils/text';

const ROUTE_BY_OWNER_TYPE = {
  customer: ROUTES.customerDetail,
  partner: ROUTES.partnerDetail,
  product: ROUTES.productDetail,
};

export const CertificateProperties = observer(({certificate}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const navigation = useNavigation();
  const {certificates, users} = useStores();
  const {ownerType, ownerId, validFrom, validTo, verifiedAt, verifiedBy} =
    certificate;
  const ownerRouteName = ROUTE_BY_OWNER_TYPE[ownerType];
  const separator = t('common.listSeparator');

  return (
    <PropertyList
      properties={[
        {
          label: t('certificates.ownerType'),
          value: certificates.getOwner(certificate)?.name,
          onPress:
            ownerRouteName &&
            (() => navigation.push(ownerRouteName, {id: ownerId})),
        },
        {label: t('certificates.issuer'), value: certificate.issuer},
        {
          label: t('certificates.validFrom'),
          value: validFrom && formatDate(validFrom),
        },
        {
          label: t('certificates.validTo'),
          value: validTo ? formatDate(validTo) : t('certificates.noExpiry'),
        },
        {
          label: t('certificates.coveredClasses'),
          value: certificate.coveredClasses
            .map(deviceClass => t(`common.deviceClasses.${deviceClass}`))
            .join(separator),
        },
        {
          label: t('certificates.scopeCodes'),
          value: certificate.scopeCodes.join(separator),
        },
        {
          label: t('certificates.verified'),
          value:
            verifiedAt &&
            joinParts([
              users.getDisplayName(verifiedBy),
              formatDate(verifiedAt),
            ]),
        },
      ]}
    />
  );
});

import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {Banner} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {getCompanyCertificateParams} from './companyCertificateParams';

export const MissingCertificateBanner = observer(({hasLicence, hasPermit}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {company} = useStores();
  if (hasLicence && hasPermit) {
    return null;
  }

  const missingType = hasLicence ? 'permit' : 'licence';
  return (
    <Banner
      tone="warning"
      icon="shield-alert"
      title={t(`dashboard.missing.${missingType}.title`)}
      action={{
        label: t(`dashboard.missing.${missingType}.action`),
        onPress: () =>
          navigation.navigate(
            ROUTES.certificateForm,
            getCompanyCertificateParams(company, hasLicence),
          ),
      }}
    />
  );
});

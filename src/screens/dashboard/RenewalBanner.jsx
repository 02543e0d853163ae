import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {Banner} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {isExpired} from '../../utils/dates';

/** The reminder to renew one of the company's own permits. */
export const RenewalBanner = observer(({permit}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const navigation = useNavigation();
  const {today} = useStores();
  const status = isExpired(permit.validTo, today) ? 'expired' : 'expiring';

  return (
    <Banner
      tone={status === 'expired' ? 'danger' : 'warning'}
      icon="calendar-alert"
      title={t(`dashboard.renewal.${status}.title`, {
        date: formatDate(permit.validTo),
      })}
      message={t(`dashboard.renewal.${status}.message`, {
        number: permit.number,
      })}
      action={{
        label: t('dashboard.renewal.action'),
        onPress: () =>
          navigation.navigate(ROUTES.certificateForm, {
            previousCertificateId: permit.id,
          }),
      }}
    />
  );
});

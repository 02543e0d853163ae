import {observer} from 'mobx-react-lite';
import {
  IconButton,
  MenuButton,
  PropertyList,
  SummaryCard,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {useHistoryAction} from '../audit/useHistoryAction';
import {CertificateSection} from '../certificates/CertificateSection';
import {DetailScreen} from '../common/DetailScreen';

export const CompanyProfileScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const {company, hasPermission} = useStores();
  const {name, licenceNo, address, phone, timeZone, nearExpiryDays} = company;
  const historyAction = useHistoryAction(company);
  return (
    <DetailScreen
      title={t('team.company.title')}
      actions={
        <>
          {hasPermission('company.write') && (
            <IconButton
              icon="pencil-outline"
              label={t('team.company.edit')}
              onPress={() => navigation.navigate(ROUTES.companyForm)}
            />
          )}
          <MenuButton title={name} actions={[historyAction]} />
        </>
      }>
      <SummaryCard icon="domain" title={name} subtitle={licenceNo} />
      <PropertyList
        properties={[
          {label: t('common.counterpartyFields.address'), value: address},
          {label: t('common.counterpartyFields.phone'), value: phone},
          {
            label: t('team.company.timeZone'),
            value: t(`team.company.timeZones.${timeZone}`, timeZone),
          },
          {
            label: t('team.company.nearExpiryDays'),
            value: t('common.dayCount', {count: nearExpiryDays}),
          },
        ]}
      />
      <CertificateSection ownerType="company" owner={company} />
    </DetailScreen>
  );
});

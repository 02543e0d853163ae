import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  Banner,
  Button,
  MenuButton,
  Row,
  RowGroup,
  Section,
  showToast,
  SummaryCard,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {isExpiring} from '../../utils/certificates';
import {useHistoryAction} from '../audit/useHistoryAction';
import {DetailScreen} from '../common/DetailScreen';
import {RecordLoader} from '../common/RecordLoader';
import {useArchiveAction} from '../common/useArchiveAction';
import {RecordImages} from '../media/RecordImages';
import {SyncBadge} from '../sync/SyncBadge';
import {getCertificateIcon} from './certificateIcons';
import {CertificateProperties} from './CertificateProperties';
import {CertificateRow} from './CertificateRow';
import {CoveredProducts} from './CoveredProducts';
import {ValidityBadge} from './ValidityBadge';

const CertificateMenu = observer(({certificate, archiveAction}) => {
  const {t} = useTranslation();
  const historyAction = useHistoryAction(certificate);
  const navigation = useNavigation();
  const editAction = {
    label: t('certificates.edit'),
    icon: 'pencil-outline',
    onPress: () =>
      navigation.push(ROUTES.certificateForm, {id: certificate.id}),
  };
  return (
    <MenuButton
      title={certificate.number}
      actions={[editAction, historyAction, archiveAction]}
    />
  );
});

const RenewalHistory = observer(({certificate}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {certificates} = useStores();
  const otherCertificates = certificates
    .getChain(certificate)
    .filter(({id}) => id !== certificate.id);
  if (otherCertificates.length === 0) {
    return null;
  }
  return (
    <Section title={t('certificates.history')}>
      <RowGroup>
        {otherCertificates.map(other => (
          <CertificateRow
            key={other.id}
            certificate={other}
            onPress={() =>
              navigation.push(ROUTES.certificateDetail, {id: other.id})
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
});

const CertificateDetail = observer(({certificate}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {certificates, hasPermission, today} = useStores();
  const {archiveAction, conflictSheet} = useArchiveAction(
    certificates,
    certificate,
    certificate.number,
  );
  const {id, ownerType, archivedAt, verifiedAt} = certificate;
  const renewal = certificates.getRenewal(certificate);
  const needsVerification = !verifiedAt && !archivedAt;
  const canVerify = needsVerification && hasPermission('certificates.verify');
  const canRenew = !archivedAt && !renewal && certificates.canWrite(ownerType);

  async function verifyCertificate() {
    await certificates.verifyCertificate(certificate);
    showToast(t('certificates.verified'));
  }

  const footer = (canRenew || canVerify) && (
    <Row gap="md">
      {canRenew && (
        <Button
          fills
          icon="autorenew"
          variant={
            !canVerify && isExpiring(certificate, today)
              ? 'primary'
              : 'secondary'
          }
          label={t('certificates.renew')}
          onPress={() =>
            navigation.push(ROUTES.certificateForm, {previousCertificateId: id})
          }
        />
      )}
      {canVerify && (
        <Button
          fills
          icon="check-decagram"
          label={t('certificates.verify')}
          onPress={verifyCertificate}
        />
      )}
    </Row>
  );

  return (
    <DetailScreen
      title={t('certificates.certificate')}
      actions={
        certificates.canEdit(certificate) && (
          <CertificateMenu
            certificate={certificate}
            archiveAction={archiveAction}
          />
        )
      }
      footer={footer}>
      <SummaryCard
        {...getCertificateIcon(certificate)}
        title={t(`certificates.types.${certificate.type}`)}
        subtitle={certificate.number}
        badges={
          <>
            <ValidityBadge certificate={certificate} />
            <SyncBadge record={certificate} />
          </>
        }
      />
      {needsVerification && (
        <Banner
          tone="warning"
          message={t(
            canVerify
              ? 'certificates.verifyMessage'
              : 'certificates.unverifiedMessage',
          )}
        />
      )}
      {renewal && (
        <Banner
          icon="autorenew"
          message={t('certificates.hasRenewal')}
          action={{
            label: t('certificates.openRenewal'),
            onPress: () =>
              navigation.push(ROUTES.certificateDetail, {id: renewal.id}),
          }}
        />
      )}
      <CertificateProperties certificate={certificate} />
      <RecordImages
        kind="scan"
        store={certificates}
        record={certificate}
        canAdd={!archivedAt && certificates.canWrite(ownerType)}
      />
      <CoveredProducts certificate={certificate} />
      <RenewalHistory certificate={certificate} />
      {conflictSheet}
    </DetailScreen>
  );
});

export function CertificateDetailScreen({route}) {
  const {t} = useTranslation();
  const {certificates} = useStores();
  return (
    <RecordLoader
      store={certificates}
      id={route.params.id}
      title={t('certificates.certificate')}>
      {certificate => <CertificateDetail certificate={certificate} />}
    </RecordLoader>
  );
}

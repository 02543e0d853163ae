import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {ListRow, RowGroup, Section} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {
  CERTIFICATE_TYPES,
  getUsualType,
  summarizeRequirements,
} from '../../utils/certificates';
import {sortBy} from '../../utils/collections';
import {SyncedContent} from '../common/SyncedContent';
import {CertificateRow} from './CertificateRow';

function MissingRow({requirement, onAdd}) {
  const {t} = useTranslation();
  const name = t(`certificates.requirements.${requirement}`);
  return (
    <ListRow
      icon={onAdd ? 'plus' : 'shield-alert-outline'}
      tone={onAdd ? 'info' : 'neutral'}
      title={
        onAdd
          ? t(`certificates.addRequired.${requirement}`)
          : t('certificates.summaries.missing', {name})
      }
      titleColor={onAdd ? 'info' : 'text'}
      subtitle={t('certificates.neededToTrade')}
      onPress={onAdd}
    />
  );
}

/** The certificates of `owner`, and a prompt for each one that it lacks to trade. */
export const CertificateSection = observer(({ownerType, owner}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {certificates, today} = useStores();
  if (!certificates.canRead(ownerType)) {
    return null;
  }

  const canAdd = certificates.canWrite(ownerType) && !owner.archivedAt;
  const ownerCertificates = certificates.getOwnerCertificates(owner);
  const latestCertificates = sortBy(
    ownerCertificates.filter(
      certificate => !certificates.hasVerifiedRenewal(certificate),
    ),
    ({type}) => CERTIFICATE_TYPES.indexOf(type),
  );
  const missingSummaries = summarizeRequirements(
    ownerType,
    ownerCertificates,
    today,
  ).filter(({validity}) => validity === 'missing');

  function openForm(type) {
    navigation.push(ROUTES.certificateForm, {
      ownerType,
      ownerId: owner.id,
      type,
    });
  }

  const rows = [
    ...latestCertificates.map(certificate => (
      <CertificateRow
        key={certificate.id}
        certificate={certificate}
        onPress={() =>
          navigation.push(ROUTES.certificateDetail, {id: certificate.id})
        }
      />
    )),
    ...missingSummaries.map(({requirement}) => (
      <MissingRow
        key={requirement}
        requirement={requirement}
        onAdd={
          canAdd ? () => openForm(getUsualType(requirement, owner)) : undefined
        }
      />
    )),
  ];

  return (
    <Section
      title={t('certificates.title')}
      action={
        canAdd && {
          label: t('common.add'),
          accessibilityLabel: t('certificates.add'),
          onPress: () => openForm(),
        }
      }>
      <SyncedContent store={certificates} skeletonRowCount={2}>
        <RowGroup>{rows}</RowGroup>
      </SyncedContent>
    </Section>
  );
});

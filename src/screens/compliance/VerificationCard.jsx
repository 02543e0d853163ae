import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  AppText,
  Button,
  Card,
  Column,
  IconTile,
  Row,
  showToast,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {joinParts} from '../../utils/text';
import {getCertificateIcon} from '../certificates/certificateIcons';
import {Thumbnails} from '../media/Thumbnails';

/** An unverified certificate beside its scans, for a manager to compare and verify. */
export const VerificationCard = observer(({certificate}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const navigation = useNavigation();
  const {certificates} = useStores();
  const {id, number, validFrom, validTo, imageKeys} = certificate;
  const period = [
    validFrom && formatDate(validFrom),
    validTo ? formatDate(validTo) : t('certificates.noExpiry'),
  ];
  const details = [
    certificates.getOwner(certificate)?.name,
    `${t(validFrom ? 'certificates.validity' : 'certificates.validTo')} ${period.filter(Boolean).join(' – ')}`,
    joinParts([
      ...certificate.coveredClasses.map(value =>
        t(`common.deviceClasses.${value}`),
      ),
      ...certificate.scopeCodes,
    ]),
  ];

  async function verifyCertificate() {
    await certificates.verifyCertificate(certificate);
    showToast(t('certificates.verified'));
  }

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile {...getCertificateIcon(certificate)} tone="warning" />
        <Column fills gap="xxs">
          <AppText variant="bodyStrong">
            {t(`certificates.types.${certificate.type}`)}
          </AppText>
          <AppText selectable>{number}</AppText>
          <AppText variant="caption" color="secondary">
            {details.filter(Boolean).join('\n')}
          </AppText>
        </Column>
      </Row>
      {imageKeys.length > 0 ? (
        <Row wraps gap="md">
          <Thumbnails kind="scan" images={imageKeys} />
        </Row>
      ) : (
        <AppText variant="caption" color="warning">
          {t('compliance.noScanToCompare')}
        </AppText>
      )}
      <Row gap="md">
        <Button
          fills
          isCompact
          variant="neutral"
          label={t('compliance.details')}
          onPress={() => navigation.push(ROUTES.certificateDetail, {id})}
        />
        <Button
          fills
          isCompact
          icon="check-decagram"
          label={t('certificates.verify')}
          accessibilityLabel={`${t('certificates.verify')} ${number}`}
          onPress={verifyCertificate}
        />
      </Row>
    </Card>
  );
});

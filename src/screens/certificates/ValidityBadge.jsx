import {observer} from 'mobx-react-lite';
import {Badge} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {getValidity} from '../../utils/certificates';
import {countDays} from '../../utils/dates';
import {TONE_BY_VALIDITY} from './certificateIcons';

export const ValidityBadge = observer(({certificate}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {certificates, today} = useStores();
  const {validFrom, validTo} = certificate;
  if (certificate.archivedAt) {
    return <Badge label={t('common.archived')} />;
  }
  if (certificates.hasVerifiedRenewal(certificate)) {
    return (
      <Badge
        label={
          validTo
            ? t('certificates.renewedWithDate', {date: formatDate(validTo)})
            : t('certificates.renewed')
        }
      />
    );
  }

  const validity = getValidity(certificate, today);
  const date = validity === 'not_yet_valid' ? validFrom : validTo;
  const label =
    validity === 'valid' && !validTo
      ? t('certificates.noExpiry')
      : t(`certificates.validities.${validity}`, {
          date: date && formatDate(date),
          count:
            validity === 'expiring' ? countDays(today, validTo) : undefined,
        });
  return <Badge tone={TONE_BY_VALIDITY[validity]} label={label} />;
});

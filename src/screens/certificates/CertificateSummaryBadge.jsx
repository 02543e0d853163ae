import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {TONE_BY_VALIDITY} from './certificateIcons';

/** The owner's most urgent certificate. A list row passes `hidesValid`. */
export const CertificateSummaryBadge = observer(
  ({ownerType, owner, hidesValid}) => {
    const {t} = useTranslation();
    const {formatMonth, formatShortDate} = useFormat();
    const summary = useStores().certificates.getSummary(ownerType, owner);
    if (!summary || (hidesValid && summary.validity === 'valid')) {
      return null;
    }

    const {requirement, validity, certificate} = summary;
    const validTo = certificate?.validTo;
    const formatValidTo = validity === 'valid' ? formatMonth : formatShortDate;
    const textKey = validity === 'valid' && !validTo ? 'noExpiry' : validity;
    return (
      <Badge
        tone={TONE_BY_VALIDITY[validity]}
        icon={validity === 'valid' ? 'shield-check' : 'shield-alert'}
        label={t(`certificates.summaries.${textKey}`, {
          name: t(`certificates.requirements.${requirement}`),
          date: validTo && formatValidTo(validTo),
        })}
      />
    );
  },
);

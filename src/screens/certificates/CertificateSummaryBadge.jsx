import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {spacing} from '../../theme';
import {TONE_BY_VALIDITY} from './certificateIcons';

/** The owner's most urgent certificate. A list row passes `isCompact` for a short warning only. */
export const CertificateSummaryBadge = observer(
  ({ownerType, owner, isCompact}) => {
    const {t} = useTranslation();
    const {formatMonth, formatShortDate} = useFormat();
    const summary = useStores().certificates.getSummary(ownerType, owner);
    if (!summary || (isCompact && summary.validity === 'valid')) {
      return null;
    }

    const {requirement, validity, certificate} = summary;
    const validTo = certificate?.validTo;
    const formatValidTo = validity === 'valid' ? formatMonth : formatShortDate;
    const textKey = validity === 'valid' && !validTo ? 'noExpiry' : validity;
    const name = t(`certificates.requirements.${requirement}`);
    const date = validTo && formatValidTo(validTo);
    const label = t(`certificates.summaries.${textKey}`, {name, date});
    const tone = TONE_BY_VALIDITY[validity];

    if (isCompact) {
      return (
        <View style={styles.rowBadge}>
          <Badge
            tone={tone}
            label={
              validity === 'expired'
                ? t('certificates.summaries.expiredShort', {name})
                : label
            }
          />
        </View>
      );
    }
    return (
      <Badge
        tone={tone}
        icon={validity === 'valid' ? 'shield-check' : 'shield-alert'}
        label={label}
      />
    );
  },
);

const styles = StyleSheet.create({
  rowBadge: {alignItems: 'flex-start', marginTop: spacing.xs},
});

import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {AppText, Banner, Column, TextLink} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {getCheckFix, getCheckKey} from './checkFixes';

const Problem = observer(({check}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const navigation = useNavigation();
  const fix = getCheckFix(check, useStores());
  const {requirement, status, validFrom, validTo} = check;

  const reason = requirement === 'classification' ? 'unclassified' : status;
  const description = t(`compliance.problems.${reason}`, {
    type: t(`certificates.types.${check.certificateType}`),
    number: check.certificateNumber,
    owner: check.ownerName,
    validFrom: validFrom && formatDate(validFrom),
    validTo: validTo && formatDate(validTo),
    classes: check.deviceClasses
      .map(deviceClass => t(`compliance.goods.${deviceClass}`))
      .join(t('common.listSeparator')),
  });

  return (
    <Column gap="xs" align="flex-start">
      <AppText variant="caption" color="danger">
        {description}
      </AppText>
      {fix ? (
        <TextLink
          isUnderlined
          color="danger"
          label={t(fix.labelKey)}
          onPress={() => navigation.push(fix.routeName, fix.params)}
        />
      ) : (
        <AppText variant="label" color="danger">
          {t(
            `compliance.ask.${status === 'unverified' ? 'verify' : check.ownerType}`,
          )}
        </AppText>
      )}
    </Column>
  );
});

/** The blocking ones of `checks`, or of an error's `details.problems`. Renders nothing without any. */
export function ComplianceProblems({checks, title}) {
  const {t} = useTranslation();
  const problems = (checks ?? []).filter(check => check.isBlocking);
  if (problems.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="shield-alert"
      title={title ?? t('errors.certificate_invalid')}>
      <Column gap="md">
        {problems.map(check => (
          <Problem key={getCheckKey(check)} check={check} />
        ))}
      </Column>
    </Banner>
  );
}

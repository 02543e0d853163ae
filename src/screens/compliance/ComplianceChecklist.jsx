import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {Column, RowGroup} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {joinParts} from '../../utils/text';
import {getCheckFix, getCheckKey} from './checkFixes';
import {ChecklistRow} from './ChecklistRow';
import {VerificationCard} from './VerificationCard';

function getDestination(check, workspace) {
  const fix = check.status !== 'valid' && getCheckFix(check, workspace);
  if (fix) {
    return fix;
  }
  return check.certificateId && workspace.certificates.canRead(check.ownerType)
    ? {routeName: ROUTES.certificateDetail, params: {id: check.certificateId}}
    : undefined;
}

const CheckRow = observer(({check}) => {
  const {t} = useTranslation();
  const {formatMonth} = useFormat();
  const navigation = useNavigation();
  const destination = getDestination(check, useStores());
  const {requirement, status, isBlocking, ownerType, validTo} = check;
  const failedTone = isBlocking ? 'danger' : 'warning';
  const isOwnCompany = ownerType === 'company';

  return (
    <ChecklistRow
      tone={status === 'valid' ? 'success' : failedTone}
      title={
        requirement === 'classification'
          ? t('compliance.deviceClass')
          : t(`certificates.types.${check.certificateType}`)
      }
      subtitle={joinParts([
        isOwnCompany ? t('certificates.ownerTypes.company') : check.ownerName,
        isOwnCompany &&
          status !== 'valid' &&
          !isBlocking &&
          t('compliance.notBlocking'),
      ])}
      statusText={
        status === 'valid' && !validTo
          ? t('certificates.noExpiry')
          : t(`compliance.statuses.${status}`, {
              date: validTo && formatMonth(validTo),
            })
      }
      onPress={
        destination &&
        (() => navigation.push(destination.routeName, destination.params))
      }
    />
  );
});

/** One row per check; several valid registrations share a row. */
function CheckRows({checks}) {
  const {t} = useTranslation();
  const registrations = checks.filter(
    check => check.requirement === 'registration',
  );
  const validRegistrations = registrations.filter(
    check => check.status === 'valid',
  );
  const groupedChecks = validRegistrations.length > 1 ? validRegistrations : [];
  const singleChecks = checks.filter(check => !groupedChecks.includes(check));
  const renderCheck = check => (
    <CheckRow key={getCheckKey(check)} check={check} />
  );

  return (
    <RowGroup>
      {singleChecks
        .filter(check => check.ownerType !== 'company')
        .map(renderCheck)}
      {groupedChecks.length > 0 && (
        <ChecklistRow
          tone="success"
          title={t('compliance.registrations')}
          statusText={t('compliance.validCount', {
            validCount: groupedChecks.length,
            totalCount: registrations.length,
          })}
        />
      )}
      {singleChecks
        .filter(check => check.ownerType === 'company')
        .map(renderCheck)}
    </RowGroup>
  );
}

/** `offersVerification` adds a card for each certificate that the user must verify. */
export const ComplianceChecklist = observer(
  ({checks = [], offersVerification}) => {
    const {certificates} = useStores();
    if (!offersVerification) {
      return <CheckRows checks={checks} />;
    }
    return (
      <Column gap="md">
        {certificates.getCertificatesToVerify(checks).map(certificate => (
          <VerificationCard key={certificate.id} certificate={certificate} />
        ))}
        <CheckRows checks={checks} />
      </Column>
    );
  },
);

import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {useFormContext, useFormState, useWatch} from 'react-hook-form';
import {
  Card,
  ChipField,
  DateField,
  FieldRow,
  SelectField,
  SwitchField,
  TextField,
} from '../../components';
import {DEVICE_CLASSES} from '../../constants/enums';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {
  EXAMPLE_NUMBER_BY_TYPE,
  hasUnusualFormat,
  parseScopeCodes,
} from '../../utils/certificateNumbers';
import {buildOptions} from '../common/buildOptions';
import {ClassMismatchBanner} from '../products/ClassMismatchBanner';
import {
  getOwnerCertificateTypes,
  TYPES_WITH_CHOSEN_CLASSES,
  TYPES_WITH_SCOPE,
} from './certificateFormValues';
import {getCertificateIcon} from './certificateIcons';
import {useIsProposed} from './useTextProposals';

export function CertificateTypeField({isDisabled, proposals}) {
  const {t} = useTranslation();
  const isProposed = useIsProposed('type', proposals);
  const ownerType = useWatch({name: 'ownerType'});
  return (
    <SelectField
      name="type"
      label={t('certificates.type')}
      options={getOwnerCertificateTypes(ownerType).map(type => ({
        ...getCertificateIcon({type}),
        value: type,
        label: t(`certificates.types.${type}`),
        description: t(`certificates.typeHints.${type}`, {defaultValue: ''}),
      }))}
      isDisabled={isDisabled}
      isHighlighted={isProposed}
      isRequired
    />
  );
}

export function CertificateNumberField({proposals}) {
  const {t} = useTranslation();
  const isProposed = useIsProposed('number', proposals);
  const [type, number] = useWatch({name: ['type', 'number']});
  const {touchedFields} = useFormState({name: 'number'});
  const example = EXAMPLE_NUMBER_BY_TYPE[type];
  const isUnusual =
    touchedFields.number &&
    number.trim() !== '' &&
    hasUnusualFormat(type, number);
  return (
    <TextField
      name="number"
      label={t('certificates.number')}
      hint={
        example &&
        !isProposed &&
        t(
          isUnusual
            ? 'certificates.numberFormatHint'
            : 'certificates.numberExample',
          {example},
        )
      }
      maxLength={100}
      isHighlighted={isProposed}
      autoCapitalize="characters"
      autoCorrect={false}
      isRequired
    />
  );
}

export const RegistrationClassHint = observer(() => {
  const {products} = useStores();
  const [type, ownerId, number] = useWatch({
    name: ['type', 'ownerId', 'number'],
  });
  return (
    type === 'registration' && (
      <ClassMismatchBanner
        deviceClass={products.getById(ownerId)?.deviceClass}
        registrationNumber={number}
      />
    )
  );
});

export function IssuerField({proposals}) {
  const {t} = useTranslation();
  const isProposed = useIsProposed('issuer', proposals);
  return (
    <TextField
      name="issuer"
      label={t('certificates.issuer')}
      maxLength={200}
      isHighlighted={isProposed}
    />
  );
}

export function ValidityFields({proposals}) {
  const {t} = useTranslation();
  const isStartProposed = useIsProposed('validFrom', proposals);
  const isEndProposed = useIsProposed('validTo', proposals);
  const isNoExpiryProposed = useIsProposed('hasNoExpiry', proposals);
  const {clearErrors} = useFormContext();
  const hasNoExpiry = useWatch({name: 'hasNoExpiry'});

  useEffect(() => {
    if (hasNoExpiry) {
      clearErrors('validTo');
    }
  }, [hasNoExpiry, clearErrors]);

  function validateValidTo(validTo, {validFrom}) {
    if (!validTo) {
      return t('certificates.validToRequired');
    }
    return validFrom && validTo <= validFrom
      ? t('fieldErrors.not_after_start')
      : undefined;
  }

  return (
    <>
      <FieldRow>
        <DateField
          name="validFrom"
          label={t('certificates.validFrom')}
          isHighlighted={isStartProposed}
        />
        {!hasNoExpiry && (
          <DateField
            name="validTo"
            label={t('certificates.validTo')}
            isHighlighted={isEndProposed}
            validate={validateValidTo}
          />
        )}
      </FieldRow>
      <SwitchField
        name="hasNoExpiry"
        label={t('certificates.noExpiry')}
        hint={t(
          isNoExpiryProposed
            ? 'certificates.noExpiryProposed'
            : 'certificates.noExpiryHint',
        )}
      />
    </>
  );
}

export function CoverageCard() {
  const {t} = useTranslation();
  const type = useWatch({name: 'type'});
  const hasClasses = TYPES_WITH_CHOSEN_CLASSES.includes(type);
  const hasScope = TYPES_WITH_SCOPE.includes(type);
  if (!hasClasses && !hasScope) {
    return null;
  }
  return (
    <Card gap="lg">
      {hasClasses && (
        <ChipField
          name="coveredClasses"
          label={t('certificates.coveredClasses')}
          hint={t('certificates.coveredClassesHint')}
          options={buildOptions(t, 'common.deviceClasses', DEVICE_CLASSES)}
          isMultiple
          isRequired
        />
      )}
      {hasScope && (
        <TextField
          name="scopeCodes"
          label={t('certificates.scopeCodes')}
          hint={t('certificates.scopeCodesHint')}
          maxLength={600}
          autoCorrect={false}
          validate={text =>
            parseScopeCodes(text)
              ? undefined
              : t('certificates.scopeCodesError')
          }
        />
      )}
    </Card>
  );
}

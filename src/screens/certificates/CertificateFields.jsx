import {useEffect} from 'react';
import {useFormContext, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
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
import {
  EXAMPLE_NUMBER_BY_TYPE,
  hasUnusualFormat,
  parseScopeCodes,
} from '../../utils/certificateNumbers';
import {
  getOwnerCertificateTypes,
  TYPES_WITH_CHOSEN_CLASSES,
  TYPES_WITH_SCOPE,
} from './certificateFormValues';
import {getCertificateIcon} from './certificateIcons';

export function CertificateTypeField({isDisabled}) {
  const {t} = useTranslation();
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
      isRequired
    />
  );
}

export function CertificateNumberField() {
  const {t} = useTranslation();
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
        t(
          isUnusual
            ? 'certificates.numberFormatHint'
            : 'certificates.numberExample',
          {example},
        )
      }
      maxLength={100}
      autoCapitalize="characters"
      autoCorrect={false}
      isRequired
    />
  );
}

export function ValidityFields() {
  const {t} = useTranslation();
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
        <DateField name="validFrom" label={t('certificates.validFrom')} />
        {!hasNoExpiry && (
          <DateField
            name="validTo"
            label={t('certificates.validTo')}
            validate={validateValidTo}
          />
        )}
      </FieldRow>
      <SwitchField
        name="hasNoExpiry"
        label={t('certificates.noExpiry')}
        hint={t('certificates.noExpiryHint')}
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
          options={DEVICE_CLASSES.map(value => ({
            value,
            label: t(`common.deviceClasses.${value}`),
          }))}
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

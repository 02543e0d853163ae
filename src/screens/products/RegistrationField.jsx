import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {Button, Column} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {parseRegistrationNumber} from '../../utils/certificateNumbers';
import {CertificatePicker} from '../certificates/CertificatePicker';
import {RecordField} from '../common/RecordPicker';
import {ClassMismatchBanner} from './ClassMismatchBanner';

/** Edits the form's `certificateId`; several SKUs may share one registration. */
export const RegistrationField = observer(({productId}) => {
  const {t} = useTranslation();
  const {certificates} = useStores();
  const {getValues, setValue, formState} = useFormContext();
  const [certificateId, deviceClass] = useWatch({
    name: ['certificateId', 'deviceClass'],
  });
  const registration = certificates.getById(certificateId);
  // A product's own registration counts whether or not it is linked.
  const canUnlink = Boolean(registration) && registration.ownerId !== productId;
  const isNewLink = certificateId !== formState.defaultValues.certificateId;
  const proposingNumber =
    isNewLink || !deviceClass ? registration?.number : undefined;

  useEffect(() => {
    const proposals = parseRegistrationNumber(proposingNumber ?? '');
    for (const [name, value] of Object.entries(proposals)) {
      if (value && !getValues(name)) {
        setValue(name, value, {shouldDirty: true, shouldValidate: true});
      }
    }
  }, [proposingNumber, getValues, setValue]);

  function unlinkRegistration() {
    setValue('certificateId', null, {shouldDirty: true, shouldValidate: true});
  }

  return (
    <Column gap="sm">
      <RecordField
        name="certificateId"
        label={t('products.registration')}
        placeholder={t('products.noRegistration')}
        hint={certificateId ? undefined : t('products.registrationHint')}
        store={certificates}
        Picker={CertificatePicker}
        getTitle={certificate => certificate.number}
      />
      <ClassMismatchBanner
        deviceClass={deviceClass}
        registrationNumber={registration?.number}
      />
      {canUnlink && (
        <Button
          isCompact
          variant="plain"
          icon="link-variant-off"
          label={t('products.unlinkRegistration')}
          onPress={unlinkRegistration}
        />
      )}
    </Column>
  );
});

import {observer} from 'mobx-react-lite';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Column} from '../../components';
import {useStores} from '../../hooks/useStores';
import {CertificatePicker} from '../certificates/CertificatePicker';
import {RecordField} from '../common/RecordPicker';

/** Edits the form's `certificateId`; several SKUs may share one registration. */
export const RegistrationField = observer(({productId}) => {
  const {t} = useTranslation();
  const {certificates} = useStores();
  const {setValue} = useFormContext();
  const certificateId = useWatch({name: 'certificateId'});
  const registration = certificates.getById(certificateId);
  // A product's own registration counts whether or not it is linked.
  const canUnlink = Boolean(registration) && registration.ownerId !== productId;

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

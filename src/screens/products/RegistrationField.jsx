import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Column} from '../../components';
import {useStores} from '../../hooks/useStores';
import {CertificatePicker} from '../certificates/CertificatePicker';
import {RecordField} from '../common/RecordPicker';

/** Edits the form's `certificateId`; several SKUs may share one registration. */
export function RegistrationField() {
  const {t} = useTranslation();
  const {certificates} = useStores();
  const {setValue} = useFormContext();
  const isLinked = Boolean(useWatch({name: 'certificateId'}));

  function unlinkRegistration() {
    setValue('certificateId', null, {shouldDirty: true, shouldValidate: true});
  }

  return (
    <Column gap="sm">
      <RecordField
        name="certificateId"
        label={t('products.registration')}
        placeholder={t('products.noRegistration')}
        hint={isLinked ? undefined : t('products.registrationHint')}
        store={certificates}
        Picker={CertificatePicker}
        getTitle={certificate => certificate.number}
      />
      {isLinked && (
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
}

import {observer} from 'mobx-react-lite';
import {useFormContext, useWatch} from 'react-hook-form';
import {Field, SelectButton, SelectField} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {OWNER_TYPES} from '../../utils/certificates';
import {buildOptions} from '../common/buildOptions';
import {RecordField} from '../common/RecordPicker';
import {CustomerPicker} from '../customers/CustomerPicker';
import {PartnerPicker} from '../partners/PartnerPicker';
import {ProductPicker} from '../products/ProductPicker';
import {getOwnerCertificateTypes} from './certificateFormValues';

const PICKER_BY_OWNER_TYPE = {
  customer: CustomerPicker,
  partner: PartnerPicker,
  product: ProductPicker,
};

export const OwnerFields = observer(({isFixed}) => {
  const {t} = useTranslation();
  const {certificates, company} = useStores();
  const {getValues, setValue, clearErrors} = useFormContext();
  const [ownerType, ownerId] = useWatch({name: ['ownerType', 'ownerId']});
  const label = t('certificates.ownerType');
  const ownerTypeName = t(`certificates.ownerTypes.${ownerType}`);
  const writableTypes = OWNER_TYPES.filter(type => certificates.canWrite(type));

  function resetDependentFields(newOwnerType) {
    if (newOwnerType !== ownerType) {
      setValue('ownerId', newOwnerType === 'company' ? company.id : null);
      if (!getOwnerCertificateTypes(newOwnerType).includes(getValues('type'))) {
        setValue('type', newOwnerType === 'product' ? 'registration' : null);
      }
      clearErrors(['ownerId', 'type']);
    }
  }

  if (isFixed) {
    const owner = certificates.getOwner({ownerType, ownerId});
    return (
      <Field label={label}>
        <SelectButton
          isDisabled
          label={label}
          valueText={owner?.name ?? ownerTypeName}
        />
      </Field>
    );
  }
  return (
    <>
      {writableTypes.length > 1 && (
        <SelectField
          name="ownerType"
          label={label}
          options={buildOptions(t, 'certificates.ownerTypes', writableTypes)}
          onChange={resetDependentFields}
        />
      )}
      {ownerType !== 'company' && (
        <RecordField
          name="ownerId"
          label={ownerTypeName}
          store={certificates.getOwnerStore(ownerType)}
          Picker={PICKER_BY_OWNER_TYPE[ownerType]}
          isRequired
        />
      )}
    </>
  );
});

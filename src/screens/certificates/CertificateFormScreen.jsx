import {observer} from 'mobx-react-lite';
import {useForm} from 'react-hook-form';
import {Banner, Card} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {OWNER_TYPES} from '../../utils/certificates';
import {RecordFormScreen} from '../common/RecordFormScreen';
import {RecordLoader} from '../common/RecordLoader';
import {
  CertificateNumberField,
  CertificateTypeField,
  CoverageCard,
  IssuerField,
  RegistrationClassHint,
  ValidityFields,
} from './CertificateFields';
import {getCertificateFields, getFormValues} from './certificateFormValues';
import {OwnerFields} from './OwnerFields';
import {ScanFields} from './ScanFields';
import {useTextProposals} from './useTextProposals';

const CertificateForm = observer(
  ({title, initialFields, certificate, previous}) => {
    const {t} = useTranslation();
    const {certificates} = useStores();
    const form = useForm({defaultValues: getFormValues(initialFields)});
    const hasOwner = Boolean(initialFields.ownerId);
    const isInChain = Boolean(
      previous ||
      (certificate && certificates.getChain(certificate).length > 1),
    );
    const {proposals, reading, applyText} = useTextProposals(form, {
      isSaved: Boolean(certificate),
      isTypeFixed: isInChain,
    });

    return (
      <RecordFormScreen
        form={form}
        store={certificates}
        record={certificate}
        title={title}
        submitLabel={t('certificates.save')}
        detailRouteName={hasOwner ? undefined : ROUTES.certificateDetail}
        getFields={values => ({
          ...getCertificateFields(values),
          ...(previous && {previousCertificateId: previous.id}),
        })}>
        {previous && (
          <Banner
            icon="autorenew"
            message={t('certificates.renewMessage', {number: previous.number})}
          />
        )}
        <ScanFields reading={reading} onText={applyText} />
        <Card gap="lg">
          <OwnerFields isFixed={hasOwner} />
          <CertificateTypeField isDisabled={isInChain} proposals={proposals} />
          <CertificateNumberField proposals={proposals} />
          <RegistrationClassHint />
          <ValidityFields proposals={proposals} />
          <IssuerField proposals={proposals} />
        </Card>
        <CoverageCard />
      </RecordFormScreen>
    );
  },
);

function getNewFields(certificates, {ownerType, ownerId, type}) {
  if (!certificates.canWrite(ownerType)) {
    return {
      ownerType: OWNER_TYPES.find(candidate =>
        certificates.canWrite(candidate),
      ),
    };
  }
  const owner = certificates.getOwner({ownerType, ownerId});
  const creditCode = owner?.socialCreditCode ?? owner?.licenceNo;
  return {
    ownerType,
    ownerId,
    type,
    number: type === 'business_licence' ? creditCode : '',
  };
}

export function CertificateFormScreen({route}) {
  const {t} = useTranslation();
  const {certificates} = useStores();
  const {id, previousCertificateId, ...ownerParams} = route.params ?? {};

  function renderForm(record) {
    if (id) {
      return (
        <CertificateForm
          title={t('certificates.edit')}
          initialFields={record}
          certificate={record}
        />
      );
    }
    if (previousCertificateId) {
      return (
        <CertificateForm
          title={t('certificates.renewTitle')}
          initialFields={{
            ...record,
            validFrom: undefined,
            validTo: undefined,
            imageKeys: [],
          }}
          previous={record}
        />
      );
    }
    return (
      <CertificateForm
        title={t('certificates.create')}
        initialFields={getNewFields(certificates, ownerParams)}
      />
    );
  }

  return (
    <RecordLoader
      store={certificates}
      id={id ?? previousCertificateId}
      title={t('certificates.certificate')}>
      {renderForm}
    </RecordLoader>
  );
}

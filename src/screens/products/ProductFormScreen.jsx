import {observer} from 'mobx-react-lite';
import {useForm, useWatch} from 'react-hook-form';
import {
  Card,
  ChipField,
  FieldRow,
  MoneyField,
  NumberField,
  Section,
  SelectField,
  SwitchField,
  TextField,
} from '../../components';
import {DEVICE_CLASSES} from '../../constants/enums';
import {SPECIALTIES} from '../../constants/specialties';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {EMPTY_PRODUCT} from '../../models/ProductStore';
import {ROUTES} from '../../navigation/routeNames';
import {pickFields} from '../../utils/collections';
import {buildOptions} from '../common/buildOptions';
import {RecordFormScreen} from '../common/RecordFormScreen';
import {RecordLoader} from '../common/RecordLoader';
import {ImagesField} from '../media/ImagesCard';
import {ClassificationLookup} from './ClassificationLookup';
import {getSpecialtyOptions} from './getSpecialtyOptions';
import {RegistrationField} from './RegistrationField';

// The numeric inputs start blank, and a blank one is saved as 0.
const BLANK_VALUES = {...EMPTY_PRODUCT, priceFen: null, minStock: null};

function getProductFields(values) {
  return {
    ...values,
    priceFen: values.priceFen ?? 0,
    minStock: values.minStock ?? 0,
  };
}

function IdentityFields() {
  const {t} = useTranslation();
  return (
    <Card gap="lg">
      <TextField
        name="name"
        label={t('products.name')}
        maxLength={200}
        isRequired
      />
      <TextField
        name="sku"
        label={t('products.sku')}
        maxLength={64}
        autoCapitalize="characters"
        autoCorrect={false}
        isRequired
      />
      <TextField
        name="spec"
        label={t('products.spec')}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FieldRow>
        <MoneyField
          name="priceFen"
          label={t('products.price')}
          placeholder="0.00"
        />
        <TextField
          name="unit"
          label={t('products.unit')}
          placeholder={t('products.unitPlaceholder')}
          maxLength={20}
          autoCapitalize="none"
        />
      </FieldRow>
      <TextField
        name="manufacturer"
        label={t('products.manufacturer')}
        maxLength={200}
      />
    </Card>
  );
}

const ClassificationFields = observer(({productId}) => {
  const {t, language} = useTranslation();
  const {products} = useStores();
  const specialties = [...SPECIALTIES, ...products.specialties];
  return (
    <Card gap="lg">
      <ClassificationLookup />
      <ChipField
        name="deviceClass"
        label={t('products.deviceClass')}
        hint={t('products.deviceClassHint')}
        options={buildOptions(t, 'common.deviceClasses', DEVICE_CLASSES)}
        isRequired
      />
      <SelectField
        name="specialty"
        label={t('products.specialty')}
        options={[
          {value: '', label: t('products.noSpecialty')},
          ...getSpecialtyOptions(specialties, language),
        ]}
      />
      <TextField
        name="catalogCode"
        label={t('products.catalogCode')}
        hint={t('products.catalogCodeHint')}
        maxLength={20}
        autoCorrect={false}
      />
      <RegistrationField productId={productId} />
      <TextField
        name="registrant"
        label={t('products.registrant')}
        maxLength={200}
      />
      <TextField
        name="udiDi"
        label={t('products.udiDi')}
        maxLength={64}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Card>
  );
});

function StorageFields() {
  const {t} = useTranslation();
  const unit = useWatch({name: 'unit'});
  return (
    <Card gap="lg">
      <NumberField
        name="minStock"
        label={t('products.minStock')}
        hint={t('products.minStockHint')}
        placeholder="0"
        unit={unit}
      />
      <TextField
        name="storageConditions"
        label={t('products.storageConditions')}
        maxLength={200}
      />
      <SwitchField
        name="hasExpiry"
        label={t('products.hasExpiry')}
        hint={t('products.hasExpiryHint')}
      />
      <SwitchField
        name="isSerialized"
        label={t('products.isSerialized')}
        hint={t('products.isSerializedHint')}
      />
      <SwitchField
        name="isColdChain"
        label={t('products.isColdChain')}
        hint={t('products.isColdChainHint')}
      />
    </Card>
  );
}

function ProductForm({product}) {
  const {t} = useTranslation();
  const {products} = useStores();
  const form = useForm({
    defaultValues: pickFields(
      product ?? BLANK_VALUES,
      Object.keys(EMPTY_PRODUCT),
    ),
  });

  return (
    <RecordFormScreen
      form={form}
      store={products}
      record={product}
      getFields={getProductFields}
      title={t(product ? 'products.edit' : 'products.create')}
      submitLabel={t('products.save')}
      detailRouteName={ROUTES.productDetail}>
      <IdentityFields />
      <Section title={t('products.classificationSection')}>
        <ClassificationFields productId={product?.id} />
      </Section>
      <Section title={t('products.storageSection')}>
        <StorageFields />
      </Section>
      <Section title={t('media.photo.title')}>
        <ImagesField kind="photo" emptyNote={t('products.photosHint')} />
      </Section>
    </RecordFormScreen>
  );
}

export function ProductFormScreen({route}) {
  const {t} = useTranslation();
  const {products} = useStores();
  return (
    <RecordLoader
      store={products}
      id={route.params?.id}
      title={t('products.edit')}>
      {product => <ProductForm product={product} />}
    </RecordLoader>
  );
}

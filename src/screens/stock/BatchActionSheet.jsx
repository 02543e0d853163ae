import {useForm} from 'react-hook-form';
import {
  AppText,
  FormSheet,
  NumberField,
  ReasonField,
  showToast,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {getBatchLabel} from '../../utils/batches';
import {formatNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {RecordField} from '../common/RecordPicker';
import {PartnerPicker} from '../partners/PartnerPicker';
import {BatchDateFields} from './BatchFields';
import {CustomerReturnSheet} from './CustomerReturnSheet';

const DESTRUCTIVE_ACTIONS = ['recall', 'dispose'];

/** The fields that `action` takes besides its reason. */
function getDefaultFields(action, {producedOn, expiresOn, quarantinedQty}) {
  return {
    correct_dates: {producedOn, expiresOn},
    dispose: {qty: null},
    release_quarantine: {qty: quarantinedQty},
    return_to_supplier: {partnerId: null, qty: null},
  }[action];
}

function QtyField({action, batch, product}) {
  const {t} = useTranslation();
  const isRelease = action === 'release_quarantine';
  const maxQty = isRelease ? batch.quarantinedQty : batch.qtyOnHand;
  return (
    <NumberField
      name="qty"
      label={t('stock.qty')}
      hint={t(isRelease ? 'stock.quarantinedQty' : 'stock.onHandQty', {
        qty: formatNumber(maxQty),
      })}
      unit={product.unit}
      isRequired
      min={1}
      max={maxQty}
    />
  );
}

function ActionForm({action, batch, product, onClose}) {
  const {t} = useTranslation();
  const {batches, partners} = useStores();
  const defaultValues = {...getDefaultFields(action, batch), reason: ''};
  const form = useForm({defaultValues});
  const getText = name => t(`stock.actions.${action}.${name}`);

  async function runAction(fields) {
    await batches.runBatchAction(batch, action, fields);
    showToast(getText('done'));
  }

  return (
    <FormSheet
      form={form}
      title={getText('title')}
      subtitle={joinParts([product.name, getBatchLabel(batch)])}
      submitLabel={getText('confirm')}
      submitVariant={
        DESTRUCTIVE_ACTIONS.includes(action) ? 'danger' : 'primary'
      }
      onSubmit={runAction}
      onClose={onClose}>
      <AppText color="secondary">{getText('message')}</AppText>
      {'partnerId' in defaultValues && (
        <RecordField
          name="partnerId"
          label={t('orders.purchase.counterparty')}
          store={partners}
          Picker={PartnerPicker}
          pickerProps={{createForm: null}}
          isRequired
        />
      )}
      {'qty' in defaultValues && (
        <QtyField action={action} batch={batch} product={product} />
      )}
      {'expiresOn' in defaultValues && <BatchDateFields product={product} />}
      <ReasonField placeholder={getText('placeholder')} />
    </FormSheet>
  );
}

/** Confirms one of a batch's `allowedActions`, or a `customer_return` without an order. */
export function BatchActionSheet(props) {
  const {action, batch, onClose} = props;
  return action === 'customer_return' ? (
    <CustomerReturnSheet goods={batch} onClose={onClose} />
  ) : (
    <ActionForm {...props} />
  );
}

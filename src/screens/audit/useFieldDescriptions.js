import {getSpecialtyLabel} from '../../constants/specialties';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {formatMoney} from '../../utils/money';
import {formatNumber} from '../../utils/numbers';
import {getEnumPrefix, getLabelKey} from './fieldTextKeys';
import {findRecordName, isReferenceField} from './recordNames';

const DATE_FIELD = /On$|^(validFrom|validTo|expectedClose|nextFollowUp)$/;
const TIME_FIELD = /At$|^at$/;

export function isEmptyValue(value) {
  return value === null || value === undefined || value.length === 0;
}

/**
 * Words the fields and values of any record. `tableName` is the server's, such
 * as `service_tickets`. Call the functions inside an `observer`.
 */
export function useFieldDescriptions() {
  const {t, language} = useTranslation();
  const {formatDate, formatDateTime} = useFormat();
  const workspace = useStores();

  function formatReference(field, id) {
    return findRecordName(workspace, field, id) ?? t('audit.unknownRecord');
  }

  function formatOrderLine({productId, qty, unitPriceFen}) {
    return t('audit.orderLine', {
      name: formatReference('productId', productId),
      qty: formatNumber(qty),
      price: formatMoney(unitPriceFen),
    });
  }

  function formatNumberValue(field, value) {
    if (field.endsWith('Fen')) {
      return formatMoney(value);
    }
    if (field.endsWith('Days')) {
      return t('common.dayCount', {count: value});
    }
    return Number.isInteger(value) ? formatNumber(value) : String(value);
  }

  function formatScalar(tableName, field, value) {
    const enumPrefix = getEnumPrefix(tableName, field);
    if (enumPrefix) {
      return t(`${enumPrefix}.${value}`);
    }
    if (typeof value === 'boolean') {
      return t(value ? 'common.yes' : 'common.no');
    }
    if (typeof value === 'number') {
      return formatNumberValue(field, value);
    }
    if (isReferenceField(field)) {
      return formatReference(field, value);
    }
    if (DATE_FIELD.test(field)) {
      return formatDate(value);
    }
    if (TIME_FIELD.test(field)) {
      return formatDateTime(value);
    }
    return field === 'specialty'
      ? getSpecialtyLabel(value, language)
      : String(value);
  }

  function formatFieldValue(tableName, field, value) {
    if (isEmptyValue(value)) {
      return t('audit.emptyValue');
    }
    if (field === 'lines') {
      return value.map(formatOrderLine).join('\n');
    }
    if (field === 'imageKeys') {
      return t('audit.imageCount', {count: value.length});
    }
    return [value]
      .flat()
      .map(item => formatScalar(tableName, field, item))
      .join(t('common.listSeparator'));
  }

  function getFieldLabel(tableName, field) {
    return t([getLabelKey(tableName, field), 'audit.unknownField']);
  }

  return {getFieldLabel, formatFieldValue};
}

import {getLocalDateTime} from '../../rules/dates.js';
import {formatYuan} from '../../rules/money.js';
import {truncateText} from '../../spreadsheets/cellText.js';
import {booleanCell, defineLabels} from '../../spreadsheets/cellTypes.js';
import {getAuditFieldLabel} from '../../spreadsheets/layouts/auditCells.js';
import {ENUM_CELLS_BY_TABLE} from '../../spreadsheets/layouts/auditLayout.js';

const REFERENCE_FIELD = /(Ids?|By)$/;
const INSTANT_FIELD = /At$|^at$/;
const EMPTY_VALUE = '–';
const UNNAMED_RECORD = defineLabels('Another record', '其他记录');
// With its ellipsis, this is the longest cell that Excel opens.
const MAX_TEXT_LENGTH = 32_766;

/** A changed value is a scalar, an array, or absent. */
function listItems(value) {
  return [value ?? []].flat().filter(item => item !== '');
}

export function listReferencedIds({changes}) {
  return Object.entries(changes).flatMap(([field, {from, to}]) => {
    const items = [...listItems(from), ...listItems(to)];
    if (field === 'lines') {
      return items.map(line => line.productId);
    }
    return REFERENCE_FIELD.test(field) ? items : [];
  });
}

function formatItem(field, item, {tableName, language, timeZone, namesById}) {
  const getName = id => namesById.get(id) ?? UNNAMED_RECORD[language];
  const cellType =
    typeof item === 'boolean'
      ? booleanCell
      : ENUM_CELLS_BY_TABLE[tableName]?.[field];
  if (cellType) {
    return cellType.format(item, language);
  }
  if (field === 'lines') {
    return `${getName(item.productId)} (${item.qty} × ¥${formatYuan(item.unitPriceFen)})`;
  }
  if (field.endsWith('Fen')) {
    return `¥${formatYuan(item)}`;
  }
  if (INSTANT_FIELD.test(field)) {
    return getLocalDateTime(new Date(item), timeZone);
  }
  return REFERENCE_FIELD.test(field) ? getName(item) : String(item);
}

function formatValue(field, value, options) {
  const items = listItems(value);
  if (items.length === 0) {
    return EMPTY_VALUE;
  }
  return field === 'imageKeys'
    ? String(items.length)
    : items.map(item => formatItem(field, item, options)).join(', ');
}

/**
 * One line for each changed field, such as `Price: ¥10.00 → ¥12.00`. `options`
 * is `{language, timeZone, namesById}`.
 */
export function describeChanges({tableName, changes}, options) {
  const lines = Object.entries(changes).flatMap(([field, change]) => {
    const label = getAuditFieldLabel(field, options.language);
    const [from, to] = [change.from, change.to].map(value =>
      formatValue(field, value, {...options, tableName}),
    );
    if (from !== EMPTY_VALUE) {
      return `${label}: ${from} → ${to}`;
    }
    return to === EMPTY_VALUE ? [] : `${label}: ${to}`;
  });
  return truncateText(lines.join('\n'), MAX_TEXT_LENGTH);
}

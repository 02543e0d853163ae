import {CellError} from '../CellError.js';
import {normalizeLabel} from '../cellText.js';
import {
  dateCell,
  defineChoiceCell,
  defineLabels,
  defineListCell,
  optionalCodeCell,
} from '../cellTypes.js';

export const deviceClassCell = defineChoiceCell({
  I: 'I | 一类 | 第一类 | I类 | 1类 | 1 | 一 | Class I | Class 1',
  II: 'II | 二类 | 第二类 | II类 | 2类 | 2 | 二 | Class II | Class 2',
  III: 'III | 三类 | 第三类 | III类 | 3类 | 3 | 三 | Class III | Class 3',
  drug: 'Drug | 药品',
});

export const coveredClassesCell = defineListCell(
  deviceClassCell,
  defineLabels(
    'Such as “II, III”. Blank means I and III for a device trading permit, and I for a production permit or an exemption',
    '如“二类、三类”。留空时，经营许可证按一类、三类，生产许可证和免许可声明按一类',
  ),
);

const scopeCodeCell = {
  parse: item => item.normalize('NFKC').padStart(2, '0'),
  format: code => code,
};

export const scopeCodesCell = defineListCell(
  scopeCodeCell,
  defineLabels(
    'Sub-catalogue codes such as “03, 13, 6840”. Blank means no restriction',
    '子目录编码，如“03、13、6840”。留空表示不限',
  ),
);

const NO_EXPIRY_LABELS = defineLabels('No expiry', '长期');
const NO_EXPIRY_SPELLINGS = [
  ...Object.values(NO_EXPIRY_LABELS),
  ...['长期有效', '永久', '永久有效', '不约定期限', '无固定期限', 'Permanent'],
].map(normalizeLabel);

/** Stands for a null `validTo` in an exported record, where null is a blank cell. */
export const NO_EXPIRY = Symbol('no expiry');

export const expiryCell = {
  ...dateCell,
  parse: cell =>
    NO_EXPIRY_SPELLINGS.includes(normalizeLabel(cell))
      ? null
      : dateCell.parse(cell),
  format: (date, language) =>
    date === NO_EXPIRY ? NO_EXPIRY_LABELS[language] : dateCell.format(date),
  hint: defineLabels(
    'A date such as 2027-03-01, or “No expiry” (长期)',
    '日期，如 2027-03-01；没有期限的填“长期”',
  ),
};

// 6.90123E+12, after Excel has read it back as a number.
const ROUNDED_BARCODE = /^[1-9]\d{5}0{7,8}$/;

export const udiDiCell = {
  ...optionalCodeCell,
  parse: cell =>
    ROUNDED_BARCODE.test(cell)
      ? new CellError('damaged_code')
      : optionalCodeCell.parse(cell),
};

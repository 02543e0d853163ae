import {CHINESE_LABEL_BY_SPECIALTY} from '../../rules/specialties.js';
import {defineLabels, textCell} from '../cellTypes.js';

const SPECIALTY_BY_CHINESE_LABEL = new Map(
  [...CHINESE_LABEL_BY_SPECIALTY].map(([specialty, label]) => [
    label,
    specialty,
  ]),
);

export const specialtyCell = {
  ...textCell,
  parse: cell => SPECIALTY_BY_CHINESE_LABEL.get(cell) ?? cell,
  format: (specialty, language) =>
    language === 'zh-CN'
      ? (CHINESE_LABEL_BY_SPECIALTY.get(specialty) ?? specialty)
      : specialty,
  hint: defineLabels(
    'Such as Orthopaedics or Cardiology',
    '如骨科、心血管内科',
  ),
};

import {defineLabels, textCell} from '../cellTypes.js';

// A product stores the English name. Any other specialty is kept as it is typed.
const CHINESE_LABEL_BY_SPECIALTY = new Map([
  ['Anaesthesia and critical care', '麻醉与重症'],
  ['Cardiology', '心血管内科'],
  ['Cardiothoracic surgery', '心胸外科'],
  ['Dentistry', '口腔科'],
  ['Dermatology and plastic surgery', '皮肤与整形'],
  ['Ear, nose and throat', '耳鼻喉科'],
  ['Emergency medicine', '急诊急救'],
  ['Gastroenterology', '消化科'],
  ['General surgery', '普通外科'],
  ['Laboratory medicine', '检验科'],
  ['Medical imaging', '医学影像'],
  ['Medical informatics', '医学信息'],
  ['Nephrology and dialysis', '肾内与透析'],
  ['Neurology and neurosurgery', '神经内外科'],
  ['Nursing', '护理'],
  ['Obstetrics and gynaecology', '妇产科'],
  ['Oncology and radiotherapy', '肿瘤与放疗'],
  ['Ophthalmology', '眼科'],
  ['Orthopaedics', '骨科'],
  ['Paediatrics', '儿科'],
  ['Pathology', '病理科'],
  ['Pharmacy', '药剂科'],
  ['Rehabilitation', '康复理疗'],
  ['Respiratory medicine', '呼吸科'],
  ['Sterile services', '消毒供应'],
  ['Traditional Chinese medicine', '中医科'],
  ['Transfusion medicine', '输血科'],
  ['Urology', '泌尿外科'],
]);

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

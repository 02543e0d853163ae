import {buildField, buildTable} from '../documents/pdfLayout.js';

const SCAN_BOX_POINTS = [523, 680];

const LABEL_BY_TYPE = {
  business_licence: '营业执照 Business licence',
  registration: '注册证 Registration',
  institution_permit: '医疗机构执业许可证 Institution permit',
  device_trading_permit: '医疗器械经营许可证 Device trading permit',
  device_trading_filing: '第二类医疗器械经营备案凭证 Class II filing',
  drug_trading_permit: '药品经营许可证 Drug trading permit',
  production_permit: '生产许可证 Production permit',
  permit_exemption: '免许可声明 Permit exemption',
};

const LABEL_BY_STATUS = {
  no_scan: '无扫描件 No scan',
  expired: '已过期 Expired',
  not_yet_valid: '未生效 Not yet valid',
  missing: '未建档 Not on file',
};

const COLUMNS = [
  {header: '证照 Certificate', width: 122},
  {header: '企业或产品 Company or product', width: 122},
  {header: '编号 Number', width: 122},
  {header: '有效期至\nValid to', width: 56},
  {header: '页码 Page', width: 58},
];

function formatValidTo({certificateId, validTo}) {
  return certificateId ? (validTo ?? '长期\nNo expiry') : '–';
}

function buildContentsRow(entry) {
  return [
    LABEL_BY_TYPE[entry.type].replace(' ', '\n'),
    entry.ownerName,
    entry.number ?? '–',
    formatValidTo(entry),
    entry.status === 'included'
      ? {pageReference: entry.certificateId}
      : {text: LABEL_BY_STATUS[entry.status].replace(' ', '\n'), bold: true},
  ];
}

function buildScanPages({certificateId, type, number, imageKeys}) {
  return imageKeys.flatMap((key, index) => [
    {
      id: index === 0 ? certificateId : undefined,
      text: `${LABEL_BY_TYPE[type]} · ${number} (${index + 1}/${imageKeys.length})`,
      style: 'heading',
      pageBreak: 'before',
      marginBottom: 12,
    },
    {image: key, fit: SCAN_BOX_POINTS, alignment: 'center'},
  ]);
}

/** A table of contents, then one page per scan. Images are named by their keys. */
export function buildPackDocument({
  orderNo,
  companyName,
  counterpartyName,
  today,
  entries,
}) {
  return {
    title: `随货资质 Certificate pack ${orderNo}`,
    content: [
      {text: '随货资质 Certificate pack', style: 'title'},
      {
        margin: [0, 12, 0, 16],
        columnGap: 10,
        columns: [
          {...buildField('企业 Company', companyName), width: 170},
          {...buildField('往来单位 For', counterpartyName), width: 170},
          buildField('订单 Order', orderNo),
          buildField('日期 Date', today),
        ],
      },
      buildTable(COLUMNS, entries.map(buildContentsRow)),
      ...entries.flatMap(buildScanPages),
    ],
  };
}

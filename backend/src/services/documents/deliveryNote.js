import {sumBy} from '../../rules/collections.js';
import {buildField, buildTable, TABLE_LAYOUT} from './pdfLayout.js';

const COLUMNS = [
  {header: '序号\nNo.', width: 20, alignment: 'center'},
  {header: '产品名称、型号规格\nProduct, model and specification', width: 142},
  {
    header: '注册证号或备案编号、UDI-DI\nRegistration or filing no., UDI-DI',
    width: 122,
  },
  {header: '注册人或备案人\nRegistrant', width: 82},
  {header: '生产企业\nManufacturer', width: 82},
  {header: '批号、序列号\nBatch, serial no.', width: 72},
  {header: '生产日期、有效期至\nMade, expires', width: 70},
  {header: '储运条件\nStorage, transport', width: 68},
  {header: '数量\nQuantity', width: 35, alignment: 'right'},
];

function joinValues(values, separator) {
  return values.filter(Boolean).join(separator) || '–';
}

function buildLineRow(line, index) {
  return [
    String(index + 1),
    {
      stack: [
        {text: line.name, bold: true},
        joinValues([line.spec, line.sku], ' · '),
      ],
    },
    joinValues([line.registrationNo, line.udiDi], '\n'),
    line.registrant || '–',
    line.manufacturer || '–',
    joinValues([line.batchNo, line.serialNo], '\n'),
    `${line.producedOn ?? '–'}\n${line.expiresOn ?? '不适用 No expiry'}`,
    line.storageConditions || '–',
    {text: `${-line.delta} ${line.unit}`, bold: true},
  ];
}

function buildHeading({documentNo, postedOn, orderNo, company}) {
  return {
    columnGap: 20,
    columns: [
      {
        stack: [
          {text: '随货同行单  Delivery note', style: 'title'},
          company.name,
        ],
      },
      {width: 'auto', ...buildField('单号 Note no.', documentNo)},
      {width: 'auto', ...buildField('订单号 Order no.', orderNo)},
      {width: 'auto', ...buildField('发货日期 Shipped on', postedOn)},
    ],
  };
}

function buildParties({company, counterparty, delivery}) {
  const buildLicenceField = party =>
    buildField(
      '证照编号 Licence and permit no.',
      joinValues([party.licenceNo, ...party.permitNumbers], '\n'),
    );
  return {
    layout: TABLE_LAYOUT,
    margin: [0, 8],
    table: {
      widths: [160, 170, 110, 160, 127],
      body: [
        [
          buildField('供货单位 Seller', company.name),
          buildField('地址 Address', company.address),
          buildField('电话 Phone', company.phone),
          buildLicenceField(company),
          buildField('承运单位 Carrier', delivery.carrier),
        ],
        [
          buildField('收货单位 Consignee', counterparty.name),
          buildField('收货地址 Delivery address', delivery.address),
          buildField(
            '联系方式 Contact',
            joinValues([delivery.contactName, delivery.contactPhone], '\n'),
          ),
          buildLicenceField(counterparty),
          buildField(
            '运输条件 Transport conditions',
            delivery.transportConditions ||
              '按各产品储运条件\nAs listed for each product',
          ),
        ],
      ],
    },
  };
}

function buildSignatures({userName, lines}) {
  const buildBlankField = label => ({text: label, style: 'label'});
  const totalQty = sumBy(lines, line => -line.delta);
  return {
    unbreakable: true,
    stack: [
      {
        text: `行数 Lines: ${lines.length}     合计数量 Total quantity: ${totalQty}`,
        style: 'number',
        bold: true,
        margin: [0, 6, 4, 8],
      },
      {
        layout: TABLE_LAYOUT,
        table: {
          widths: [160, 170, 170, 235],
          heights: 112,
          body: [
            [
              buildField('出库复核人 Checked and shipped by', userName),
              buildBlankField('收货人签字 Received by'),
              buildBlankField('到货时间、温度 Arrival time and temperature'),
              buildBlankField('供货单位出库印章 Dispatch seal'),
            ],
          ],
        },
      },
    ],
  };
}

/** The definition for `renderPdf`. It reads only the snapshot, so a reprint never changes. */
export function buildDeliveryNote(shipment) {
  return {
    title: `随货同行单 Delivery note ${shipment.documentNo}`,
    pageOrientation: 'landscape',
    content: [
      buildHeading(shipment),
      buildParties(shipment),
      {...buildTable(COLUMNS, shipment.lines.map(buildLineRow)), fontSize: 8},
      buildSignatures(shipment),
    ],
  };
}

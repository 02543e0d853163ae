import {formatYuan} from '../../rules/money.js';
import {buildField, buildTable} from '../documents/pdfLayout.js';
import {renderPdf} from '../documents/renderPdf.js';
import {getStatement} from './getStatement.js';

const SECTION_MARGIN = [0, 14, 0, 0];

const LABEL_BY_ENTRY_KIND = {
  order: '订单 Order',
  opening_balance: '期初欠款 Prior debt',
  return: '退货 Return',
  correction: '入库更正 Correction',
  close: '中止 Closed short',
  cancel: '取消 Cancellation',
  payment: '付款 Payment',
  refund: '退款 Refund',
  reversal: '冲销 Reversal',
};

const COUNTERPARTY_LABEL_BY_KIND = {
  sales: '客户 Customer',
  purchase: '供应商 Supplier',
};

const ENTRY_COLUMNS = [
  {header: '日期\nDate', width: 46},
  {header: '摘要\nDescription', width: 76},
  {header: '订单号\nOrder', width: 62},
  {header: '发票号 / 流水号\nInvoice / reference', width: 92},
  {header: '增加\nIncrease', width: 59, alignment: 'right'},
  {header: '减少\nDecrease', width: 59, alignment: 'right'},
  {header: '余额\nBalance', width: '*', alignment: 'right'},
];

function describeParty({name, address, phone}) {
  return [name, address, phone].filter(Boolean).join('\n');
}

function buildSummaryTable(statement) {
  const figures = [
    ['期初余额\nOpening balance', statement.openingBalanceFen],
    ['加：本期发生\nPlus charges', statement.chargedFen],
    ['减：退货及冲减\nLess credits', statement.creditedFen],
    ['减：付款净额\nLess net payments', statement.paidFen],
    ['期末余额\nClosing balance', statement.closingBalanceFen],
  ];
  return buildTable(
    figures.map(([header]) => ({header, width: '*', alignment: 'right'})),
    [figures.map(([, fen]) => ({text: formatYuan(fen), style: 'heading'}))],
  );
}

function buildBalanceRow(date, label, balanceFen) {
  const spannedCells = ['', '', '', ''];
  return [
    date,
    {text: label, bold: true, colSpan: 5},
    ...spannedCells,
    {text: formatYuan(balanceFen), bold: true},
  ];
}

function buildEntryTable(statement) {
  return buildTable(ENTRY_COLUMNS, [
    buildBalanceRow(
      statement.startOn,
      '期初余额 Opening balance',
      statement.openingBalanceFen,
    ),
    ...statement.entries.map(entry => [
      entry.postedOn,
      LABEL_BY_ENTRY_KIND[entry.kind],
      entry.orderNo,
      entry.note,
      entry.amountFen >= 0 ? formatYuan(entry.amountFen) : '',
      entry.amountFen < 0 ? formatYuan(-entry.amountFen) : '',
      formatYuan(entry.balanceFen),
    ]),
    buildBalanceRow(
      statement.endOn,
      '期末余额 Closing balance',
      statement.closingBalanceFen,
    ),
  ]);
}

export function describeClosingBalance({kind, endOn, closingBalanceFen}) {
  if (closingBalanceFen === 0) {
    return `截至 ${endOn}，双方往来余额为零。\nAs of ${endOn}, the balance is zero.`;
  }
  const amount = `¥${formatYuan(Math.abs(closingBalanceFen))}`;
  const isOwedToCompany =
    kind === 'sales' ? closingBalanceFen > 0 : closingBalanceFen < 0;
  return isOwedToCompany
    ? `截至 ${endOn}，贵单位应付我司 ${amount}。\nAs of ${endOn}, you owe us ${amount}.`
    : `截至 ${endOn}，我司应付贵单位 ${amount}。\nAs of ${endOn}, we owe you ${amount}.`;
}

function buildConfirmation(statement, company) {
  const buildSignature = name => ({
    width: 250,
    stack: [
      name,
      {text: '盖章 Seal', style: 'label', margin: [0, 4, 0, 36]},
      {
        text: '经办人 Signed ________________    日期 Date ________________',
        style: 'label',
      },
    ],
  });
  return {
    unbreakable: true,
    margin: SECTION_MARGIN,
    stack: [
      {text: describeClosingBalance(statement), bold: true},
      {
        text: '请核对后盖章回传；如有不符，请注明差异。Please check, seal and return this statement, noting any difference.',
        style: 'label',
        margin: [0, 4, 0, 18],
      },
      {
        columnGap: 20,
        columns: [company.name, statement.counterparty.name].map(
          buildSignature,
        ),
      },
    ],
  };
}

export async function getStatementPdf(context) {
  const {company, today} = context;
  const statement = await getStatement(context);
  const {kind, counterparty, startOn, endOn} = statement;
  const period = `${startOn} – ${endOn}`;

  const content = await renderPdf({
    title: `对账单 Statement ${period}`,
    content: [
      {text: '对账单 Statement of account', style: 'title'},
      {
        text: `币种：人民币元 Amounts in CNY    制表日期 Issued ${today}`,
        style: 'label',
      },
      {
        margin: SECTION_MARGIN,
        columnGap: 14,
        columns: [
          {
            ...buildField(
              COUNTERPARTY_LABEL_BY_KIND[kind],
              describeParty(counterparty),
            ),
            width: 190,
          },
          {
            ...buildField('出具单位 Issued by', describeParty(company)),
            width: 190,
          },
          buildField('对账期间 Period', period),
        ],
      },
      {...buildSummaryTable(statement), margin: SECTION_MARGIN},
      {...buildEntryTable(statement), fontSize: 8, margin: SECTION_MARGIN},
      buildConfirmation(statement, company),
    ],
  });
  return {content, fileName: `statement-${startOn}-${endOn}.pdf`};
}

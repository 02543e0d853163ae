import {booleanCell, defineLabels} from '../../spreadsheets/cellTypes.js';
import {defineColumn} from '../../spreadsheets/columns.js';
import {
  customerLayout,
  partnerLayout,
} from '../../spreadsheets/layouts/counterpartyLayouts.js';
import {
  openingBalanceLayout,
  openingStockLayout,
} from '../../spreadsheets/layouts/openingLayouts.js';
import {productLayout} from '../../spreadsheets/layouts/productLayout.js';
import {writeWorkbook} from '../../spreadsheets/writeWorkbook.js';

const LAYOUT_BY_RESOURCE = {
  products: productLayout,
  customers: customerLayout,
  partners: partnerLayout,
  'opening-stock': openingStockLayout,
  'opening-balances': openingBalanceLayout,
};

// Blank rows carry the text format, so that Excel keeps a typed 00123.
const FORMATTED_ROW_COUNT = 1000;

const FILE_SUFFIXES = defineLabels(' template', '导入模板');
const GUIDE_TITLES = defineLabels('How to fill in', '填写说明');
const GUIDE_COLUMNS = [
  defineColumn('label', 'Column | 列名'),
  defineColumn('isRequired', 'Required | 必填', booleanCell),
  defineColumn('hint', 'What to enter | 填写要求'),
];

export async function getImportTemplate({params, query: {language}}) {
  const {titles, columns} = LAYOUT_BY_RESOURCE[params.resource];
  const dataSheet = {
    name: titles[language],
    columns,
    records: Array(FORMATTED_ROW_COUNT).fill({}),
  };
  const guideSheet = {
    name: GUIDE_TITLES[language],
    columns: GUIDE_COLUMNS,
    records: columns.map(({labels, isRequired, type}) => ({
      label: labels[language],
      isRequired,
      hint: type.hint?.[language],
    })),
  };
  return {
    content: await writeWorkbook([dataSheet, guideSheet], language),
    fileName: `${titles[language]}${FILE_SUFFIXES[language]}.xlsx`,
  };
}

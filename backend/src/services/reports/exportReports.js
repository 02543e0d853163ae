import {EXPIRY_BUCKETS} from '../../rules/enums.js';
import {hasPermission} from '../../rules/permissions.js';
import {defineLabels} from '../../spreadsheets/cellTypes.js';
import {REPORT_LAYOUTS} from '../../spreadsheets/layouts/reportLayouts.js';
import {writeWorkbook} from '../../spreadsheets/writeWorkbook.js';
import {getAgeingReport} from '../finance/getAgeingReport.js';
import {getPipelineReport, rankLostReasons} from './pipelineReport.js';
import {
  getSalesReport,
  rankSalesByCustomer,
  rankSalesByProduct,
  rankSalesByRep,
  rankSalesBySpecialty,
} from './salesReport.js';
import {getStockReport, rankStockByProduct} from './stockReport.js';

// An export's query has no `limit`, so each ranking is complete.

/** A workbook with a sheet for each key of REPORT_LAYOUTS that has records. */
async function createReportFile({query}, titles, period, recordsByLayout) {
  const {language} = query;
  const sheets = Object.entries(recordsByLayout)
    .filter(([, records]) => records)
    .map(([layoutName, records]) => ({
      name: REPORT_LAYOUTS[layoutName].titles[language],
      columns: REPORT_LAYOUTS[layoutName].columns,
      records,
    }));
  return {
    content: await writeWorkbook(sheets, language),
    fileName: `${titles[language]} ${period}.xlsx`,
  };
}

export async function exportSalesReport(context) {
  const {period, months} = await getSalesReport(context);
  return createReportFile(context, defineLabels('Sales', '销售报表'), period, {
    salesByMonth: months.filter(month => month.isInPeriod),
    salesByRep:
      hasPermission(context.user, 'repSales.read') &&
      (await rankSalesByRep(context)).items,
    salesByCustomer: (await rankSalesByCustomer(context)).items,
    salesByProduct: (await rankSalesByProduct(context)).items,
    salesBySpecialty: (await rankSalesBySpecialty(context)).items,
  });
}

export async function exportPipelineReport(context) {
  const {period, openStages, closedStages, winPercent} =
    await getPipelineReport(context);
  const [won, lost] = closedStages;
  const titles = defineLabels('Pipeline', '商机报表');
  return createReportFile(context, titles, period, {
    stages: [...openStages, {...won, winPercent}, lost],
    lostReasons: (await rankLostReasons(context)).items,
  });
}

export async function exportStockReport(context) {
  const totalByView = await getStockReport(context);
  const titles = defineLabels('Stock value', '库存金额');
  return createReportFile(context, titles, context.today, {
    stockByExpiry: EXPIRY_BUCKETS.map(bucket => ({
      bucket,
      ...totalByView[bucket],
    })),
    stockByProduct: (await rankStockByProduct(context)).items,
  });
}

export async function exportAgeingReport(context) {
  const {counterparties} = await getAgeingReport(context);
  const {titles} = REPORT_LAYOUTS.ageing;
  return createReportFile(context, titles, context.today, {
    ageing: counterparties.map(row => ({...row, ...row.fenByBucket})),
  });
}

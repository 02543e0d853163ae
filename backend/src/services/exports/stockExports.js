import {desc, gt} from 'drizzle-orm';
import {batches} from '../../models/batches.js';
import {products} from '../../models/products.js';
import {stockMoves} from '../../models/stockMoves.js';
import {groupBy, indexById, sumBy} from '../../rules/collections.js';
import {getBlockReason, getSaleableQty} from '../../rules/saleableStock.js';
import {
  batchLayout,
  stockLayout,
  stockMoveLayout,
} from '../../spreadsheets/layouts/stockLayouts.js';
import {matchFields} from '../common/lists.js';
import {formatStockMoves} from '../stock/formatStockMoves.js';
import {createExportFile, createWorkbookFile} from './createExportFile.js';
import {describeProduct} from './describeProduct.js';
import {
  loadReferences,
  loadSelection,
  loadUserNamesById,
  matchInstantPeriod,
  matchParents,
  selectInChunks,
  selectRows,
} from './exportQueries.js';

/** The selected products, and on a second sheet their batches in stock. */
export async function exportStock(context) {
  const {today} = context;
  const productRows = await loadSelection(context, products);
  const productById = indexById(productRows);
  const batchRows = await selectRows(context, batches, {
    conditions: [
      matchParents(batches.productId, productRows),
      gt(batches.qtyOnHand, 0),
    ],
    orderBy: [batches.expiresOn, batches.batchNo, batches.serialNo],
  });
  const batchesByProductId = groupBy(
    batchRows.map(batch => ({
      ...batch,
      ...describeProduct(productById.get(batch.productId)),
      saleableQty: getSaleableQty(batch, today),
      blockReason: getBlockReason(batch, today),
    })),
    batch => batch.productId,
  );
  const getBatches = product => batchesByProductId.get(product.id) ?? [];
  const records = productRows.map(product => ({
    ...product,
    saleableQty: sumBy(getBatches(product), batch => batch.saleableQty),
    earliestExpiresOn: getBatches(product)[0]?.expiresOn,
  }));
  return createWorkbookFile(context, [
    {...stockLayout, records},
    {...batchLayout, records: productRows.flatMap(getBatches)},
  ]);
}

export async function exportStockMoves(context) {
  const {productId, batchId} = context.query;
  const rows = await selectRows(context, stockMoves, {
    conditions: [
      matchFields(stockMoves, {productId, batchId}),
      matchInstantPeriod(context, stockMoves.createdAt),
    ],
    orderBy: [desc(stockMoves.createdAt)],
  });
  const moves = await selectInChunks(rows, chunk =>
    formatStockMoves(context, chunk),
  );
  const productById = await loadReferences(
    context,
    products,
    rows,
    'productId',
  );
  const userNamesById = await loadUserNamesById(context);
  const records = moves.map(move => ({
    ...move,
    ...describeProduct(productById.get(move.productId)),
    userName: userNamesById.get(move.userId),
  }));
  return createExportFile(context, stockMoveLayout, records);
}

import {and, inArray, sql} from 'drizzle-orm';
import {batches} from '../../models/batches.js';
import {stockDocuments} from '../../models/stockMoves.js';
import {indexById} from '../../rules/collections.js';
import {getRecords, matchCompany} from '../common/records.js';

function selectDocumentHeaders(context, ids) {
  return context.db
    .select({
      id: stockDocuments.id,
      documentNo: stockDocuments.documentNo,
      postedOn: stockDocuments.postedOn,
      counterpartyName: sql`${stockDocuments.snapshot} -> 'counterparty' ->> 'name'`,
    })
    .from(stockDocuments)
    .where(
      and(
        matchCompany(context, stockDocuments),
        inArray(stockDocuments.id, ids),
      ),
    );
}

/** Names the document and batch of each move, which a device may not have cached. */
export async function formatStockMoves(context, moves) {
  const documentIds = moves.map(move => move.documentId);
  const batchIds = moves.map(move => move.batchId);
  const documentById = indexById(
    await selectDocumentHeaders(context, documentIds),
  );
  const batchById = await getRecords(context, batches, batchIds);
  return moves.map(move => {
    const {documentNo, postedOn, counterpartyName} = documentById.get(
      move.documentId,
    );
    const {batchNo, serialNo} = batchById.get(move.batchId);
    return {
      ...move,
      at: move.createdAt,
      documentNo,
      postedOn,
      counterpartyName,
      batchNo,
      serialNo,
    };
  });
}

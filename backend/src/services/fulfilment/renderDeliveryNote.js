import {ApiError} from '../../errors/ApiError.js';
import {buildDeliveryNote} from '../documents/deliveryNote.js';
import {renderPdf} from '../documents/renderPdf.js';
import {getStockDocument} from '../stock/stockDocumentQueries.js';

export async function renderDeliveryNote(context) {
  const stockDocument = await getStockDocument(context);
  const {documentNo, reason} = stockDocument;
  if (reason !== 'ship') {
    throw new ApiError(
      'not_found',
      `stock document ${documentNo} with reason ${reason} has no delivery note`,
    );
  }
  return {
    content: await renderPdf(buildDeliveryNote(stockDocument)),
    fileName: `${documentNo}.pdf`,
  };
}

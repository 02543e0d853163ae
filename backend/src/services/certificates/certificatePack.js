import {ApiError} from '../../errors/ApiError.js';
import {media} from '../../models/media.js';
import {buildPackEntries} from '../../rules/certificatePack.js';
import {getRecord} from '../common/records.js';
import {renderPdf} from '../documents/renderPdf.js';
import {convertToJpeg} from '../media/imageProcessing.js';
import {loadOrder} from '../orders/orderQueries.js';
import {buildPackDocument} from './certificatePackLayout.js';
import {loadTrade} from './orderCompliance.js';

const MAX_SCAN_COUNT = 100;
const PAGE_IMAGE_OPTIONS = {edgePixels: 1600, quality: 72};

async function loadPack(context) {
  const order = await loadOrder(context, context.params.id);
  const trade = await loadTrade(context, order);
  return {
    orderNo: order.orderNo,
    counterpartyName: trade.counterparty.name,
    entries: buildPackEntries(trade),
  };
}

/** One at a time, so that only one full-size image is in memory. */
async function loadPageImages(context, keys) {
  const dataUriByKey = {};
  for (const key of new Set(keys)) {
    const {content} = await getRecord(context, media, key);
    const jpeg = await convertToJpeg(content, PAGE_IMAGE_OPTIONS);
    dataUriByKey[key] = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  }
  return dataUriByKey;
}

export async function getCertificatePackContents(context) {
  const {orderNo, entries} = await loadPack(context);
  return {orderNo, entries};
}

export async function getCertificatePack(context) {
  const pack = await loadPack(context);
  const keys = pack.entries.flatMap(entry => entry.imageKeys);
  if (keys.length > MAX_SCAN_COUNT) {
    throw new ApiError(
      'certificate_pack_too_large',
      `scanCount ${keys.length} exceeds maxScanCount ${MAX_SCAN_COUNT}`,
      {scanCount: keys.length, maxScanCount: MAX_SCAN_COUNT},
    );
  }
  const content = await renderPdf({
    ...buildPackDocument({
      ...pack,
      companyName: context.company.name,
      today: context.today,
    }),
    images: await loadPageImages(context, keys),
  });
  return {content, fileName: `${pack.orderNo}-certificates.pdf`};
}

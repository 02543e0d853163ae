import {products} from '../../models/products.js';
import {groupBy, indexById} from '../../rules/collections.js';
import {selectRegistration} from '../../rules/compliance.js';
import {normalizeText} from '../../spreadsheets/cellText.js';
import {matchCompany} from '../common/records.js';
import {lockProducts} from '../stock/stockLocks.js';

/** Locks the products that `rows` name, and returns `findProduct(sku)`. */
export async function lockProductsBySku(context, rows) {
  const storedSkus = await context.db
    .select({id: products.id, sku: products.sku})
    .from(products)
    .where(matchCompany(context, products));
  // The exact spelling comes last, so it wins over a normalized one.
  const idBySku = new Map([
    ...storedSkus.map(({id, sku}) => [normalizeText(sku), id]),
    ...storedSkus.map(({id, sku}) => [sku, id]),
  ]);
  const findId = sku => idBySku.get(sku) ?? idBySku.get(normalizeText(sku));
  const productById = await lockProducts(
    context,
    rows.map(row => findId(row.values.sku)).filter(Boolean),
  );
  return sku => productById.get(findId(sku));
}

/** Returns `getCertificates(product)`: its own, and its linked renewal chain. */
export function indexProductCertificates(certificates) {
  const certificateById = indexById(certificates);
  const byProductId = groupBy(certificates, ({productId}) => productId);
  const byChainId = groupBy(certificates, ({chainId}) => chainId);
  return ({id, certificateId}) => [
    ...(byProductId.get(id) ?? []),
    ...(byChainId.get(certificateById.get(certificateId)?.chainId) ?? []),
  ];
}

export function getProductName({sku, name}) {
  return `${name} · ${sku}`;
}

export function reportProductChecks(
  {today},
  report,
  row,
  {product, certificates},
) {
  const {status} = selectRegistration(product, certificates, today);
  report.addTradeChecks(row, {
    recordType: 'product',
    id: product.id,
    name: getProductName(product),
    checks: [
      {requirement: 'registration', status},
      {
        requirement: 'classification',
        status: product.deviceClass ? 'valid' : 'missing',
      },
    ],
  });
}

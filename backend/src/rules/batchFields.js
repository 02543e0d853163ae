import {createFieldError} from '../errors/ApiError.js';

// Unlike a receipt, these rules accept expired goods: they are already here.

/** `pathPrefix` locates the fields in the request, such as `lines.0.`. */
export function assertBatchDates(
  {product, producedOn, expiresOn},
  today,
  pathPrefix = '',
) {
  if (producedOn !== null && producedOn > today) {
    throw createFieldError(
      `${pathPrefix}producedOn`,
      'in_future',
      `producedOn ${producedOn} is after today, ${today}`,
    );
  }
  if (expiresOn === null && product.hasExpiry) {
    throw createFieldError(
      `${pathPrefix}expiresOn`,
      'required',
      `sku ${product.sku} requires expiresOn`,
    );
  }
  if (expiresOn && producedOn && expiresOn <= producedOn) {
    throw createFieldError(
      `${pathPrefix}expiresOn`,
      'not_after_start',
      `expiresOn ${expiresOn} is not after producedOn ${producedOn}`,
    );
  }
}

export function assertSerialQty(serialNo, qty, fieldPath) {
  if (serialNo && qty > 1) {
    throw createFieldError(
      fieldPath,
      'too_large',
      `serialNo ${serialNo} is one unit, not ${qty}`,
    );
  }
}

export function assertBatchEntry(entry, today, pathPrefix) {
  const {product, serialNo, qty} = entry;
  assertBatchDates(entry, today, pathPrefix);
  if (product.isSerialized && !serialNo) {
    throw createFieldError(
      `${pathPrefix}serialNo`,
      'required',
      `sku ${product.sku} requires serialNo`,
    );
  }
  assertSerialQty(serialNo, qty, `${pathPrefix}qty`);
}

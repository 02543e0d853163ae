import {ApiError} from './ApiError';

export const MAX_EXPORT_ROW_COUNT = 20_000;

/** The request body that selects `records` for an export. */
export function createSelectionBody(records) {
  if (records.length > MAX_EXPORT_ROW_COUNT) {
    throw new ApiError(
      'export_too_large',
      `rowCount ${records.length} exceeds maxRowCount ${MAX_EXPORT_ROW_COUNT}`,
      {details: {maxRowCount: MAX_EXPORT_ROW_COUNT}},
    );
  }
  return {ids: records.map(record => record.id)};
}

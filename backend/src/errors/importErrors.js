export const importErrors = {
  too_many_rows: 413,
  workbook_too_large: 413,
  legacy_workbook: 415,
  unreadable_spreadsheet: 415,
  empty_spreadsheet: 422,
  unclosed_quote: 422,
  wrong_encoding: 422,
};

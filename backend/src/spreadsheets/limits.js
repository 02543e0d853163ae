export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_MEGABYTES = 60;
export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 200;

/** The header is one of this many first rows that are not blank. */
export const HEADER_SEARCH_ROW_COUNT = 30;

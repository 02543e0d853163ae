import {unzipSync, zipSync} from 'fflate';

const SHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
const STYLES_PATH = 'xl/styles.xml';
const ERROR_CELL_TYPE = /(<c\s[^<>]*\bt=)"e"/g;
const INTEGER_CELL = /<c r="(\w+)" s="(\d+)"(?: t="n")?><v>(\d{1,15})<\/v>/g;

// Latin-1 keeps every byte as it is, and the patterns are ASCII.
function readXml(content = new Uint8Array()) {
  return Buffer.from(
    content.buffer,
    content.byteOffset,
    content.length,
  ).toString('latin1');
}

function getFormatId(tag) {
  return tag.match(/numFmtId="(\d+)"/)?.[1];
}

/** For each cell style, the digit count of a format such as 00000, or undefined. */
function getPaddedLengths(stylesXml) {
  const formatTags = stylesXml.match(/<numFmt\s[^<>]*>/g) ?? [];
  const lengthByFormatId = new Map(
    formatTags.map(tag => [
      getFormatId(tag),
      tag.match(/formatCode="(0{2,30})"/)?.[1].length,
    ]),
  );
  const [, cellStylesXml = ''] = stylesXml.split('cellXfs');
  const styleTags = cellStylesXml.match(/<xf\b[^<>]*>/g) ?? [];
  return styleTags.map(tag => lengthByFormatId.get(getFormatId(tag)));
}

function restoreCells(sheetXml, paddedLengths) {
  return sheetXml
    .replaceAll(ERROR_CELL_TYPE, '$1"str"')
    .replaceAll(INTEGER_CELL, (cellXml, address, styleIndex, digits) =>
      paddedLengths[styleIndex]
        ? `<c r="${address}" t="str"><v>${digits.padStart(paddedLengths[styleIndex], '0')}</v>`
        : cellXml,
    );
}

/**
 * read-excel-file reads #N/A as a blank cell, and a number that is displayed as
 * 00123 as 123. Returns the workbook with such cells changed to their text.
 */
export function restoreDisplayedText(bytes) {
  const entries = unzipSync(bytes, {
    filter: ({name}) => /\.(xml|rels)$/.test(name),
  });
  const paddedLengths = getPaddedLengths(readXml(entries[STYLES_PATH]));
  const hasPadding = paddedLengths.some(Boolean);
  const affectedPaths = Object.keys(entries).filter(
    path =>
      SHEET_PATH.test(path) &&
      (hasPadding || readXml(entries[path]).includes('t="e"')),
  );
  for (const path of affectedPaths) {
    entries[path] = Buffer.from(
      restoreCells(readXml(entries[path]), paddedLengths),
      'latin1',
    );
  }
  return affectedPaths.length > 0 ? zipSync(entries, {level: 0}) : bytes;
}

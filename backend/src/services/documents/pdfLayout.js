const TEXT_COLOR = '#1F2637';
const SECONDARY_COLOR = '#525B70';
const BORDER_COLOR = '#B8BFCE';
const HEADER_FILL_COLOR = '#EEF1F7';

export const DEFAULT_STYLE = {
  font: 'NotoSansSC',
  fontSize: 9,
  color: TEXT_COLOR,
};

export const STYLES = {
  title: {fontSize: 17, bold: true},
  heading: {fontSize: 11, bold: true},
  label: {fontSize: 7.5, color: SECONDARY_COLOR},
  tableHeader: {fontSize: 7.5, bold: true, fillColor: HEADER_FILL_COLOR},
  number: {alignment: 'right'},
};

export const TABLE_LAYOUT = {
  hLineWidth: () => 0.5,
  vLineWidth: () => 0.5,
  hLineColor: () => BORDER_COLOR,
  vLineColor: () => BORDER_COLOR,
  paddingTop: () => 3,
  paddingBottom: () => 3,
};

/**
 * A table whose header repeats on every page. A column is `{header, width,
 * alignment?}`; a cell is a string or a pdfmake node. Give user text a numeric
 * width, since a `*` column grows past the page to fit its longest word.
 */
export function buildTable(columns, rows) {
  const headerRow = columns.map(({header}) => ({
    text: header,
    style: 'tableHeader',
  }));
  const body = [headerRow, ...rows].map(row =>
    row.map((cell, index) => ({
      alignment: columns[index].alignment,
      ...(typeof cell === 'string' ? {text: cell} : cell),
    })),
  );
  return {
    layout: TABLE_LAYOUT,
    table: {
      headerRows: 1,
      dontBreakRows: true,
      widths: columns.map(column => column.width),
      body,
    },
  };
}

/** A small `label` above its `value`; an empty value prints a dash. */
export function buildField(label, value) {
  return {stack: [{text: label, style: 'label'}, {text: value || '–'}]};
}

export function buildPageFooter(title, pageNumber, pageCount) {
  return {
    style: 'label',
    margin: [36, 14, 36, 0],
    columns: [
      {text: title},
      {
        text: `第 ${pageNumber} 页，共 ${pageCount} 页  Page ${pageNumber} of ${pageCount}`,
        width: 'auto',
      },
    ],
  };
}

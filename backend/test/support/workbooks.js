import readExcelFile from 'read-excel-file/node';

/** Returns each sheet of `file`, a Buffer or a path, as `{header: cell}` objects. */
export async function readWorkbook(file) {
  const sheets = await readExcelFile(file);
  return sheets.map(({data: [headers, ...rows]}) =>
    rows.map(row =>
      Object.fromEntries(headers.map((header, index) => [header, row[index]])),
    ),
  );
}

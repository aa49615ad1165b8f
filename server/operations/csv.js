import Papa from 'papaparse';

// Text that a spreadsheet would evaluate. A plain negative number is not.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r\n＝＋－＠]/;

/**
 * Builds a file for `sendFile`. `columns` maps each heading to a function from
 * a row to its cell. Without the byte order mark, Excel would not read UTF-8.
 */
export function buildCsvFile({name, columns, rows}) {
  const cellGetters = Object.values(columns);
  const text = Papa.unparse(
    [
      Object.keys(columns),
      ...rows.map(row => cellGetters.map(getCell => getCell(row))),
    ],
    {escapeFormulae: FORMULA_PATTERN},
  );
  return {
    name,
    contentType: 'text/csv; charset=utf-8',
    bytes: Buffer.from(Papa.BYTE_ORDER_MARK + text),
  };
}

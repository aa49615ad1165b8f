import Papa from 'papaparse';

// Text that a spreadsheet would evaluate. A plain negative number is not.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r\n＝＋－＠]/;

const formatLines = cellRows =>
  Papa.unparse(cellRows, {escapeFormulae: FORMULA_PATTERN});

function toCells(columns, rows) {
  const cellGetters = Object.values(columns);
  return rows.map(row => cellGetters.map(getCell => getCell(row)));
}

/**
 * Builds a file for `sendFile`. `columns` maps each heading to a function from
 * a row to its cell. Without the byte order mark, Excel would not read UTF-8.
 */
export function buildCsvFile({name, columns, rows}) {
  return {
    name,
    contentType: 'text/csv; charset=utf-8',
    bytes: Buffer.from(
      Papa.BYTE_ORDER_MARK +
        formatLines([Object.keys(columns), ...toCells(columns, rows)]),
    ),
  };
}

/** Yields the bytes that `buildCsvFile` would build, one of `batches` of rows at a time. */
export async function* generateCsvChunks({columns, batches}) {
  yield buildCsvFile({columns, rows: []}).bytes;
  for await (const rows of batches) {
    yield Buffer.from(`\r\n${formatLines(toCells(columns, rows))}`);
  }
}

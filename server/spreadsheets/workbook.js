import {read, utils} from '@e965/xlsx';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {assertCellCount} from './limits.js';
import {createCellFormatter} from './numberFormats.js';

const READ_OPTIONS = {
  type: 'buffer',
  // Otherwise HTML's 05/01/2027 becomes 1 May, and 000123 becomes 123.
  raw: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

function parseWorkbook(bytes) {
  try {
    // SheetJS modifies both of its arguments.
    return read(Buffer.from(bytes), {...READ_OPTIONS});
  } catch (cause) {
    const code = /password|encrypt/i.test(cause.message)
      ? 'workbook_protected'
      : 'unreadable_workbook';
    throw new Refusal(code, {}, {cause});
  }
}

/** `amountRows` is sparse: it holds the cells that read differently as an amount. */
function buildGrid(worksheet, formatCell, addToCellCount) {
  const rows = [];
  const amountRows = [];
  for (const address of Object.keys(worksheet)) {
    const {text, amountText = text} = address.startsWith('!')
      ? {}
      : formatCell(worksheet[address]);
    if (!text) {
      continue;
    }
    const {r: rowIndex, c: columnIndex} = utils.decode_cell(address);
    while (rows.length <= rowIndex) {
      addToCellCount();
      rows.push([]);
    }
    while (rows[rowIndex].length <= columnIndex) {
      addToCellCount();
      rows[rowIndex].push('');
    }
    rows[rowIndex][columnIndex] = text;
    if (amountText !== text) {
      amountRows[rowIndex] ??= {};
      amountRows[rowIndex][columnIndex] = amountText;
    }
  }
  return {rows, amountRows};
}

/** Returns the sheets of a workbook in any format that SheetJS reads. */
export function readWorkbookSheets(bytes) {
  const {SheetNames, Sheets, Workbook} = parseWorkbook(bytes);
  const formatCell = createCellFormatter(Workbook?.WBProps?.date1904);
  let cellCount = 0;
  function addToCellCount() {
    cellCount += 1;
    assertCellCount(cellCount);
  }

  return SheetNames.map((name, index) => {
    // SheetJS omits a sheet that it fails to parse.
    if (!Sheets[name]) {
      throw new Refusal('unreadable_workbook');
    }
    return {
      name,
      isHidden: Boolean(Workbook?.Sheets?.[index]?.Hidden),
      ...buildGrid(Sheets[name], formatCell, addToCellCount),
    };
  });
}

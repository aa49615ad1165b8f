import {LAWFUL_GST_RATES} from '@kaambahi/domain/gst/rates';
import {getItemSchema} from '@kaambahi/domain/schemas/items';
import _ from 'lodash';
import {quoteText, RowError} from '../../spreadsheets/cells.js';
import {buildRecord} from '../records.js';
import {assertRupees} from './currencies.js';
import {getDefaultKind, readItemFields, readUnitPrice} from './itemRow.js';
import {
  listRecords,
  MissingDefaultError,
  planRecord,
  planRows,
  skipRow,
  summariseOutcomes,
} from './plan.js';
import {clearPlaceholders, parseFields, toSingleLine} from './values.js';

const DEFAULT_UNIT = 'unit';
const LABELS = {
  name: 'Item name',
  unit: 'Unit',
  unitPrice: 'Price',
  hsnSac: 'HSN/SAC',
};

// Punctuation is kept, because "Pipe 1.5" is not "Pipe 15".
const toItemKey = name => toSingleLine(name).normalize().toLowerCase();

function findItem(itemsByKey, name) {
  if (!name) {
    throw new RowError('Item name is missing.');
  }
  const [item, ...others] = itemsByKey.get(toItemKey(name)) ?? [];
  if (others.length > 0) {
    throw new RowError(
      `${others.length + 1} items are named ${quoteText(name)}. Give each its own name.`,
    );
  }
  return item;
}

function readItem(cells, stored, {knownRates, fallbackRate}) {
  const defaults = {
    name: toSingleLine(cells.name),
    kind: getDefaultKind(cells.hsnSac),
    unit: DEFAULT_UNIT,
    gstRate: fallbackRate,
  };
  const item = {...(stored ?? defaults), ...readItemFields(cells, knownRates)};
  if (!item.gstRate) {
    throw new MissingDefaultError(
      `${quoteText(item.name)} has no GST rate.`,
      'defaultGstRate',
    );
  }
  const unitPrice = readUnitPrice(cells, item.gstRate) ?? item.unitPrice;
  return parseFields(getItemSchema(stored), {...item, unitPrice}, LABELS);
}

export function planItems(
  context,
  {rows, layout},
  {organisation, items, defaultGstRate},
) {
  const itemsByKey = new Map(
    Object.entries(_.groupBy(items, item => toItemKey(item.name))),
  );
  const rates = {
    knownRates: [...LAWFUL_GST_RATES, ...organisation.taxRates],
    fallbackRate: defaultGstRate ?? (organisation.gstin ? null : '0'),
  };
  const rowsById = new Map();

  const outcomes = planRows(rows, ({row, cells: rawCells}) => {
    const cells = clearPlaceholders(rawCells);
    if (!_.some(cells)) {
      return skipRow('Has no item details.');
    }
    assertRupees(cells.currency);
    const stored = findItem(itemsByKey, cells.name);
    const record = buildRecord(context, readItem(cells, stored, rates));
    const outcome = planRecord({row, stored, record}, rowsById);
    itemsByKey.set(toItemKey(record.name), [record]);
    return outcome;
  });
  return {
    report: {...summariseOutcomes(outcomes), layout},
    records: listRecords(outcomes),
  };
}

import _ from 'lodash';

// The "sources" of a note's line are the invoice lines that it credits.

// From the closest match to the loosest. A line must have the first field of a match.
const MATCH_FIELDS = [
  ['description', 'gstRate', 'hsnSac', 'unitPrice'],
  ['description', 'gstRate', 'hsnSac'],
  ['description', 'gstRate', 'unitPrice'],
  ['description', 'gstRate'],
  ['itemId', 'gstRate'],
  ['hsnSac', 'gstRate', 'unitPrice'],
];

export const toMatchKey = (line, fields) => JSON.stringify(_.at(line, fields));

/** Returns `findSources(noteLine)`, which gives one shared array for each match, or undefined. */
export function createSourceFinder(invoiceLines) {
  const finders = MATCH_FIELDS.map(fields => {
    const groups = _.groupBy(invoiceLines, line => toMatchKey(line, fields));
    return line => line[fields[0]] && groups[toMatchKey(line, fields)];
  });
  return line => finders.map(findGroup => findGroup(line)).find(Boolean);
}

/** A note of release 1.0.0 has no `returnedQty`, so its lines at the invoice's price count as returns. */
export function getReturnedQty(line, sources) {
  const hasInvoicePrice = _.some(sources, {unitPrice: line.unitPrice});
  return line.returnedQty ?? (hasInvoicePrice ? line.qty : '0');
}

import assert from 'node:assert/strict';
import {DomUtils, parseDocument} from 'htmlparser2';
import _ from 'lodash';

// Reads Tally's import format. It counts in integer paise, with debits positive, and imports no product code.

const listChildren = (element, name) => _.filter(element.children, {name});

const readText = (element, name) =>
  DomUtils.textContent(listChildren(element, name));

function readPaise(element) {
  const text = readText(element, 'AMOUNT');
  assert.match(text, /^-?\d+\.\d\d$/);
  return -Number(text.replace('.', ''));
}

const findElements = (bytes, name) =>
  DomUtils.getElementsByTagName(
    name,
    parseDocument(new TextDecoder('utf-16le').decode(bytes), {xmlMode: true}),
  );

function readEntry(element) {
  const paise = readPaise(element);
  const bills = listChildren(element, 'BILLALLOCATIONS.LIST').map(bill => ({
    name: readText(bill, 'NAME'),
    type: readText(bill, 'BILLTYPE'),
    paise: readPaise(bill),
  }));
  assert.equal(readText(element, 'ISDEEMEDPOSITIVE'), paise > 0 ? 'Yes' : 'No');
  assert.ok(bills.length === 0 || _.sumBy(bills, 'paise') === paise);
  return {ledger: readText(element, 'LEDGERNAME'), paise, bills};
}

/** Fails on a voucher that Tally would refuse as unbalanced. */
export const readVouchers = bytes =>
  findElements(bytes, 'VOUCHER').map(element => {
    const entries = listChildren(element, 'ALLLEDGERENTRIES.LIST').map(
      readEntry,
    );
    assert.equal(_.sumBy(entries, 'paise'), 0, readText(element, 'NARRATION'));
    return {
      id: element.attribs.REMOTEID,
      type: element.attribs.VCHTYPE,
      narration: readText(element, 'NARRATION'),
      entries,
    };
  });

export const readLedgerNames = bytes =>
  _.map(findElements(bytes, 'LEDGER'), 'attribs.NAME');

const sumNonZero = (rows, field) =>
  _.pickBy(
    _.mapValues(_.groupBy(rows, field), group => _.sumBy(group, 'paise')),
  );

/** Imports `files` in order, a voucher replacing any with its id. Returns the non-zero `ledgers` and named `bills`. */
export function replayVouchers(files) {
  const entries = _.flatMap(
    _.keyBy(files.flatMap(readVouchers), 'id'),
    'entries',
  );
  return {
    ledgers: sumNonZero(entries, 'ledger'),
    bills: sumNonZero(_.filter(_.flatMap(entries, 'bills'), 'name'), 'name'),
  };
}

import {toClientKey} from '@kaambahi/domain/clients';
import {
  isGreater,
  isPositive,
  subtractMoney,
  sumMoney,
  ZERO,
} from '@kaambahi/domain/money';
import _ from 'lodash';
import {
  findAmount,
  findSignedAmount,
  parseSide,
  quoteText,
  toKeyword,
} from '../../spreadsheets/cells.js';
import {TOTAL_REASON} from '../../spreadsheets/rows.js';
import {explainOtherGroup} from './clientRow.js';
import {parseStatus, parseType} from './invoiceTerms.js';
import {clearPlaceholders} from './values.js';

const TEXT_FIELDS = [
  'number',
  'name',
  'date',
  'dueDate',
  'type',
  'status',
  'side',
];
const TOTAL_WORD = /\b(sub)?totals?\b/i;
const SUM_LABEL = /total|outstanding|balance|receivable|\bdue|\bsum\b/i;
const CANCELLED_NAME = /^\W*cancell?ed\W*$/i;

export const isOnAccount = ({number}) =>
  ['onaccount', 'advance'].includes(toKeyword(number));

const hasFigure = ({total, balance, credit}) =>
  /[1-9]/.test(total + balance + credit);

const hasOnlyFigures = cells =>
  hasFigure(cells) && !cells.number && !cells.name && !cells.date;

/** Where an invoice's cells are merged over its lines, later lines have only a description and amounts. */
const isUnnumberedLine = ({cells, texts}) =>
  hasOnlyFigures(cells) &&
  texts.some(text => /\p{L}{3}/u.test(text) && !findAmount(text.trim())) &&
  !texts.some(text => SUM_LABEL.test(text));

/** Returns `isSumOfOthers(cells)`, which finds a total that has no label. */
function createSumFinder(rows) {
  const getFigure = ({balance, total}) =>
    findSignedAmount(balance || total, 'credit') ?? ZERO;
  const getSum = _.once(() =>
    sumMoney(rows.map(({cells}) => getFigure(cells))),
  );
  return cells =>
    subtractMoney(getSum(), getFigure(cells)) === getFigure(cells);
}

function isTotal(cells) {
  const [label, ...others] = _.compact([cells.number, cells.name, cells.date]);
  return (
    hasFigure(cells) &&
    others.length === 0 &&
    (!label || TOTAL_WORD.test(label))
  );
}

const isNote = cells =>
  _.compact([cells.number, cells.name, cells.date, hasFigure(cells)]).length <=
  1;

function readStatus({type, name, status, balance, paid}) {
  if (/cancel/i.test(type) || CANCELLED_NAME.test(name)) {
    return 'void';
  }
  // Tally books a counter sale to its Cash ledger.
  if (toKeyword(name) === 'cash' && !status && !balance && !paid) {
    return 'paid';
  }
  const isSettled = findAmount(balance)?.amount === ZERO;
  return parseStatus(status) ?? (isSettled ? 'paid' : null);
}

/** A debit note adds to a client's debt, or returns goods to a supplier. */
function createTypeReader(rows) {
  const collectParties = matchesType =>
    _.once(
      () =>
        new Set(
          rows
            .filter(({cells}) => matchesType(cells.type))
            .map(({cells}) => toClientKey(cells.name)),
        ),
    );
  const getBuyers = collectParties(type => parseType(type) === 'sale');
  const getSuppliers = collectParties(type => /purchase/i.test(type));

  return function readType({type: text, name, balance}) {
    const type = parseType(text);
    if (type === 'receipt') {
      return /[1-9]/.test(balance) ? 'advance' : 'other';
    }
    if (type !== 'debit_note' && type !== 'credit_note') {
      return type;
    }
    const isSupplier = getSuppliers().has(toClientKey(name));
    const isBuyer = getBuyers().has(toClientKey(name));
    if (isSupplier && !isBuyer) {
      return 'other';
    }
    if (type === 'credit_note') {
      return type;
    }
    return !isSupplier && isBuyer ? 'sale' : null;
  };
}

function hasCreditSign({type, side, total, balance, credit}) {
  const isNegative = amount => isGreater(ZERO, amount ?? ZERO);
  const signedBalance = findSignedAmount(balance, 'credit');
  // A sales ledger shows every sale as a credit.
  if (type && signedBalance === null) {
    return isNegative(findAmount(total)?.amount);
  }
  const amount = signedBalance ?? findSignedAmount(total, 'credit');
  return (
    parseSide(side) === 'credit' ||
    isNegative(amount) ||
    (!isPositive(amount ?? ZERO) && /[1-9]/.test(credit))
  );
}

function classifyRow(row, {readType, isSumOfOthers, findAnswer}) {
  const {cells} = row;
  const known = {type: readType(cells), status: readStatus(cells)};
  if (isUnnumberedLine(row) && !isSumOfOthers(cells)) {
    return {kind: 'line'};
  }
  if (isTotal(cells)) {
    return {isTotal: true, skipReason: TOTAL_REASON};
  }
  if (isNote(cells) && known.status !== 'void') {
    return {skipReason: 'Is a heading or a note, not an invoice.'};
  }
  const groupReason = explainOtherGroup(cells);
  if (groupReason) {
    return {kind: 'other', skipReason: groupReason};
  }

  const unknownFields = Object.keys(_.pickBy(known, _.isNull));
  const {type, status} = _.mapValues(
    known,
    (meaning, field) => meaning ?? findAnswer(field, cells[field]),
  );
  if (type === 'other') {
    return {
      kind: 'other',
      unknownFields: _.without(unknownFields, 'status'),
      skipReason: `${quoteText(cells.type)} for ${quoteText(cells.name)} is not a sale.`,
    };
  }
  const isAdvance =
    type === 'sale' && (isOnAccount(cells) || hasCreditSign(cells));
  return {
    kind: isAdvance ? 'advance' : (type ?? 'unknown'),
    status,
    unknownFields,
  };
}

/**
 * Adds what each row is. `kind` is sale, credit_note, advance, line, other or unknown, and is
 * absent for a note or a total. `status` is null while unknown. `unknownFields` are those
 * whose meaning only the user can give.
 */
export function classifyRows(rows, findAnswer) {
  const readers = {
    readType: createTypeReader(rows),
    isSumOfOthers: createSumFinder(rows),
    findAnswer,
  };
  return rows.map(rawRow => {
    if (rawRow.skipReason) {
      return rawRow;
    }
    const texts = clearPlaceholders(_.pick(rawRow.cells, TEXT_FIELDS));
    const row = {...rawRow, cells: {...rawRow.cells, ...texts}};
    const classification = classifyRow(row, readers);
    // A damaged row is refused whatever it seems to be.
    return row.problem
      ? {...row, kind: classification.kind}
      : {...row, ...classification};
  });
}

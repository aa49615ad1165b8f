import {MEANINGS} from '@kaambahi/domain/imports/meanings';
import _ from 'lodash';
import {toKeyword} from '../../spreadsheets/cells.js';
import {toSingleLine} from './values.js';

const MAX_QUESTION_COUNT = 25;
const MAX_TERM_LENGTH = 40;

// The first match wins. `debit_note` and `receipt` depend on the rest of the row.
const TYPE_PATTERNS = [
  [
    'other',
    /purchase|order|proforma|estimate|quot|challan|deliverynote|refund/,
  ],
  ['credit_note', /creditnote|creditmemo|sales?return/],
  ['debit_note', /debitnote/],
  ['receipt', /receipt|paymentin|(customer|invoice)payment|paymentreceived/],
  ['advance', /^(customer)?advance(payment|received)?$/],
  [
    'other',
    /payment|journal|contra$|expense|stock|payroll|memorandum|transfer/,
  ],
  [null, /return|vendor|supplier|inward/],
  ['sale', /sale|invoice|billofsupply/],
];

const PAYMENT_METHOD =
  '((by|via|through|in)?(cash|cheque|chq|upi|neft|rtgs|imps|bank|banktransfer|card|online)\\d*)';
const PAYMENT_DATE = '(on\\d+([a-z]{3,9}\\d*)?)';

// Each matches a whole status, so that "Paid partly" or "Paid, cheque bounced" is never paid.
const STATUS_PATTERNS = [
  [
    'paid',
    `(fully|full|payment)?(paid|closed|settled|received|cleared|used)(infull|fully)?${PAYMENT_METHOD}?${PAYMENT_DATE}?`,
  ],
  [
    'partially_paid',
    '(paid|received)?(in)?(part|partly|partial|partially)(paid|payment|received|settled|used)?',
  ],
  [
    'unpaid',
    '(un|not)(paid|used|received)|(payment)?(pending|due|outstanding|awaited)|open|sent|viewed|issued|approved|not(yet)?due|overdue((by)?\\d+days?)?|due(in\\d+days?|today)|awaitingpayment',
  ],
  ['draft', 'draft|pendingapproval'],
  ['void', 'void(ed)?|cancel(l?ed)?|deleted|writtenoff|writeoff'],
].map(([meaning, source]) => [meaning, new RegExp(`^(${source})$`)]);

function matchTerm(patterns, text) {
  const keyword = toKeyword(text);
  return patterns.find(([, pattern]) => pattern.test(keyword))?.[0] ?? null;
}

/** Returns what a voucher type means, or null if it is unknown. */
export const parseType = text =>
  text ? matchTerm(TYPE_PATTERNS, text) : 'sale';

/** Returns what a status means, or null if it is unknown. */
export const parseStatus = text =>
  text ? matchTerm(STATUS_PATTERNS, text) : 'unpaid';

const formatTerm = text =>
  _.truncate(toSingleLine(text), {length: MAX_TERM_LENGTH});

const toTermKey = (field, text) => `${field}:${formatTerm(text).toLowerCase()}`;

/** Returns `findAnswer(field, text)`, which looks a term up in the request's `meanings`. */
export function createAnswerFinder(meanings = {}) {
  const answersByKey = new Map(
    Object.entries(meanings).flatMap(([field, answers]) =>
      Object.entries(answers).map(([text, answer]) => [
        toTermKey(field, text),
        answer,
      ]),
    ),
  );
  return (field, text) => answersByKey.get(toTermKey(field, text)) ?? null;
}

/** Lists a question for each distinct term in the `unknownFields` of `rows`, commonest first. */
export function listQuestions(rows, findAnswer) {
  const terms = rows.flatMap(({row, cells, unknownFields = []}) =>
    unknownFields.map(field => ({row, field, text: cells[field]})),
  );
  const groups = _.groupBy(terms, ({field, text}) => toTermKey(field, text));
  const questions = Object.values(groups).map(group => {
    const [{row, field, text}] = group;
    return {
      field,
      value: formatTerm(text),
      firstRow: row,
      rowCount: group.length,
      choices: MEANINGS[field],
      answer: findAnswer(field, text),
    };
  });
  return _.take(_.orderBy(questions, 'rowCount', 'desc'), MAX_QUESTION_COUNT);
}

import _ from 'lodash';
import {isWellFormedGstin} from './gstin.js';
import {isReportableCode} from './hsnCodes.js';
import {LAWFUL_GST_RATES} from './rates.js';

const BUYER_CHECKS = {
  buyer_gstin_mistyped: ({buyerGstin}) => !isWellFormedGstin(buyerGstin),
  buyer_gstin_own: ({buyerGstin, sellerGstin}) => buyerGstin === sellerGstin,
};

const LINE_CHECKS = {
  hsn_missing: ({hsnSac}, {buyerGstin}) => !hsnSac && buyerGstin,
  hsn_omitted: ({hsnSac}, {buyerGstin}) => !hsnSac && !buyerGstin,
  hsn_supplied: ({isCodeSupplied}) => isCodeSupplied,
  hsn_length: ({hsnSac}) => hsnSac && !isReportableCode(hsnSac),
  rate_unlawful: ({gstRate}) => !LAWFUL_GST_RATES.includes(gstRate),
};

export const findSellerProblems = gstin =>
  isWellFormedGstin(gstin) ? [] : [{code: 'seller_gstin_mistyped', gstin}];

const findBuyerProblems = document =>
  Object.keys(BUYER_CHECKS)
    .filter(code => document.buyerGstin && BUYER_CHECKS[code](document))
    .map(code => ({code, gstin: document.buyerGstin}));

const findLineProblems = document =>
  _.map(LINE_CHECKS, (hasProblem, code) => ({
    code,
    lineNumbers: document.lines.flatMap((line, index) =>
      line && hasProblem(line, document) ? [index + 1] : [],
    ),
  })).filter(({lineNumbers}) => lineNumbers.length > 0);

/**
 * Lists the problems and code notices of `{sellerGstin, buyerGstin, lines}`, each as
 * `{code, gstin}` or `{code, lineNumbers}`. A null line is skipped but keeps its number.
 */
export const findDocumentProblems = document => [
  ...findBuyerProblems(document),
  ...findLineProblems(document),
];

export const isBuyerProblem = ({code}) => code in BUYER_CHECKS;

/** True if a code supplied for the return resolves or corrects it. */
export const acceptsSuppliedCode = ({code}) => code.startsWith('hsn_');

/** True for what the user should know of, although the portal accepts it. */
export const isCodeNotice = ({code}) =>
  ['hsn_omitted', 'hsn_supplied'].includes(code);

import _ from 'lodash';
import {isWellFormedGstin} from './gstin.js';
import {HSN_LENGTHS} from './hsnCodes.js';
import {LAWFUL_GST_RATES} from './rates.js';

const BUYER_CHECKS = {
  buyer_gstin_mistyped: ({buyerGstin}) => !isWellFormedGstin(buyerGstin),
  buyer_gstin_own: ({buyerGstin, sellerGstin}) => buyerGstin === sellerGstin,
};

const LINE_CHECKS = {
  hsn_missing: ({hsnSac}) => !hsnSac,
  hsn_length: ({hsnSac}) => hsnSac && !HSN_LENGTHS.includes(hsnSac.length),
  rate_unlawful: ({gstRate}) => !LAWFUL_GST_RATES.includes(gstRate),
};

export const findSellerProblems = gstin =>
  isWellFormedGstin(gstin) ? [] : [{code: 'seller_gstin_mistyped', gstin}];

const findBuyerProblems = document =>
  Object.keys(BUYER_CHECKS)
    .filter(code => document.buyerGstin && BUYER_CHECKS[code](document))
    .map(code => ({code, gstin: document.buyerGstin}));

const findLineProblems = lines =>
  _.map(LINE_CHECKS, (hasProblem, code) => ({
    code,
    lineNumbers: lines.flatMap((line, index) =>
      line && hasProblem(line) ? [index + 1] : [],
    ),
  })).filter(({lineNumbers}) => lineNumbers.length > 0);

/**
 * Lists what the portal would refuse in `{sellerGstin, buyerGstin, lines}`, each as
 * `{code, gstin}` or `{code, lineNumbers}`. A null line is skipped but keeps its number.
 */
export const findDocumentProblems = document => [
  ...findBuyerProblems(document),
  ...findLineProblems(document.lines),
];

export const isBuyerProblem = ({code}) => code in BUYER_CHECKS;

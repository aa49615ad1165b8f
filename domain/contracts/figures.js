import _ from 'lodash';
import {isDraft} from '../documents/status.js';
import {isProjectLine} from '../expenses/lines.js';
import {
  calculateShare,
  formatMoney,
  isGreater,
  isPositive,
  isZero,
  maxMoney,
  minMoney,
  subtractMoney,
  sumMoney,
  sumMoneyBy,
  ZERO,
} from '../money.js';
import {isFixedPrice} from '../projects/billingTypes.js';
import {Refusal} from '../refusals/index.js';
import {isStaged, listStages} from './stageShares.js';

// A "contract" is an accepted quote that is sold for its price. Every figure here is before tax.

/** `project` is the quote's, or null. */
export const isContract = (quote, project) =>
  isStaged(quote) || isFixedPrice(project);

/** Hours and expenses are billed on top of a contract. */
export const sumContractLines = ({lines}) =>
  sumMoneyBy(_.reject(lines, isProjectLine), 'taxable');

// A credit note does not say which lines it credits, so it lowers each in proportion.
function calculateNetAmount(invoice) {
  const {subtotal, creditedTaxable} = invoice;
  const amount = sumContractLines(invoice);
  return isZero(creditedTaxable)
    ? amount
    : calculateShare(
        amount,
        subtractMoney(subtotal, creditedTaxable),
        subtotal,
      );
}

/** `invoices` are the contract's uncancelled ones, each with its `creditedTaxable`. A draft counts for nothing. */
export function calculateContractFigures({subtotal, currency}, invoices) {
  const billed = sumMoney(
    _.filter(_.reject(invoices, isDraft), {currency}).map(calculateNetAmount),
  );
  return {value: subtotal, billed, remaining: subtractMoney(subtotal, billed)};
}

function sumUnissuedValue(quote, invoices) {
  if (!isStaged(quote)) {
    const isIssued = _.some(_.reject(invoices, isDraft), {
      sourceQuoteId: quote.id,
    });
    return isIssued ? ZERO : quote.subtotal;
  }
  const stages = listStages(quote, _.filter(invoices, 'stage'));
  return sumMoneyBy(_.reject(stages, 'invoice.number'), 'amount');
}

/** Returns what the contract will still bill. A credit note or a discount raises its `remaining`, but is not billed again. */
export function calculateExpectedValue(quote, invoices) {
  const {remaining} = calculateContractFigures(quote, invoices);
  return maxMoney(minMoney(remaining, sumUnissuedValue(quote, invoices)), ZERO);
}

/** Returns the figures that a stage's invoice prints. */
export function calculateStageFigures(invoice) {
  const {contractValue, billedEarlier} = invoice.stage;
  const amount = sumContractLines(invoice);
  return {
    contractValue,
    billedEarlier,
    amount,
    remaining: subtractMoney(contractValue, sumMoney([billedEarlier, amount])),
  };
}

/** Gives the unissued `invoice` of a stage the contract's current figures. */
export const applyContractFigures = (invoice, {billed}) => ({
  ...invoice,
  stage: {...invoice.stage, billedEarlier: billed},
});

export function assertWithinContract(invoice, quote, {value, remaining}) {
  const {number, currency} = quote;
  const amount = sumContractLines(invoice);
  if (
    invoice.currency === currency &&
    isPositive(amount) &&
    isGreater(amount, remaining)
  ) {
    throw new Refusal('contract_exceeded', {
      number,
      value: formatMoney(value, currency),
      excess: formatMoney(subtractMoney(amount, remaining), currency),
    });
  }
}

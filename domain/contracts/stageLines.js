import Big from 'big.js';
import _ from 'lodash';
import {calculateLineAmount} from '../documents/totals.js';
import {identifyLines} from '../edits/lineIdentity.js';
import {isGoodsCode} from '../gst/hsnCodes.js';
import {
  addMoney,
  calculatePercentage,
  formatMoney,
  isPositive,
  subtractMoney,
  sumMoney,
  toPaise,
} from '../money.js';
import {pickChanges} from '../schemas/parsing.js';

const AMOUNT_FIELDS = ['qty', 'unitPrice', 'taxable', 'tax'];
const ONE_PAISA = '0.01';
const MAX_ROUNDING_DIFFERENCE = '0.50';

/** Returns the `{qty, unitPrice}` that give exactly `taxable`: one, or else two whose prices are a paisa apart. */
function priceQuantity({qty, taxable}, quotedPrice) {
  const lowerPrice = Big(taxable).div(qty).toFixed(2, Big.roundDown);
  const higherPrice = addMoney(lowerPrice, ONE_PAISA);
  const getAmount = unitPrice => calculateLineAmount({qty, unitPrice});
  const exactPrice = [quotedPrice, lowerPrice, higherPrice].find(
    unitPrice => getAmount(unitPrice) === taxable,
  );
  if (exactPrice) {
    return [{qty, unitPrice: exactPrice}];
  }
  const higherQty = toPaise(subtractMoney(taxable, getAmount(lowerPrice)));
  return [
    {qty: Big(qty).minus(higherQty).toFixed(), unitPrice: lowerPrice},
    {qty: String(higherQty), unitPrice: higherPrice},
  ];
}

// GSTR-1 reports the quantity of goods, and none for a service.
const billsQuantity = (line, share) =>
  isGoodsCode(line.hsnSac) && isPositive(share.qty);

const priceShare = (line, share) =>
  billsQuantity(line, share)
    ? priceQuantity(share, line.unitPrice)
    : [{qty: '1', unit: null, unitPrice: share.taxable}];

function formatShare(line, share, percent) {
  const difference = Big(share.taxable).minus(
    calculatePercentage(line.taxable, percent),
  );
  return difference.abs().gt(MAX_ROUNDING_DIFFERENCE)
    ? 'balance'
    : `${percent}%`;
}

/** Returns `{quoteLineIndex, line}` for each line of the stage. It omits the quote lines that other stages have billed in full, unless that is all of them. */
function planStageLines({lines, currency}, {name, percent, shares}) {
  const isBilledInFull = index =>
    isPositive(lines[index].taxable) &&
    !isPositive(shares[index].taxable) &&
    !billsQuantity(lines[index], shares[index]);
  const allIndexes = _.range(lines.length);
  const openIndexes = _.reject(allIndexes, isBilledInFull);

  return (_.isEmpty(openIndexes) ? allIndexes : openIndexes).flatMap(
    quoteLineIndex => {
      const line = lines[quoteLineIndex];
      const share = shares[quoteLineIndex];
      const description = `${line.description}\n${name}: ${formatShare(line, share, percent)} of ${formatMoney(line.taxable, currency)}`;
      return priceShare(line, share).map(price => ({
        quoteLineIndex,
        line: {..._.omit(line, ['taxable', 'tax']), ...price, description},
      }));
    },
  );
}

/** Returns the lines that bill the stage's `shares`, which are net of the quote's discount. */
export const buildStageLines = (quote, stage) =>
  _.map(planStageLines(quote, stage), 'line');

/** Returns, for each quote line, the `lines` of a stage's invoice that bill it after any edit. */
function groupBilledLines(quote, {stage, lines}) {
  const plans = planStageLines(quote, stage);
  const linesByPlanIndex = identifyLines(_.map(plans, 'line'), lines);
  const billedLines = quote.lines.map(() => []);
  plans.forEach(({quoteLineIndex}, planIndex) => {
    if (linesByPlanIndex.has(planIndex)) {
      billedLines[quoteLineIndex].push(linesByPlanIndex.get(planIndex));
    }
  });
  return billedLines;
}

/** Returns what a stage's `invoice` bills of each quote line, ignoring its own discount and added lines. */
export function listBilledShares(quote, invoice) {
  const billedLines = groupBilledLines(quote, invoice);
  return invoice.stage.shares.map((share, index) => ({
    taxable: sumMoney(billedLines[index].map(calculateLineAmount)),
    qty: billsQuantity(quote.lines[index], share)
      ? billedLines[index]
          .reduce((sum, {qty}) => sum.plus(qty), Big(0))
          .toFixed()
      : share.qty,
  }));
}

/**
 * Returns the `{stage, lines}` with which a stage's `draft` bills `newShares`. It keeps the
 * user's edits, so a quote line whose amount they changed keeps its share.
 */
export function replaceShares(quote, draft, newShares) {
  const billedLines = groupBilledLines(quote, draft);
  const billedShares = listBilledShares(quote, draft);
  const oldShares = draft.stage.shares;
  const isUnedited = index =>
    billedShares[index].taxable === oldShares[index].taxable;
  const stage = {
    ...draft.stage,
    shares: oldShares.map((share, index) =>
      isUnedited(index) ? newShares[index] : share,
    ),
  };

  const oldPlans = planStageLines(quote, draft.stage);
  const replacements = planStageLines(quote, stage)
    .filter(({quoteLineIndex}) => isUnedited(quoteLineIndex))
    .map(({quoteLineIndex, line}) => {
      const [oldLine] = billedLines[quoteLineIndex];
      const edits =
        oldLine &&
        pickChanges(_.find(oldPlans, {quoteLineIndex}).line, oldLine);
      return {oldLine, line: {...line, ..._.omit(edits, AMOUNT_FIELDS)}};
    });
  const replacedLines = billedLines
    .filter((lines, index) => isUnedited(index))
    .flat();
  const listReplacements = line =>
    _.map(
      replacements.filter(({oldLine}) => oldLine === line),
      'line',
    );

  return {
    stage,
    lines: [
      ...draft.lines.flatMap(line =>
        replacedLines.includes(line) ? listReplacements(line) : line,
      ),
      ..._.map(_.reject(replacements, 'oldLine'), 'line'),
    ],
  };
}

import _ from 'lodash';
import {isDraft} from '../documents/status.js';
import {calculateLineAmount} from '../documents/totals.js';
import {minMoney, sumMoney, ZERO} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {calculateContractFigures} from './figures.js';
import {
  buildStageLines,
  listBilledShares,
  replaceShares,
} from './stageLines.js';
import {calculateStageShares} from './stageShares.js';

function assertStageUnbilled({number, stages}, stageIndex, stageInvoices) {
  if (stageIndex === null) {
    throw new Refusal('quote_billed_in_stages', {number});
  }
  if (stageIndex >= stages.length) {
    throw new Refusal('unknown_stage', {number, stageNumber: stageIndex + 1});
  }
  const invoice = _.find(stageInvoices, {stageIndex});
  if (invoice) {
    throw new Refusal('stage_already_billed', {
      name: stages[stageIndex].name,
      invoiceName: invoice.number ?? 'a draft',
    });
  }
}

const calculateShares = (quote, stageIndex, otherInvoices) =>
  calculateStageShares(
    quote,
    stageIndex,
    otherInvoices.map(invoice => listBilledShares(quote, invoice)),
  );

/** Returns the fields by which a stage's draft differs from one of the whole quote. `invoices` are the contract's. */
export function buildStageFields(quote, stageIndex, invoices) {
  const stageInvoices = _.filter(invoices, 'stage');
  assertStageUnbilled(quote, stageIndex, stageInvoices);
  const {value, billed} = calculateContractFigures(quote, invoices);
  const stage = {
    ...quote.stages[stageIndex],
    shares: calculateShares(quote, stageIndex, stageInvoices),
    takesRemainder: stageInvoices.length === quote.stages.length - 1,
    stageCount: quote.stages.length,
    quoteNumber: quote.number,
    contractValue: value,
    billedEarlier: billed,
  };
  return {
    stageIndex,
    stage,
    lines: buildStageLines(quote, stage),
    discount: ZERO,
    discountPercent: null,
  };
}

/** Returns the draft that makes up for a change to the stage's invoice `changed`, if there is one. */
export const findRemainderDraft = (changed, invoices) =>
  _.maxBy(
    invoices.filter(
      invoice =>
        isDraft(invoice) &&
        invoice.stage?.takesRemainder &&
        invoice.id !== changed.id,
    ),
    'stageIndex',
  );

/**
 * Returns `draft` billing what the contract's other `invoices` now leave, or its percentage while
 * another stage is unbilled. Its totals need recalculating.
 */
export function applyRemainder(quote, draft, invoices) {
  const {stageIndex} = draft;
  const otherInvoices = _.reject(_.filter(invoices, 'stage'), {stageIndex});
  const {stage, lines} = replaceShares(
    quote,
    draft,
    calculateShares(quote, stageIndex, otherInvoices),
  );
  const discount = minMoney(
    draft.discount,
    sumMoney(lines.map(calculateLineAmount)),
  );
  return {...draft, stage, lines, discount};
}

/** A stage's amounts are in its quote's currency. */
export function assertStageKeepsCurrency({stage, currency}, draft) {
  if (stage && draft.currency !== currency) {
    throw new Refusal('stage_in_other_currency', {name: stage.name, currency});
  }
}

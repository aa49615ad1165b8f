import _ from 'lodash';
import {ZERO} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {calculateContractFigures} from './figures.js';
import {buildStageLines, listBilledShares} from './stageLines.js';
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

/** Returns the fields by which a stage's draft differs from one of the whole quote. `invoices` are the contract's. */
export function buildStageFields(quote, stageIndex, invoices) {
  const stageInvoices = _.filter(invoices, 'stage');
  assertStageUnbilled(quote, stageIndex, stageInvoices);
  const {value, billed} = calculateContractFigures(quote, invoices);
  const stage = {
    ...quote.stages[stageIndex],
    shares: calculateStageShares(
      quote,
      stageIndex,
      stageInvoices.map(invoice => listBilledShares(quote, invoice)),
    ),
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

/** A stage's amounts are in its quote's currency. */
export function assertStageKeepsCurrency({stage, currency}, draft) {
  if (stage && draft.currency !== currency) {
    throw new Refusal('stage_in_other_currency', {name: stage.name, currency});
  }
}

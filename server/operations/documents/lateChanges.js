import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {recordHistory} from '../history.js';
import {recordLatePoNumber} from './poNumbers.js';

async function saveLateStages(context, quote) {
  const {store, orgId} = context;
  const {id, number, status} = quote;
  if (status !== 'accepted') {
    throw new Refusal('stages_require_acceptance', {number});
  }
  if (!_.isEmpty(await store.documents.lockInvoicesOfQuote(orgId, id))) {
    throw new Refusal('stages_fixed', {number});
  }
  await store.documents.updateLateFields(quote);
  await recordHistory(context, id, 'stages_changed');
  announceChange(context, 'documents', FINANCE_TEAM);
}

/** Saves the fields that the locked `document` can still change once it is numbered. */
export async function saveLateChanges(
  context,
  document,
  {poNumber = document.poNumber, stages = document.stages},
) {
  if (!_.isEqual(stages, document.stages)) {
    await saveLateStages(context, {...document, stages});
  }
  await recordLatePoNumber(context, {...document, stages}, poNumber);
}

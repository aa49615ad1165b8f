import _ from 'lodash';
import {isDraft} from './status.js';

// These can change after numbering. The PDF keeps what it printed.
const LATE_FIELDS_BY_TYPE = {
  invoice: ['poNumber'],
  quote: ['poNumber', 'stages'],
  credit_note: [],
};

/** True if the numbered `document` can still take a change of each of `fieldNames`. */
export const acceptsLateChange = (document, fieldNames) =>
  !isDraft(document) &&
  document.status !== 'cancelled' &&
  _.isEmpty(_.difference(fieldNames, LATE_FIELDS_BY_TYPE[document.type]));

export const snapshotLateFields = ({poNumber, stages}) => ({
  printedPoNumber: poNumber,
  printedStages: stages,
});

/** Returns the `{poNumber, stages}` that the PDF of `document` shows. */
export const getPrintedFields = document =>
  isDraft(document)
    ? _.pick(document, ['poNumber', 'stages'])
    : {poNumber: document.printedPoNumber, stages: document.printedStages};

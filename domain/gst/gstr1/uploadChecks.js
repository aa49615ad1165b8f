import _ from 'lodash';
import {Refusal} from '../../refusals/index.js';
import {hasGstinLayout} from '../gstin.js';

const MAX_NAMED_DOCUMENT_COUNT = 10;

function refuseDocuments(code, documents) {
  const numbers = _.map(documents, 'number');
  const suffix = numbers.length > MAX_NAMED_DOCUMENT_COUNT ? ', …' : '';
  throw new Refusal(code, {
    numbers: numbers.slice(0, MAX_NAMED_DOCUMENT_COUNT).join(', ') + suffix,
  });
}

/** Refuses a return whose upload JSON would fail GSTN's schema. */
export function assertUploadable({
  gstin,
  reportedDocuments,
  hsnB2b,
  b2b,
  cdnr,
}) {
  if (!hasGstinLayout(gstin)) {
    throw new Refusal('return_own_gstin_malformed', {gstin});
  }
  if (_.some(hsnB2b, {hsnSac: ''})) {
    refuseDocuments(
      'return_codes_missing',
      reportedDocuments.filter(
        ({buyerGstin, lines}) => buyerGstin && !_.every(lines, 'hsnSac'),
      ),
    );
  }
  const malformed = [...b2b, ...cdnr].filter(
    ({buyerGstin}) => !hasGstinLayout(buyerGstin),
  );
  if (malformed.length > 0) {
    refuseDocuments('return_gstin_malformed', malformed);
  }
}

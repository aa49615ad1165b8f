import _ from 'lodash';
import {SEND_FIELDS} from '../documents/sending.js';

/** Two states of a document have the same PDF if their results are equal. */
export const omitUnprintedFields = document =>
  _.omit(document, ['pdfUrl', ...SEND_FIELDS]);

import _ from 'lodash';
import {getMonth, isIff} from '../periods.js';

const IFF_SECTIONS = ['b2b', 'cdnr'];
const OTHER_SECTIONS = [
  'b2cl',
  'b2cs',
  'exp',
  'cdnur',
  'nil',
  'at',
  'txpd',
  'exportAdvances',
  'reclaimable',
  'hsnB2b',
  'hsnB2c',
  'series',
];

export const pickIffSections = sections => _.pick(sections, IFF_SECTIONS);

/**
 * Narrows the result of buildGstr1 to what is uploaded. An IFF has only B2B documents,
 * and its quarter moves those to `sentByIff`.
 */
export function selectUploadedSections(gstr1) {
  const {period} = gstr1;
  const isSent = ({date}) => _.includes(period.iffMonths, getMonth(date));
  const sections = pickIffSections(gstr1);
  return {
    ...gstr1,
    ..._.mapValues(sections, documents => _.reject(documents, isSent)),
    sentByIff: _.mapValues(sections, documents => documents.filter(isSent)),
    ...(isIff(period) &&
      _.mapValues(_.pick(gstr1, OTHER_SECTIONS), _.stubArray)),
  };
}

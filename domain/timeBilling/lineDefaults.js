import _ from 'lodash';
import {getDefaultGstRate} from '../documents/formLines.js';
import {SERVICE_HSN_PREFIX} from '../gst/uqc.js';
import {isPricedHourly, isTimeLine} from './timeLines.js';

const pickTaxFields = ({hsnSac, gstRate}) => ({hsnSac, gstRate});

const isServiceLine = ({hsnSac}) => _.startsWith(hsnSac, SERVICE_HSN_PREFIX);

// A document from before the GSTIN has a rate of 0, which must not carry over.
const listTaxedLines = document =>
  document && document.taxTreatment !== 'none' ? document.lines : [];

/** Uses the first of `sources` that has a code. If its lines differ there is no default, because a guess would reach the tax return. */
function findTaxFields(sources) {
  const codedLines = sources
    .map(lines => _.filter(lines, 'hsnSac'))
    .find(lines => lines.length > 0);
  const candidates = _.uniqWith(_.map(codedLines, pickTaxFields), _.isEqual);
  return candidates.length === 1 ? candidates[0] : null;
}

/**
 * Proposes a new time line's settings. `previousInvoice` and `quote` are the
 * project's; `latestInvoice` has the last billed hours of any project.
 * `feeDocument` holds the price or fee of a project that is not hourly.
 */
export function getLineDefaults({
  previousInvoice,
  feeDocument,
  quote,
  services,
  latestInvoice,
  organisation,
}) {
  const previousLine = listTaxedLines(previousInvoice).find(isTimeLine);
  const taxFields = findTaxFields([
    _.compact([previousLine]),
    listTaxedLines(feeDocument).filter(isServiceLine),
    listTaxedLines(quote).filter(isPricedHourly),
    services.filter(isPricedHourly),
    listTaxedLines(latestInvoice).filter(isTimeLine),
  ]);
  return {
    hsnSac: taxFields?.hsnSac ?? null,
    gstRate:
      previousLine?.gstRate ??
      taxFields?.gstRate ??
      getDefaultGstRate(organisation),
    timesheet: previousInvoice?.lines.find(isTimeLine)?.inTimesheet ?? false,
  };
}

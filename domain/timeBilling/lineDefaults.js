import _ from 'lodash';
import {getDefaultGstRate} from '../documents/formLines.js';
import {isTimeLine} from './timeLines.js';

const HOUR_UNIT = /^(h|hrs?|hours?)\.?$/i;

const pickTaxFields = ({hsnSac, gstRate}) => ({hsnSac, gstRate});

// Hourly services that differ give no default, because a guessed code would reach the tax return.
function findCatalogueTaxFields(services) {
  const candidates = _.uniqWith(
    services.filter(({unit}) => HOUR_UNIT.test(unit)).map(pickTaxFields),
    _.isEqual,
  );
  return candidates.length === 1 ? candidates[0] : null;
}

/** Proposes a new time line's settings from the project's `previousInvoice`, or else from the catalogue. */
export function getLineDefaults({previousInvoice, services, organisation}) {
  const previousLine = previousInvoice?.lines.find(isTimeLine);
  // An invoice from before the GSTIN has a rate of 0, which must not carry over.
  const wasTaxed = previousLine && previousInvoice.taxTreatment !== 'none';
  return {
    hsnSac: null,
    gstRate: getDefaultGstRate(organisation),
    ...(wasTaxed
      ? pickTaxFields(previousLine)
      : findCatalogueTaxFields(services)),
    timesheet: previousLine?.inTimesheet ?? false,
  };
}

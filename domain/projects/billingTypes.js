import {isGreater} from '../money.js';

export const BILLING_TYPES = ['hourly', 'fixed', 'retainer', 'none'];

export const isHourly = project => project.billingType === 'hourly';

export const isFixedPrice = project => project?.billingType === 'fixed';

export const isRetainer = project => project.billingType === 'retainer';

/** False when no hour of the project is ever billed, so that it needs no rate. */
export const billsHours = project => isHourly(project) || isRetainer(project);

/** A price or a fee covers work, and not what was spent. */
export const billsExpenses = project => project.billingType !== 'none';

export const hasSameBillingTerms = (project, changed) =>
  project.billingType === changed.billingType &&
  (!isRetainer(project) ||
    Number(project.includedHours) === Number(changed.includedHours));

/** True if the `changed` project can bill hours that `project` covered. */
export function uncoversHours(project, changed) {
  if (isHourly(project) || !billsHours(changed)) {
    return false;
  }
  return isRetainer(project) && isRetainer(changed)
    ? isGreater(project.includedHours, changed.includedHours)
    : true;
}

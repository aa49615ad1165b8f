import {isFieldAccepted} from '../eInvoices/details.js';
import {getOrganisationSchema} from './organisation.js';
import {requireValidFields} from './parsing.js';

const requireForEInvoices = (field, error) => [
  organisation =>
    !organisation.eInvoiceFrom || isFieldAccepted(organisation, field),
  {path: [field], error, ...requireValidFields('eInvoiceFrom', field)},
];

/** The settings form asks at once for what Issue would otherwise be refused for. */
export const getEInvoiceSettingsSchema = stored =>
  getOrganisationSchema(stored)
    .refine(...requireForEInvoices('city', 'Enter your city.'))
    .refine(
      ...requireForEInvoices('pinCode', 'Enter a PIN code in your state.'),
    );

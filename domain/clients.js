import {COUNTRY_NAMES} from './countries.js';
import {isForeign} from './currencies.js';
import {STATE_NAMES} from './gst/states.js';

/** Makes `ACME Pvt. Ltd.` equal to `Acme Pvt Ltd`. server/store/clientDuplicates.js has it in SQL. */
export const toClientKey = name =>
  name
    .normalize()
    .toLowerCase()
    .replace(/[\s.,'’]/g, '');

export const GST_CATEGORIES = ['domestic', 'sez', 'overseas'];

// These also take a document's frozen `buyer`, which release 1.0.0 stored without a category.

export const isOverseas = ({gstCategory}) => gstCategory === 'overseas';

export const isZeroRatedClient = ({gstCategory}) =>
  gstCategory === 'overseas' || gstCategory === 'sez';

/** Such a client has no use for UPI, and banks may take charges from what they send. */
export const paysByRemittance = client =>
  isOverseas(client) || isForeign(client);

/** Returns the client's state, or their country if they are abroad. */
export const getLocationName = client =>
  isOverseas(client)
    ? COUNTRY_NAMES[client.country]
    : STATE_NAMES[client.stateCode];

/** Returns the days that `client`, who may be undefined, has to pay. */
export const getTermsDays = ({organisation, client}) =>
  client?.termsDays ?? organisation.termsDays;

/** True if each of `addresses` is stored on the client. */
export const areSavedAddresses = ({email, ccEmails = []}, addresses) =>
  addresses.every(address => [email, ...ccEmails].includes(address));

/** A client without a GSTIN may be a consumer, and a client abroad has none. */
export const isIndianBusiness = ({gstin}) => Boolean(gstin);

import {accountRoutes} from './accounts.js';
import {clientRoutes} from './clients.js';
import {documentRoutes} from './documents.js';
import {invoiceRoutes} from './invoices.js';
import {itemRoutes} from './items.js';
import {mediaRoutes} from './media.js';
import {memberRoutes} from './members.js';
import {organisationRoutes} from './organisation.js';
import {paymentRoutes} from './payments.js';
import {systemRoutes} from './system.js';

export const ROUTES = [
  ...accountRoutes,
  ...clientRoutes,
  ...documentRoutes,
  ...invoiceRoutes,
  ...itemRoutes,
  ...mediaRoutes,
  ...memberRoutes,
  ...organisationRoutes,
  ...paymentRoutes,
  ...systemRoutes,
];

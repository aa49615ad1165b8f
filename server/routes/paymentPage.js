import {z} from 'zod';
import {PUBLIC} from '../http/access.js';
import {sendFile} from '../http/responses.js';
import {getLinkLogo, getLinkPdf} from '../operations/paymentLinks/payer.js';
import {ASSET_NAMES, readAsset, sendAsset} from '../pages/assets.js';
import {withErrorPages} from '../pages/errorPages.js';
import {sendFileOrPage, sendPage} from '../pages/layout.js';
import {showPaymentPage, submitPaymentForm} from '../pages/payment/handlers.js';

// These accept any text, so that a bad token or value gets a page instead of problem JSON.
const tokenParams = z.object({token: z.string()});
const typedText = z.string().catch('');
const typedValues = z.object({
  amount: typedText,
  date: typedText,
  reference: typedText,
});

export const paymentPageRoutes = [
  {
    method: 'get',
    path: '/pay/:token',
    roles: PUBLIC,
    params: tokenParams,
    run: withErrorPages(showPaymentPage),
    send: sendPage,
  },
  {
    method: 'post',
    path: '/pay/:token',
    roles: PUBLIC,
    params: tokenParams,
    body: typedValues,
    bodyFormat: 'form',
    run: withErrorPages(submitPaymentForm),
    send: sendPage,
  },
  {
    method: 'get',
    path: '/pay/:token/pdf',
    roles: PUBLIC,
    params: tokenParams,
    run: withErrorPages(getLinkPdf),
    send: sendFileOrPage,
  },
  {
    method: 'get',
    path: '/pay/:token/logo',
    roles: PUBLIC,
    params: tokenParams,
    run: getLinkLogo,
    send: sendFile,
  },
  {
    method: 'get',
    path: '/page-assets/:name',
    roles: PUBLIC,
    params: z.object({name: z.enum(ASSET_NAMES)}),
    run: readAsset,
    send: sendAsset,
  },
];

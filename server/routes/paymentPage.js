import {colorField} from '@kaambahi/domain/schemas/letterheadFields';
import {z} from 'zod';
import {PUBLIC} from '../http/access.js';
import {getLinkLogo, getLinkPdf} from '../operations/paymentLinks/payer.js';
import {ASSET_NAMES, readAsset, sendAsset} from '../pages/assets.js';
import {renderBrandStylesheet} from '../pages/brandStyles.js';
import {showPaymentPage, submitPaymentForm} from '../pages/payment/handlers.js';
import {
  createFormRoute,
  createImageRoute,
  createPageRoute,
  createPdfRoute,
  typedReport,
} from './pageRoute.js';

export const paymentPageRoutes = [
  createPageRoute('/pay/:token', showPaymentPage),
  createFormRoute('/pay/:token', submitPaymentForm, typedReport),
  createPdfRoute('/pay/:token/pdf', getLinkPdf),
  createImageRoute('/pay/:token/logo', getLinkLogo),
  {
    method: 'get',
    path: '/page-assets/:name',
    roles: PUBLIC,
    params: z.object({name: z.enum(ASSET_NAMES)}),
    run: readAsset,
    send: sendAsset,
    contentTypes: ['text/css', 'font/ttf'],
  },
  {
    method: 'get',
    path: '/page-assets/brands/:color',
    roles: PUBLIC,
    params: z.object({color: colorField}),
    run: renderBrandStylesheet,
    send: sendAsset,
    contentTypes: ['text/css'],
  },
];

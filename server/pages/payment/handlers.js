import {parseInput} from '@kaambahi/domain/schemas/parsing';
import {linkPaymentSchema} from '@kaambahi/domain/schemas/paymentLinks';
import {
  getLinkDetails,
  reportPayment,
} from '../../operations/paymentLinks/payer.js';
import {submitForm} from '../forms.js';
import {getPublicPath} from '../layout.js';
import {renderPaymentPage} from './page.js';

const getLinkPath = (context, token) => getPublicPath(context, `/pay/${token}`);

export async function showPaymentPage(context, {token, refusedForm}) {
  const details = await getLinkDetails(context, {token});
  const view = {...details, linkPath: getLinkPath(context, token), refusedForm};
  return {markup: await renderPaymentPage(context, view)};
}

export const submitPaymentForm = (context, {token, ...values}) =>
  submitForm({
    values,
    saveValues: () =>
      reportPayment(context, {token, ...parseInput(linkPaymentSchema, values)}),
    redirectPath: `${getLinkPath(context, token)}#top`,
    showPage: refusedForm => showPaymentPage(context, {token, refusedForm}),
  });

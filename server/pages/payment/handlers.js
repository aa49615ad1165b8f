import {Refusal} from '@kaambahi/domain/refusals/index';
import {parseInput} from '@kaambahi/domain/schemas/parsing';
import {linkPaymentSchema} from '@kaambahi/domain/schemas/paymentLinks';
import {
  getLinkDetails,
  reportPayment,
} from '../../operations/paymentLinks/payer.js';
import {getPublicPath} from '../layout.js';
import {renderPaymentPage} from './page.js';

const getPagePath = (context, token) => getPublicPath(context, `/pay/${token}`);

/** `submission` is `{values, refusal}` after a refused report. */
export async function showPaymentPage(context, {token, submission}) {
  const details = await getLinkDetails(context, {token});
  const view = {...details, pagePath: getPagePath(context, token), submission};
  return {
    status: submission?.refusal.status,
    markup: await renderPaymentPage(context, view),
  };
}

export async function submitPaymentForm(context, {token, ...values}) {
  try {
    const fields = parseInput(linkPaymentSchema, values);
    await reportPayment(context, {token, ...fields});
    // Redirected, so that reloading the page does not submit the form again.
    return {redirectPath: `${getPagePath(context, token)}#top`};
  } catch (refusal) {
    if (!(refusal instanceof Refusal) || refusal.status >= 500) {
      throw refusal;
    }
    return showPaymentPage(context, {token, submission: {values, refusal}});
  }
}

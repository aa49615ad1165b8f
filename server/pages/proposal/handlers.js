import {quoteDecisionSchema} from '@kaambahi/domain/schemas/clientPages';
import {parseInput} from '@kaambahi/domain/schemas/parsing';
import {
  decideQuote,
  getQuoteLinkDetails,
} from '../../operations/documents/quoteVisitor.js';
import {submitForm} from '../forms.js';
import {getPublicPath} from '../layout.js';
import {renderProposalPage} from './page.js';

const getLinkPath = (context, token) =>
  getPublicPath(context, `/pay/proposal/${token}`);

export async function showProposal(context, {token, refusedForm}) {
  const details = await getQuoteLinkDetails(context, {token});
  const view = {...details, linkPath: getLinkPath(context, token), refusedForm};
  return {markup: renderProposalPage(context, view)};
}

export const submitDecision = (context, {token, ...values}) =>
  submitForm({
    values,
    saveValues: () =>
      decideQuote(context, {token, ...parseInput(quoteDecisionSchema, values)}),
    redirectPath: `${getLinkPath(context, token)}#top`,
    showPage: refusedForm => showProposal(context, {token, refusedForm}),
  });

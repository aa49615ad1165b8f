import {isStaged, listStages} from '@kaambahi/domain/contracts/stageShares';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatMoney} from '@kaambahi/domain/money';
import {formatPercent} from '@kaambahi/domain/print/formats';
import {sanitizeIntro} from '../../operations/documents/intro.js';
import {renderAmountRow, renderCharges} from '../charges.js';
import {renderClientLayout, renderColumns} from '../clientLayout.js';
import {renderFacts} from '../facts.js';
import {html, toTrustedMarkup} from '../html.js';
import {renderDecisionForms, renderOutcome} from './decision.js';

function renderSummary({quote, linkPath}) {
  const {title, total, currency, status} = quote;

  return html`<section class="card split">
    <div>
      <h2>${title ?? `Proposal for ${quote.clientName}`}</h2>
      <p class="figure">${formatMoney(total, currency)}</p>
    </div>
    <div class="buttons">
      <a class="button" href="${linkPath}/pdf">Download PDF</a>
      ${status === 'sent' && html`<a class="button primary" href="#accept">Respond</a>`}
    </div>
  </section>`;
}

const renderDetails = ({clientName, date, validUntil, poNumber}) =>
  html`<section class="card">
    <h2>Details</h2>
    ${renderFacts([
      ['Prepared for', clientName],
      ['Date', formatDate(date)],
      ['Valid until', validUntil && formatDate(validUntil)],
      ['PO number', poNumber],
    ])}
  </section>`;

const renderIntro = ({introHtml}) =>
  introHtml &&
  html`<section class="card prose">
    ${toTrustedMarkup(sanitizeIntro(introHtml))}
  </section>`;

const renderPrice = quote =>
  html`<section class="card">
    <h2>Price</h2>
    ${renderCharges(quote)}
  </section>`;

const renderStages = quote =>
  isStaged(quote) &&
  html`<section class="card">
    <h2>Payment stages</h2>
    <ul class="ledger">
      ${listStages(quote).map(({name, percent, amount}) =>
        renderAmountRow({
          title: name,
          caption: `${formatPercent(percent)}, before tax`,
          amount,
          currency: quote.currency,
        }),
      )}
    </ul>
  </section>`;

const renderTerms = ({terms}) =>
  terms &&
  html`<section class="card">
    <h2>Terms</h2>
    <p class="multiline">${terms}</p>
  </section>`;

/** `view` is the result of `getQuoteLinkDetails`, with `linkPath` and `refusedForm`. */
export function renderProposalPage(context, view) {
  const {quote} = view;
  const isOpen = quote.status === 'sent';

  return renderClientLayout(context, view, {
    title: `Proposal ${quote.number}`,
    content: [
      !isOpen && renderOutcome(view),
      renderSummary(view),
      renderColumns(
        [
          renderIntro(quote),
          renderPrice(quote),
          renderStages(quote),
          renderTerms(quote),
        ],
        [renderDetails(quote), isOpen && renderDecisionForms(view)],
      ),
    ],
  });
}

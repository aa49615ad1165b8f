import {formatPhone} from '@kaambahi/domain/phone';
import {html} from './html.js';
import {renderLayout} from './layout.js';

const renderHeader = ({organisation, linkPath}, subtitle) => html`
  ${organisation.logoUrl && html`<img src="${linkPath}/logo" alt="" />`}
  <div>
    <h1>${organisation.name}</h1>
    <p>${subtitle}</p>
  </div>
`;

const renderContact = ({name, address, gstin, email, phone}) =>
  html`<address>
    <strong>${name}</strong>
    <p class="multiline">${address}</p>
    ${gstin && html`<p>GSTIN ${gstin}</p>`}
    <p class="actions">
      ${email && html`<a href="mailto:${email}">${email}</a>`}
      ${phone && html`<a href="tel:${phone}">${formatPhone(phone)}</a>`}
    </p>
  </address>`;

/** The layout of every page that a client sees. `view` has the `organisation`, and the `linkPath` that holds the token. */
export const renderClientLayout = (
  context,
  view,
  {title, subtitle = title, content},
) =>
  renderLayout(context, {
    title: `${title} · ${view.organisation.name}`,
    header: renderHeader(view, subtitle),
    content,
    footer: renderContact(view.organisation),
    isWide: true,
    brandColor: view.organisation.brandColor,
  });

/** Stacked on a phone. On a laptop they stand side by side, and `widerColumn` is `start` or `end`. */
export const renderColumns = (start, end, widerColumn = 'start') =>
  html`<div class="columns wider-${widerColumn}">
    <div>${start}</div>
    <div>${end}</div>
  </div>`;

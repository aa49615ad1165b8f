import {isLinkActive, PACK_LINK_DAYS} from '@kaambahi/domain/accounting/pack';
import {sendStream} from '../http/streams.js';
import {exportPack} from '../operations/accounting/pack.js';
import {createTokenResolver} from '../operations/publicLinks.js';
import {html} from './html.js';
import {renderLayout, sendPage} from './layout.js';

const INACTIVE_TITLE = 'This link no longer works';

const resolveToken = createTokenResolver('packLinks');

const renderInactivePage = context =>
  renderLayout(context, {
    title: INACTIVE_TITLE,
    header: html`<h1>${INACTIVE_TITLE}</h1>`,
    content: html`<p class="card">
      It was sent over ${PACK_LINK_DAYS} days ago, or its sender revoked it. Ask
      them for a new one.
    </p>`,
  });

export async function downloadPack(publicContext, {token}) {
  const {link, context} = await resolveToken(
    publicContext,
    token,
    'linkDownloads',
  );
  return isLinkActive(link, context.now)
    ? exportPack(context, link)
    : {status: 410, markup: renderInactivePage(context)};
}

export const sendStreamOrPage = (response, result) =>
  result.markup ? sendPage(response, result) : sendStream(response, result);

import {sendFile} from '../http/responses.js';
import {getBrandStylesheetName} from './brandStyles.js';
import {html} from './html.js';

const STYLESHEET_NAMES = ['base.css', 'components.css', 'layout.css'];

const PAGE_HEADERS = {
  'Content-Security-Policy': [
    "default-src 'none'",
    "style-src 'self'",
    "font-src 'self'",
    "img-src 'self' data:",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  // A page's URL is its only credential.
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex, nofollow',
};

/** Prefixes `path` with the path of PUBLIC_URL, which a reverse proxy may add. */
export const getPublicPath = ({settings}, path) =>
  new URL(`${settings.publicUrl}${path}`).pathname;

const listStylesheetNames = brandColor =>
  brandColor
    ? [...STYLESHEET_NAMES, getBrandStylesheetName(brandColor)]
    : STYLESHEET_NAMES;

export const renderLayout = (
  context,
  {title, header, content, footer, isWide, brandColor},
) =>
  html`<!doctype html>
    <html lang="en-IN">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        ${listStylesheetNames(brandColor).map(name => html`<link rel="stylesheet" href="${getPublicPath(context, `/page-assets/${name}`)}" />`)}
      </head>
      <body class="${isWide ? 'wide' : 'narrow'}">
        <header>${header}</header>
        <main>${content}</main>
        ${footer && html`<footer class="caption">${footer}</footer>`}
      </body>
    </html>`;

/** A route's `send` for `{status?, headers?, markup}` or `{redirectPath}`. */
export function sendPage(
  response,
  {status = 200, headers, markup, redirectPath},
) {
  response.set({...PAGE_HEADERS, ...headers});
  if (redirectPath) {
    response.redirect(303, redirectPath);
  } else {
    response.status(status).type('html').send(markup.source);
  }
}

/** A route's `send` for a file, or for the error page that replaces it. */
export const sendFileOrPage = (response, result) =>
  result.markup ? sendPage(response, result) : sendFile(response, result);

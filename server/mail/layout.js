import {getBrandPalette} from '@kaambahi/domain/organisation/brand';
import _ from 'lodash';

// The logo travels in the mail, because readers block remote images.
export const LOGO_CONTENT_ID = 'logo@letterhead';

// Fits a document's number or an amount. A longer value, such as a title, must wrap.
const MAX_UNBROKEN_LENGTH = 18;

const COLORS = {
  background: '#F7F9FC',
  card: '#FFFFFF',
  textSecondary: '#64748B',
  hairline: '#E5E7EB',
};

const toHtmlText = text => _.escape(text).replace(/\r?\n/g, '<br>');

const renderMail = ({subject, blocks}, header, palette) => ({
  subject,
  text: blocks.map(renderTextBlock).join('\n\n'),
  html: `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${_.escape(subject)}</title></head>
<body style="margin:0;padding:24px 12px;background:${COLORS.background};color:${palette.heading};font:15px/1.6 Poppins,'Segoe UI',Roboto,Arial,sans-serif">
<div style="max-width:520px;margin:auto;border:1px solid ${COLORS.hairline};border-radius:14px;overflow:hidden;background:${COLORS.card};overflow-wrap:anywhere">
${header}
<div style="padding:8px 24px">${blocks.map(block => renderHtmlBlock(block, palette)).join('\n')}</div>
</div>
</body>
</html>`,
});

const renderBanner = (heading, {fill, onFill}) =>
  `<div style="padding:18px 24px;background:${fill};color:${onFill};font-size:18px;font-weight:600">${_.escape(heading)}</div>`;

// A stored logo has a white background, so it stands on the card.
const renderLetterhead = (name, {fill}) =>
  `<div style="padding:20px 24px 16px;border-top:8px solid ${fill};border-bottom:1px solid ${COLORS.hairline};font-size:18px;font-weight:600"><img src="cid:${LOGO_CONTENT_ID}" alt="" height="44" style="display:block;max-width:100%;margin-bottom:8px;object-fit:contain">${_.escape(name)}</div>`;

/**
 * Builds a mail's subject, text and HTML. A block is a paragraph (a string),
 * `{subheading}`, `{highlight}`, `{facts: [[label, value]]}`, `{rows: [{title, caption,
 * value, link?}]}`, `{footer}` or a link, `{label, url}`. All of them are escaped.
 */
export function composeMail({heading, ...content}) {
  const palette = getBrandPalette({});
  return renderMail(content, renderBanner(heading, palette), palette);
}

/** As `composeMail`, under the name, logo and colour of `organisation`. */
export function composeBrandedMail({organisation, ...content}) {
  const {name, logoUrl} = organisation;
  const palette = getBrandPalette(organisation);
  const renderHeader = logoUrl ? renderLetterhead : renderBanner;
  return {
    ...renderMail(content, renderHeader(name, palette), palette),
    logoUrl,
  };
}

const renderTextRow = ({title, caption, value, link}) =>
  _.compact([
    `${title}: ${value}`,
    caption,
    link && renderTextBlock(link),
  ]).join('\n');

function renderTextBlock(block) {
  if (typeof block === 'string') {
    return block;
  }
  if (block.subheading) {
    return block.subheading.toUpperCase();
  }
  if (block.facts) {
    return block.facts.map(fact => fact.join(': ')).join('\n');
  }
  if (block.rows) {
    return block.rows.map(renderTextRow).join('\n\n');
  }
  return block.highlight ?? block.footer ?? `${block.label}: ${block.url}`;
}

const getWhiteSpace = value =>
  value.length > MAX_UNBROKEN_LENGTH ? 'normal' : 'nowrap';

const renderFactRow = ([label, value]) =>
  `<tr style="vertical-align:top"><td style="padding:3px 8px 3px 0;color:${COLORS.textSecondary};overflow-wrap:normal">${_.escape(label)}</td><td style="padding:3px 0;font-weight:600;text-align:right;white-space:${getWhiteSpace(String(value))}">${_.escape(value)}</td></tr>`;

const renderRowLink = ({label, url}, palette) =>
  `<a href="${_.escape(url)}" style="display:inline-block;margin-top:4px;padding:8px 12px;border-radius:8px;background:${palette.highlight};color:${palette.onHighlight};font-size:13px;text-decoration:none">${_.escape(label)}</a>`;

const renderHtmlRow = ({title, caption, value, link}, palette) =>
  `<tr style="border-top:1px solid ${COLORS.hairline};vertical-align:top">
<td style="padding:10px 12px 10px 0"><div style="font-weight:600">${_.escape(title)}</div><div style="color:${COLORS.textSecondary};font-size:13px">${toHtmlText(caption)}</div></td>
<td style="padding:10px 0;font-weight:600;text-align:right;white-space:nowrap"><div>${_.escape(value)}</div>${link ? renderRowLink(link, palette) : ''}</td>
</tr>`;

function renderHtmlBlock(block, palette) {
  if (typeof block === 'string') {
    return `<p>${toHtmlText(block)}</p>`;
  }
  if (block.subheading) {
    return `<h2 style="margin:22px 0 6px;font-size:17px;font-weight:600">${_.escape(block.subheading)}</h2>`;
  }
  if (block.highlight) {
    return `<p style="padding:14px;border-radius:10px;background:${COLORS.background};font-size:26px;font-weight:700;letter-spacing:2px;text-align:center">${toHtmlText(block.highlight)}</p>`;
  }
  if (block.facts) {
    return `<table style="width:100%;padding:10px 14px;border-radius:10px;background:${COLORS.background};font-size:14px">${block.facts.map(renderFactRow).join('\n')}</table>`;
  }
  if (block.rows) {
    return `<table style="width:100%;border-collapse:collapse;font-size:14px">${block.rows.map(row => renderHtmlRow(row, palette)).join('\n')}</table>`;
  }
  if (block.footer) {
    return `<p style="padding-top:14px;border-top:1px solid ${COLORS.hairline};color:${COLORS.textSecondary};font-size:13px">${toHtmlText(block.footer)}</p>`;
  }
  return `<p><a href="${_.escape(block.url)}" style="display:inline-block;padding:12px 22px;border-radius:10px;background:${palette.highlight};color:${palette.onHighlight};font-weight:600;text-decoration:none">${_.escape(block.label)}</a></p>`;
}

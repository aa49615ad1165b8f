import {
  RICH_TEXT_LINK_PATTERN,
  RICH_TEXT_TAGS,
} from '@kaambahi/domain/documents/richText';
import DOMPurify from 'dompurify';

const ALLOWLIST = {
  ALLOWED_TAGS: RICH_TEXT_TAGS,
  ALLOWED_ATTR: ['href'],
  ALLOWED_URI_REGEXP: RICH_TEXT_LINK_PATTERN,
  ALLOW_ARIA_ATTR: false,
  ALLOW_DATA_ATTR: false,
};

const EQUIVALENT_TAGS = {
  b: 'strong',
  i: 'em',
  h2: 'h1, h3, h4, h5, h6',
  div: 'table, caption, thead, tbody, tfoot, tr, blockquote, pre, dt, dd',
  span: 'td, th',
};

export function renameElement(element, tagName) {
  const replacement = element.ownerDocument.createElement(tagName);
  replacement.append(...element.childNodes);
  element.replaceWith(replacement);
}

function wrapChildren(element, tagName) {
  const wrapper = element.ownerDocument.createElement(tagName);
  wrapper.append(...element.childNodes);
  element.append(wrapper);
}

/** Google Docs styles spans, and wraps the whole copy in a `<b>` of normal weight. */
function convertInlineStyles(body) {
  for (const element of body.querySelectorAll('span[style], b[style]')) {
    const {fontWeight, fontStyle} = element.style;
    if (fontWeight === 'bold' || Number(fontWeight) >= 600) {
      wrapChildren(element, 'b');
    }
    if (fontStyle === 'italic') {
      wrapChildren(element, 'i');
    }
    if (fontWeight) {
      renameElement(element, 'span');
    }
  }
}

/** Maps markup onto allowed tags, so that emphasis and line breaks survive the allowlist. */
function normalizeMarkup(html) {
  const body = DOMPurify.sanitize(html, {RETURN_DOM: true});
  convertInlineStyles(body);
  body
    .querySelectorAll(':is(td, th):not(:last-child)')
    .forEach(cell => cell.append(' '));
  for (const [tagName, selector] of Object.entries(EQUIVALENT_TAGS)) {
    body
      .querySelectorAll(selector)
      .forEach(element => renameElement(element, tagName));
  }
  for (const block of body.querySelectorAll('div')) {
    if (!block.querySelector('p, h2, ul, ol, div')) {
      renameElement(block, 'p');
    }
  }
  for (const link of body.querySelectorAll('a')) {
    if (!RICH_TEXT_LINK_PATTERN.test(link.getAttribute('href'))) {
      renameElement(link, 'span');
    }
  }
  return body.innerHTML;
}

export function sanitizeToFragment(html) {
  const fragment = DOMPurify.sanitize(normalizeMarkup(html), {
    ...ALLOWLIST,
    RETURN_DOM_FRAGMENT: true,
  });
  return document.importNode(fragment, true);
}

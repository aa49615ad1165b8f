export const RICH_TEXT_TAGS = [
  'p',
  'br',
  'b',
  'i',
  'h2',
  'ul',
  'ol',
  'li',
  'a',
];

export const RICH_TEXT_LINK_PATTERN = /^(https?:\/\/|mailto:)/i;

const EMAIL_ADDRESS = /^[^\s@/:]+@[^\s@/.]+\.[^\s@/]+$/;
const WEB_ADDRESS = /^[^\s@/:.]+\.[^\s@/:?#]+(:\d+)?([/?#]\S*)?$/;

/** Turns a typed web or e-mail address into a link's URL. Returns null for other text. */
export function parseLinkAddress(text) {
  const [scheme = ''] = text.match(RICH_TEXT_LINK_PATTERN) ?? [];
  const address = text.slice(scheme.length);
  if (WEB_ADDRESS.test(address)) {
    return scheme ? text : `https://${address}`;
  }
  return EMAIL_ADDRESS.test(address) ? `mailto:${address}` : null;
}

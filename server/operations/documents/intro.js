import {documentSchema} from '@kaambahi/domain/schemas/documents';
import {parseInput} from '@kaambahi/domain/schemas/parsing';
import {
  RICH_TEXT_LINK_PATTERN,
  RICH_TEXT_TAGS,
} from '@kaambahi/domain/documents/richText';
import sanitizeHtml from 'sanitize-html';
import {z} from 'zod';

const renameTags = (tagNames, newName) =>
  Object.fromEntries(tagNames.map(tagName => [tagName, newName]));

const INTRO_OPTIONS = {
  allowedTags: RICH_TEXT_TAGS,
  allowedAttributes: {a: ['href']},
  transformTags: {
    strong: 'b',
    em: 'i',
    ...renameTags(['h1', 'h3', 'h4', 'h5', 'h6'], 'h2'),
    // Dropping these tags would join the text of adjacent blocks.
    ...renameTags(['div', 'blockquote', 'pre', 'td', 'th', 'dt', 'dd'], 'p'),
    a: (tagName, attribs) => ({
      tagName: RICH_TEXT_LINK_PATTERN.test(attribs.href) ? 'a' : 'span',
      attribs,
    }),
  },
};

const introSchema = z.object({introHtml: documentSchema.shape.introHtml});

const hasText = html => sanitizeHtml(html, {allowedTags: []}).trim() !== '';

/** Reduces `html` to the allowed tags. Returns null if it has no text. */
export function sanitizeIntro(html) {
  if (!html || !hasText(html)) {
    return null;
  }
  // Escaping lengthens the text, so the length limit is checked again.
  const introHtml = sanitizeHtml(html, INTRO_OPTIONS);
  return parseInput(introSchema, {introHtml}).introHtml;
}

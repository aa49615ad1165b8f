import {Parser} from 'htmlparser2';

const BLOCK_TAGS = ['p', 'h2', 'ul', 'ol', 'li'];
const SAFE_LINK = /^(https?:\/\/|mailto:|tel:)/i;
const NON_ASCII = /[^!-~\p{Surrogate}]/gu;

// A PDF link must be ASCII, and some readers open file: and javascript: links.
const parseLink = (href = '') =>
  SAFE_LINK.test(href) ? href.replace(NON_ASCII, encodeURI) : undefined;

/** Returns the context of an element's children, given its parent's. */
function deriveContext(parent, tag, attributes) {
  const addFormat = format => ({
    ...parent,
    format: {...parent.format, ...format},
  });
  switch (tag) {
    case 'b':
      return addFormat({weight: 'SemiBold'});
    case 'i':
      return addFormat({isItalic: true});
    case 'a':
      return addFormat({link: parseLink(attributes.href)});
    case 'h2':
      return {...parent, isHeading: true};
    case 'ul':
    case 'ol':
      return {
        ...parent,
        listDepth: parent.listDepth + 1,
        list: {isOrdered: tag === 'ol', itemCount: 0},
      };
    default:
      return parent;
  }
}

function takeListMarker(list) {
  if (!list?.isOrdered) {
    return '•';
  }
  list.itemCount += 1;
  return `${list.itemCount}.`;
}

/** Flattens rich text to `{spans, isHeading, listDepth, marker}` paragraphs. */
export function parseRichText(html) {
  const paragraphs = [];
  const ancestors = [];
  let context = {format: {}, isHeading: false, listDepth: 0};
  let paragraph = null;
  let marker = null;

  function appendText(text) {
    if (!paragraph && text.trim()) {
      const {isHeading, listDepth} = context;
      paragraph = {spans: [], isHeading, listDepth, marker};
      paragraphs.push(paragraph);
      marker = null;
    }
    paragraph?.spans.push({text, ...context.format});
  }

  function endParagraphAt(tag) {
    if (BLOCK_TAGS.includes(tag)) {
      paragraph = null;
    }
  }

  const parser = new Parser({
    onopentag(tag, attributes) {
      endParagraphAt(tag);
      ancestors.push(context);
      context = deriveContext(context, tag, attributes);
      if (tag === 'li') {
        marker = takeListMarker(context.list);
      } else if (tag === 'br') {
        appendText('\n');
      }
    },
    ontext: text => appendText(text.replace(/\s+/g, ' ')),
    onclosetag(tag) {
      endParagraphAt(tag);
      context = ancestors.pop() ?? context;
      if (tag === 'li') {
        marker = null;
      }
    },
  });
  parser.end(html);
  return paragraphs;
}

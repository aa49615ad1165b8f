import {RICH_TEXT_LINK_PATTERN} from '@kaambahi/domain/documents/richText';
import {renameElement} from './sanitize.js';

function setBlockTag(editor, tagName) {
  editor.modifyBlocks(fragment => {
    for (const block of fragment.querySelectorAll('p, h2, div')) {
      renameElement(block, tagName);
    }
    return fragment;
  });
  editor.focus();
}

const FORMATS = {
  bold: {
    tagName: 'B',
    add: editor => editor.bold(),
    remove: editor => editor.removeBold(),
  },
  italic: {
    tagName: 'I',
    add: editor => editor.italic(),
    remove: editor => editor.removeItalic(),
  },
  heading: {
    tagName: 'H2',
    add: editor => setBlockTag(editor, 'h2'),
    remove: editor => setBlockTag(editor, 'p'),
  },
  bulletList: {
    tagName: 'UL',
    add: editor => editor.makeUnorderedList(),
    remove: editor => editor.removeList(),
  },
  numberedList: {
    tagName: 'OL',
    add: editor => editor.makeOrderedList(),
    remove: editor => editor.removeList(),
  },
  link: {
    tagName: 'A',
    add: (editor, url) =>
      RICH_TEXT_LINK_PATTERN.test(url) && editor.makeLink(url),
    remove: editor => editor.removeLink(),
  },
};

export function getActiveFormats(editor) {
  return Object.keys(FORMATS).filter(format =>
    editor.hasFormat(FORMATS[format].tagName),
  );
}

/** A `url` sets the link even if the selection already has one. */
export function toggleFormat(editor, format, url) {
  const {tagName, add, remove} = FORMATS[format];
  if (editor.hasFormat(tagName) && !url) {
    remove(editor);
  } else {
    add(editor, url);
  }
}

import './fonts.js';
import Squire from 'squire-rte';
import {connectToApp, postToApp} from '../bridge.js';
import {getActiveFormats, toggleFormat} from './formats.js';
import {sanitizeToFragment} from './sanitize.js';
import {showContent} from './viewer.js';

const root = document.getElementById('editor');
const editor = new Squire(root, {
  blockTag: 'P',
  sanitizeToDOMFragment: sanitizeToFragment,
});

// Squire holds the caret in an empty element with a zero-width space.
const hasText = () => /[^\s\u200b]/.test(root.textContent);

/** Drops what editing leaves behind: non-breaking spaces and blank lines at the end. */
function getContentHtml() {
  const fragment = sanitizeToFragment(editor.getHTML());
  while (fragment.lastChild?.textContent.trim() === '') {
    fragment.lastChild.remove();
  }
  const container = document.createElement('div');
  container.append(fragment);
  return container.innerHTML.replaceAll('&nbsp;', ' ');
}

function updatePlaceholder() {
  root.classList.toggle('empty', !hasText() && !root.querySelector('li'));
}

function reportChange() {
  updatePlaceholder();
  postToApp({
    type: 'changed',
    html: hasText() ? getContentHtml() : '',
  });
}

function reportSelection() {
  postToApp({type: 'selection', formats: getActiveFormats(editor)});
}

function applyColors(colors) {
  for (const [name, color] of Object.entries(colors)) {
    document.body.style.setProperty(`--${name}`, color);
  }
}

function loadContent({html, label, placeholder, colors, fontScale = 1}) {
  root.style.fontSize = `${Math.max(fontScale, 1)}em`;
  root.setAttribute('aria-label', label);
  root.setAttribute('aria-placeholder', placeholder ?? '');
  applyColors(colors);
  editor.setHTML(html ?? '');
  updatePlaceholder();
}

/** Replaces the editor with a read-only view. */
function showReadOnly({colors, ...content}) {
  root.hidden = true;
  applyColors(colors);
  showContent(content);
}

const focusEditor = () => editor.focus().moveCursorToEnd();

function applyFormat({format, url}) {
  toggleFormat(editor, format, url);
  reportSelection();
}

editor.addEventListener('input', reportChange);
editor.addEventListener('pathChange', reportSelection);
editor.addEventListener('select', reportSelection);

connectToApp({
  load: loadContent,
  format: applyFormat,
  focus: focusEditor,
  show: showReadOnly,
});

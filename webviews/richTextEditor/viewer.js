import {postToApp} from '../bridge.js';
import {sanitizeToFragment} from './sanitize.js';

const viewer = document.getElementById('viewer');

function reportHeight() {
  // A hidden page measures zero, which must not collapse its frame.
  const height = Math.ceil(viewer.getBoundingClientRect().height);
  if (height > 0) {
    postToApp({type: 'resized', height});
  }
}

/** The frame refuses navigation, so the app opens links. */
function reportLinkPress(event) {
  const link = event.target.closest('a');
  if (link) {
    event.preventDefault();
    postToApp({type: 'linkPressed', url: link.href});
  }
}

export function showContent({html, fontSize}) {
  viewer.hidden = false;
  viewer.style.fontSize = `${fontSize}px`;
  viewer.replaceChildren(sanitizeToFragment(html));
  reportHeight();
}

new ResizeObserver(reportHeight).observe(viewer);
viewer.addEventListener('click', reportLinkPress);

import {RAW_TEXT} from '../../support/rawText.js';

// Chromium itself logs refusals and lost connections, which journeys cause on purpose.
const FAILED_REQUEST =
  /^Failed to load resource: (net::|the server responded with a status of 4)/;
const FAILED_SOCKET = /^WebSocket connection to '[^']*\/api\/socket\.io\//;

const isExpectedMessage = message =>
  FAILED_SOCKET.test(message.text()) ||
  (FAILED_REQUEST.test(message.text()) &&
    message.location().url.includes('/api/'));

/** Runs in the page. Logs an error for each text or label that matches `source`. */
function reportRawText(source) {
  const pattern = new RegExp(source);
  const attributeFilter = ['aria-label', 'placeholder'];

  function checkNode(node) {
    const texts =
      node.nodeType === Node.ELEMENT_NODE
        ? attributeFilter.map(name => node.getAttribute(name))
        : [node.nodeValue];
    texts
      .filter(text => pattern.test(text))
      .forEach(text => console.error(`Raw text: "${text}"`));
    node.childNodes.forEach(checkNode);
  }

  const observer = new MutationObserver(mutations =>
    mutations
      .flatMap(({type, addedNodes, target}) =>
        type === 'childList' ? [...addedNodes] : [target],
      )
      .forEach(checkNode),
  );
  document.addEventListener('DOMContentLoaded', () => {
    // Web view pages and the payment page have no root.
    const root = document.getElementById('root');
    if (root) {
      checkNode(root);
      observer.observe(root, {
        subtree: true,
        childList: true,
        characterData: true,
        attributeFilter,
      });
    }
  });
}

/** Returns an array that collects exceptions, console errors and warnings, and raw text on screen. */
export async function collectPageProblems(page) {
  const problems = [];
  page.on('pageerror', error => problems.push(error.stack));
  page.on('console', message => {
    const isProblem =
      ['error', 'warning'].includes(message.type()) &&
      !isExpectedMessage(message);
    if (isProblem) {
      problems.push(`${message.text()} (${message.location().url})`);
    }
  });
  await page.addInitScript(reportRawText, RAW_TEXT.source);
  return problems;
}

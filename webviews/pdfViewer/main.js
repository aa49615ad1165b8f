// With the worker module already loaded, pdf.js runs it on the main thread
// instead of fetching it.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import {fromBase64} from '@exodus/bytes/base64.js';
import throttle from 'lodash/throttle.js';
import {VerbosityLevel, getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {connectToApp, postToApp} from '../bridge.js';
import {createPageView} from './pageView.js';

const REDRAW_INTERVAL_MS = 150;

let pdf = null;
let pageViews = [];
let lastTask = Promise.resolve();

/** Runs tasks in order, so that a document is never destroyed while it is drawn. */
function enqueueTask(task) {
  lastTask = lastTask.then(task).catch(() => postToApp({type: 'failed'}));
}

async function updatePages() {
  for (const pageView of pageViews) {
    await pageView.updateCanvas();
  }
}

async function showDocument({base64, backgroundColor}) {
  const container = document.querySelector('main');
  document.body.style.backgroundColor = backgroundColor;
  pageViews.forEach(pageView => pageView.releaseCanvas());
  pageViews = [];
  container.replaceChildren();
  await pdf?.destroy();

  pdf = await getDocument({
    data: fromBase64(base64),
    isEvalSupported: false,
    useWasm: false,
    // Otherwise pdf.js warns that it runs on the main thread.
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    pageViews.push(createPageView(await pdf.getPage(pageNumber)));
  }
  container.append(...pageViews.map(pageView => pageView.element));
  await updatePages();
  postToApp({type: 'rendered', pageCount: pdf.numPages});
}

const scheduleUpdate = throttle(
  () => enqueueTask(updatePages),
  REDRAW_INTERVAL_MS,
);
window.addEventListener('scroll', scheduleUpdate);
window.visualViewport.addEventListener('scroll', scheduleUpdate);
window.visualViewport.addEventListener('resize', scheduleUpdate);

connectToApp({show: message => enqueueTask(() => showDocument(message))});

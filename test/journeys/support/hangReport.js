import {setTimeout as sleep} from 'node:timers/promises';

const REPLY_TIMEOUT_MS = 5000;

const raceTimeout = promise =>
  Promise.race([promise, sleep(REPLY_TIMEOUT_MS, null, {ref: false})]);

/**
 * Returns a function that throws if `page` does not respond, with its script's stack.
 * The debugger is attached beforehand, because a blocked page accepts only its `pause`.
 */
export async function watchForHang(page) {
  const session = await page.context().newCDPSession(page);
  const scriptUrls = new Map();
  session.on('Debugger.scriptParsed', ({scriptId, url}) =>
    scriptUrls.set(scriptId, url),
  );
  await session.send('Debugger.enable');

  const formatFrame = ({functionName, location}) =>
    `${functionName} ${scriptUrls.get(location.scriptId)}:${location.lineNumber + 1}:${location.columnNumber + 1}`;

  async function readStack() {
    const [{callFrames}] = await Promise.all([
      new Promise(resolve => session.once('Debugger.paused', resolve)),
      session.send('Debugger.pause'),
    ]);
    return callFrames.map(formatFrame).join('\n');
  }

  return async function assertResponsive() {
    if (await raceTimeout(page.evaluate(() => true))) {
      return;
    }
    const stack = await raceTimeout(readStack());
    throw new Error(
      stack
        ? `The page is unresponsive, in this script:\n${stack}`
        : 'The page is unresponsive outside any script, so Chromium is blocked',
    );
  };
}

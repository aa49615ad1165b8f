import _ from 'lodash';
import Piscina from 'piscina';

// pdf.js runs in its own thread, because it replaces JSON.stringify, Array.prototype.push
// and other built-ins with slow polyfills, which the server under test would then use.
const getPool = _.once(
  () =>
    new Piscina({
      filename: new URL('../print/readPdf.js', import.meta.url).href,
      name: 'readPdf',
      maxThreads: 1,
    }),
);

/** Resolves with what `readPdf` in test/print/ returns. */
export const readPdf = bytes => getPool().run(bytes);

import {create as createFont} from 'fontkit';
import {getFontName, listScripts} from './text/scripts.js';

const WEIGHTS = ['Regular', 'SemiBold'];

/**
 * pdfkit caches the glyph run of every distinct word, and reads only its glyphs and
 * positions. The shaper's state would add about 4 KB for each word in an Indian script.
 */
function parseFont(bytes) {
  const font = createFont(bytes);
  const shapeText = font.layout.bind(font);
  font.layout = (...args) =>
    Object.assign(shapeText(...args), {features: null, glyphInfos: null});
  return font;
}

/**
 * Creates a cache of parsed fonts, to be shared by every render.
 * `readFont(fileName)` resolves to the bytes of a file in assets/fonts.
 */
export function createFontLibrary(readFont) {
  const fontPromises = new Map();

  function loadFont(name) {
    if (!fontPromises.has(name)) {
      const fontPromise = readFont(`${name}.ttf`).then(bytes => ({
        name,
        font: parseFont(bytes),
      }));
      fontPromises.set(name, fontPromise);
      // A failed read is not cached, so the next render retries it.
      fontPromise.catch(() => fontPromises.delete(name));
    }
    return fontPromises.get(name);
  }

  /** Resolves to a `{name, font}` for each weight of each script in `text`. */
  function loadFontsForText(text) {
    const names = listScripts(text).flatMap(script =>
      WEIGHTS.map(weight => getFontName(script, weight)),
    );
    return Promise.all(names.map(loadFont));
  }

  return {loadFontsForText};
}

let fontLibrary;

/** Returns the parsed fonts that every PDF shares. fontkit loads on the first call. */
export async function loadFontLibrary(files) {
  const {createFontLibrary} = await import('@kaambahi/domain/print/fonts');
  fontLibrary ??= createFontLibrary(files.readFont);
  return fontLibrary;
}

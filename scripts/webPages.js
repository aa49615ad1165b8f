import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'rolldown';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const PAGE_NAMES = ['imageViewer', 'pdfViewer', 'richTextEditor'];
const SCRIPT_TAG = '<script type="module" src="./main.js"></script>';

export const WEB_PAGES_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'build/webviews',
);

async function bundleScript(entryPath) {
  const {output} = await build({
    input: entryPath,
    write: false,
    moduleTypes: {'.ttf': 'binary'},
    // The web view of iOS 15.1, the oldest version that React Native supports.
    transform: {target: 'safari15'},
    output: {minify: true, codeSplitting: false},
  });
  return output[0].code;
}

/** Returns a page of webviews/ as HTML with its code and libraries inlined. */
async function bundleWebPage(pageName) {
  const sourceDirectory = path.join(PROJECT_DIRECTORY, 'webviews', pageName);
  const template = await readFile(
    path.join(sourceDirectory, 'index.html'),
    'utf8',
  );
  const code = await bundleScript(path.join(sourceDirectory, 'main.js'));
  // A replacer function, because `$&` in a replacement string is a pattern.
  return template.replace(
    SCRIPT_TAG,
    () => `<script type="module">${code}</script>`,
  );
}

export async function buildWebPages() {
  await mkdir(WEB_PAGES_DIRECTORY, {recursive: true});
  for (const pageName of PAGE_NAMES) {
    const outputPath = path.join(WEB_PAGES_DIRECTORY, `${pageName}.html`);
    await writeFile(outputPath, await bundleWebPage(pageName));
  }
}

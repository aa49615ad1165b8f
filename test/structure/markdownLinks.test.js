import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {describe, it} from 'node:test';
import {fileURLToPath} from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const INDEX_FILE = path.join('docs', 'README.md');

const resolveFromRoot = file => path.join(ROOT_DIRECTORY, file);

const listMarkdownFiles = (directory, options) =>
  readdirSync(resolveFromRoot(directory), options)
    .filter(name => name.endsWith('.md'))
    .map(name => path.join(directory, name));

const readWithoutCodeBlocks = file =>
  readFileSync(resolveFromRoot(file), 'utf8').replace(/```.*?```/gs, '');

/** Returns the anchor that GitHub gives a heading. */
const toAnchor = heading =>
  heading
    .toLowerCase()
    .replace(/[^\w -]/g, '')
    .replaceAll(' ', '-');

function listAnchors(file) {
  const headings = readWithoutCodeBlocks(file).matchAll(/^#+ (.+)$/gm);
  return [...headings].map(([, heading]) => toAnchor(heading));
}

/** Returns the links and images in `file` whose URL has no scheme. */
function listRelativeLinks(file) {
  const links = readWithoutCodeBlocks(file).matchAll(/\]\(([^:)]+)\)/g);
  return [...links].map(([, url]) => {
    const [relativePath, anchor] = url.split('#');
    const target = relativePath
      ? path.join(path.dirname(file), relativePath)
      : file;
    return {file, target, anchor};
  });
}

describe('Markdown links', () => {
  const manualFiles = listMarkdownFiles('docs', {recursive: true});
  const links = [
    ...manualFiles,
    ...listMarkdownFiles('.'),
    ...listMarkdownFiles('assets', {recursive: true}),
    ...listMarkdownFiles('dev', {recursive: true}),
  ].flatMap(listRelativeLinks);

  it('point to files that exist', () => {
    const brokenLinks = links.filter(
      ({target}) => !existsSync(resolveFromRoot(target)),
    );
    assert.deepEqual(brokenLinks, []);
  });

  it('point to headings that exist', () => {
    const brokenLinks = links
      .filter(
        ({target, anchor}) => anchor && existsSync(resolveFromRoot(target)),
      )
      .filter(({target, anchor}) => !listAnchors(target).includes(anchor));
    assert.deepEqual(brokenLinks, []);
  });

  it('lead from the index to every page of the manual', () => {
    const indexedFiles = listRelativeLinks(INDEX_FILE).map(link => link.target);
    const unlistedFiles = manualFiles.filter(
      file => file !== INDEX_FILE && !indexedFiles.includes(file),
    );
    assert.deepEqual(unlistedFiles, []);
  });
});

import {createRequire} from 'node:module';
import {pathToFileURL} from 'node:url';
import aliases from '../../../aliases.js';

const SOURCE_URL = new URL('../../../src/', import.meta.url).href;

/** Lets Node import src/ as Metro does: with `~` aliases, and without extensions. */
export function resolve(specifier, context, nextResolve) {
  const isSourceImport =
    specifier.startsWith('~') ||
    (specifier.startsWith('.') && context.parentURL?.startsWith(SOURCE_URL));
  if (!isSourceImport) {
    return nextResolve(specifier, context);
  }
  const path = createRequire(context.parentURL).resolve(
    specifier.replace(/^~\w+/, alias => aliases[alias]),
  );
  return {url: pathToFileURL(path).href, format: 'module', shortCircuit: true};
}

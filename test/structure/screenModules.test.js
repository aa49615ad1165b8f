import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {it} from 'node:test';
import _ from 'lodash';

const SCREENS_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../src/screens',
);

function listImportedModules(moduleName) {
  const directory = path.join(SCREENS_DIRECTORY, moduleName);
  const importedNames = readdirSync(directory, {recursive: true})
    .filter(file => file.endsWith('.js'))
    .map(file => readFileSync(path.join(directory, file), 'utf8'))
    .flatMap(source => source.match(/(?<=from '~screens\/)\w+/g) ?? []);
  return _.without(_.uniq(importedNames), moduleName);
}

/** Returns the modules that are in an import cycle, or that depend on one. */
function listCyclicModules(importsByModule) {
  const remaining = _.pickBy(importsByModule, importedNames =>
    importedNames.some(name => name in importsByModule),
  );
  return _.size(remaining) === _.size(importsByModule)
    ? remaining
    : listCyclicModules(remaining);
}

it('has no import cycle between screen modules', () => {
  const importsByModule = Object.fromEntries(
    readdirSync(SCREENS_DIRECTORY, {withFileTypes: true})
      .filter(entry => entry.isDirectory())
      .map(({name}) => [name, listImportedModules(name)]),
  );

  assert.deepEqual(listCyclicModules(importsByModule), {});
});

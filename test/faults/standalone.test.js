import assert from 'node:assert/strict';
import {execSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {isBuiltin} from 'node:module';
import path from 'node:path';
import {before, describe, it} from 'node:test';
import {fileURLToPath} from 'node:url';
import _ from 'lodash';
import {build} from 'rolldown';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const PACKAGE_NAME = /^(@[^/]+\/)?[^/]+/;

const getTopDirectory = filePath =>
  path.relative(PROJECT_DIRECTORY, filePath).split(path.sep)[0];

const isProjectImport = specifier =>
  /^(\.|@kaambahi\/)/.test(specifier) || path.isAbsolute(specifier);

function isDeclared({workspace, packageName}) {
  const manifestPath = path.join(PROJECT_DIRECTORY, workspace, 'package.json');
  return packageName in JSON.parse(readFileSync(manifestPath)).dependencies;
}

const listWorkerModules = () =>
  readdirSync(path.join(PROJECT_DIRECTORY, 'server/workers')).map(
    fileName => `./server/workers/${fileName}`,
  );

/** Follows the imports of the production entries and the worker threads through the project's own files. */
async function traceImports() {
  const filePaths = [];
  const packageImports = [];
  const tracer = {
    name: 'trace-imports',
    load(filePath) {
      filePaths.push(filePath);
    },
    resolveId(specifier, importer) {
      if (isProjectImport(specifier)) {
        return null;
      }
      if (!isBuiltin(specifier)) {
        packageImports.push({
          workspace: getTopDirectory(importer),
          packageName: specifier.match(PACKAGE_NAME)[0],
        });
      }
      return {id: specifier, external: true};
    },
  };
  await build({
    cwd: PROJECT_DIRECTORY,
    input: ['./server/main.js', './server/daily.js', ...listWorkerModules()],
    plugins: [tracer],
    write: false,
  });
  return {
    filePaths: filePaths.filter(filePath => path.isAbsolute(filePath)),
    packageImports,
  };
}

describe('a server-only install', () => {
  let graph;

  before(async () => {
    graph = await traceImports();
  });

  it('loads code from server/ and domain/ only', () => {
    assert.deepEqual(_.uniq(graph.filePaths.map(getTopDirectory)).sort(), [
      'domain',
      'server',
    ]);
  });

  it('declares each imported package in the workspace that imports it', () => {
    assert.ok(graph.packageImports.length > 0);
    assert.deepEqual(_.reject(graph.packageImports, isDeclared), []);
  });

  it('includes no React or React Native package', () => {
    const tree = execSync(
      'npm ls --workspace server --omit=dev --all --package-lock-only',
      {cwd: PROJECT_DIRECTORY, encoding: 'utf8'},
    );

    assert.match(tree, / express@/);
    assert.doesNotMatch(tree, /[ @]react\b/);
  });
});

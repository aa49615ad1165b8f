// Builds the release JavaScript for both platforms without a platform SDK.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {buildWebPages} from './webPages.js';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench'];

// The same binaries that React Native's Gradle and Xcode builds run.
const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

function runCommand(command, args) {
  execFileSync(command, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function runMetro(platform, bundlePath) {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function assertNoDevelopmentCode(bundlePath) {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources
    .map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
  if (developmentSources.length > 0) {
    throw new Error(
      `${bundlePath} contains development code: ${developmentSources.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  // With a source map, as in the native builds, debug info leaves the bytecode.
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-output-source-map',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

await buildWebPages();

for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(
    PROJECT_DIRECTORY,
    'build',
    platform,
    'index.bundle',
  );
  mkdirSync(path.dirname(bundlePath), {recursive: true});
  runMetro(platform, bundlePath);
  assertNoDevelopmentCode(bundlePath);
  const megabytes = statSync(compileBytecode(bundlePath)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
}

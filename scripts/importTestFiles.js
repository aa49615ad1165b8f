// Runs the node:test files that the arguments name, in this process.
import {pathToFileURL} from 'node:url';

for (const file of process.argv.slice(2)) {
  await import(pathToFileURL(file));
}

// Runs each node:test file that the parent process names, and replies when its tests have ended.
import {after, describe} from 'node:test';
import {pathToFileURL} from 'node:url';

process.on('message', file =>
  describe(file, async () => {
    after(() => process.send('ended'));
    await import(pathToFileURL(file));
  }),
);

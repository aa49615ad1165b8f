// An in-memory file system. Like the library, it has no default export, takes
// only strings, defaults to UTF-8 and creates no parent directory.
import path from 'node:path';
import {Platform} from 'react-native';

const DIRECTORY = Symbol('directory');

export const entries = new Map();
export const androidAssets = new Map();

export const CachesDirectoryPath = '/app/cache';
export const MainBundlePath =
  Platform.OS === 'ios' ? '/Kaambahi.app' : undefined;

function getEntry(store, entryPath) {
  if (!store.has(entryPath)) {
    throw new Error(`ENOENT: ${entryPath}`);
  }
  return store.get(entryPath);
}

export const exists = async entryPath => entries.has(entryPath);

export async function mkdir(directoryPath) {
  entries.set(directoryPath, DIRECTORY);
}

export async function writeFile(filePath, content, encoding = 'utf8') {
  if (typeof content !== 'string') {
    throw new TypeError('content must be a string');
  }
  getEntry(entries, path.posix.dirname(filePath));
  entries.set(filePath, Buffer.from(content, encoding));
}

export async function readFile(filePath, encoding = 'utf8') {
  return getEntry(entries, filePath).toString(encoding);
}

export async function readFileAssets(assetPath, encoding = 'utf8') {
  if (Platform.OS !== 'android') {
    throw new Error('readFileAssets is not available on iOS');
  }
  return getEntry(androidAssets, assetPath).toString(encoding);
}

export async function moveFile(sourceUri, destinationPath) {
  const sourcePath = sourceUri.replace('file://', '');
  getEntry(entries, path.posix.dirname(destinationPath));
  if (Platform.OS === 'ios' && entries.has(destinationPath)) {
    throw new Error(`EEXIST: ${destinationPath}`);
  }
  entries.set(destinationPath, getEntry(entries, sourcePath));
  entries.delete(sourcePath);
}

export async function unlink(entryPath) {
  getEntry(entries, entryPath);
  for (const key of entries.keys()) {
    if (`${key}/`.startsWith(`${entryPath}/`)) {
      entries.delete(key);
    }
  }
}

/** Maps a URL to a function from request headers to `{statusCode, headers, body}` or `{isResumable}`. */
export const urlHandlers = new Map();

// Like the library, it resolves with any status, and writes only a successful body.
export function downloadFile({fromUrl, toFile, headers, progress, resumable}) {
  async function runDownload() {
    const {body, isResumable, ...head} = urlHandlers.get(fromUrl)(headers);
    if (isResumable) {
      return new Promise(() => resumable?.());
    }
    if (head.statusCode >= 300) {
      return {...head, body};
    }
    await writeFile(toFile, body);
    progress({bytesWritten: body.length});
    return head;
  }
  return {jobId: 1, promise: runDownload()};
}

import * as fs from '@dr.pogodin/react-native-fs';
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {Platform} from 'react-native';

// On Android, react-native-share can expose only files in the cache directory.
const FILES_DIRECTORY = `${fs.CachesDirectoryPath}/files`;

// Characters that are reserved in paths or URIs. Document numbers hold slashes.
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]/g;

const PROGRESS_INTERVAL_MS = 500;

const sanitizeFileName = name => name.replace(RESERVED_CHARACTERS, '-');

const getFilePath = name => `${FILES_DIRECTORY}/${sanitizeFileName(name)}`;

const describeFile = ({name, type}) => ({
  uri: encodeURI(`file://${getFilePath(name)}`),
  name: sanitizeFileName(name),
  type,
});

async function removePath(entryPath) {
  if (await fs.exists(entryPath)) {
    await fs.unlink(entryPath);
  }
}

// When iOS could resume a broken download, the library leaves its promise pending.
const runDownload = options =>
  new Promise((resolve, reject) => {
    fs.downloadFile({
      ...options,
      resumable: () =>
        reject(new Error(`Download of ${options.fromUrl} was interrupted`)),
    }).promise.then(resolve, reject);
  });

function readAssetAsBase64(assetPath) {
  return Platform.OS === 'android'
    ? fs.readFileAssets(assetPath, 'base64')
    : fs.readFile(`${fs.MainBundlePath}/${assetPath}`, 'base64');
}

/** Moves the file at `uri` to the directory that `clearFiles` empties. */
export async function moveToFilesDirectory({uri, name, type}) {
  const filePath = getFilePath(name);
  await fs.mkdir(FILES_DIRECTORY);
  // On iOS, moveFile rejects if the destination exists.
  await removePath(filePath);
  await fs.moveFile(decodeURIComponent(uri), filePath);
  return describeFile({name, type});
}

export const files = {
  async writeFile({name, type, bytes}) {
    const filePath = getFilePath(name);
    await fs.mkdir(FILES_DIRECTORY);
    await fs.writeFile(filePath, toBase64(bytes), 'base64');
    return describeFile({name, type});
  },

  /** Streams `url` to a file, which holds the response only if `status` is 200. */
  async downloadFile({url, headers, name, type, idleTimeoutMs, onProgress}) {
    await fs.mkdir(FILES_DIRECTORY);
    const result = await runDownload({
      fromUrl: url,
      toFile: getFilePath(name),
      headers,
      connectionTimeout: idleTimeoutMs,
      readTimeout: idleTimeoutMs,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({bytesWritten}) => onProgress(bytesWritten),
    });
    return {
      status: result.statusCode,
      headers: result.headers,
      errorBody: result.body,
      file: describeFile({name, type}),
    };
  },

  async readFile(name) {
    const filePath = getFilePath(name);
    if (!(await fs.exists(filePath))) {
      return null;
    }
    return fromBase64(await fs.readFile(filePath, 'base64'));
  },

  clearFiles: () => removePath(FILES_DIRECTORY),

  toFormPart: async ({uri, name, type}) => ({uri, name, type}),

  readFont: async fileName =>
    fromBase64(await readAssetAsBase64(`fonts/${fileName}`)),
};

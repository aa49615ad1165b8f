import * as fs from '@dr.pogodin/react-native-fs';
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {Platform} from 'react-native';

// On Android, react-native-share can expose only files in the cache directory.
const FILES_DIRECTORY = `${fs.CachesDirectoryPath}/files`;

// Characters that are reserved in paths or URIs. Document numbers hold slashes.
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]/g;

const sanitizeFileName = name => name.replace(RESERVED_CHARACTERS, '-');

const getFilePath = name => `${FILES_DIRECTORY}/${sanitizeFileName(name)}`;

function readAsset(assetPath, encoding) {
  return Platform.OS === 'android'
    ? fs.readFileAssets(assetPath, encoding)
    : fs.readFile(`${fs.MainBundlePath}/${assetPath}`, encoding);
}

export const files = {
  async writeFile({name, type, bytes}) {
    const filePath = getFilePath(name);
    await fs.mkdir(FILES_DIRECTORY);
    await fs.writeFile(filePath, toBase64(bytes), 'base64');
    return {
      uri: encodeURI(`file://${filePath}`),
      name: sanitizeFileName(name),
      type,
    };
  },

  async readFile(name) {
    const filePath = getFilePath(name);
    if (!(await fs.exists(filePath))) {
      return null;
    }
    return fromBase64(await fs.readFile(filePath, 'base64'));
  },

  async clearFiles() {
    if (await fs.exists(FILES_DIRECTORY)) {
      await fs.unlink(FILES_DIRECTORY);
    }
  },

  toFormPart: async ({uri, name, type}) => ({uri, name, type}),

  readFont: async fileName =>
    fromBase64(await readAsset(`fonts/${fileName}`, 'base64')),

  readWebPage: pageName => readAsset(`webviews/${pageName}.html`, 'utf8'),
};

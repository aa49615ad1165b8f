import {CachesDirectoryPath, exists} from '@dr.pogodin/react-native-fs';

/** The system share sheet. Resolves to whether the user completed the share. */
export const showShareSheet = jest.fn(async () => true);

// Android's file provider exposes only the cache directory.
async function assertShareable({url, type}) {
  const isInCache = url.startsWith(`file://${CachesDirectoryPath}/`);
  const filePath = decodeURIComponent(new URL(url).pathname);
  if (!type || !isInCache || !(await exists(filePath))) {
    throw new Error(`Cannot share url ${url} with type ${type}`);
  }
}

async function open({failOnCancel = true, ...content}) {
  if (content.url) {
    await assertShareable(content);
  }
  const success = await showShareSheet(content);
  if (!success && failOnCancel) {
    throw new Error('User did not share');
  }
  return {success};
}

export default {open};

// Cache Storage stands in for the cache directory: both survive a restart.
const CACHE_NAME = 'files';

const FONT_URLS = import.meta.glob('./*.ttf', {
  base: '../../../assets/fonts',
  query: '?url',
  import: 'default',
  eager: true,
});

const toCacheKey = name => `/${encodeURIComponent(name)}`;

const readBytes = async response =>
  new Uint8Array(await response.arrayBuffer());

export async function fetchAsset(url) {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response;
}

export function toDeviceFile(browserFile) {
  const {name, type} = browserFile;
  return {uri: URL.createObjectURL(browserFile), name, type};
}

export async function toBrowserFile({uri, name, type}) {
  const response = await fetch(uri);
  return new File([await response.blob()], name, {type});
}

export const files = {
  async writeFile({name, type, bytes}) {
    const browserFile = new File([bytes], name, {type});
    const cache = await caches.open(CACHE_NAME);
    await cache.put(toCacheKey(name), new Response(browserFile));
    return toDeviceFile(browserFile);
  },

  async downloadFile({url, headers, name, type, onProgress}) {
    const response = await fetch(url, {headers});
    const head = {
      status: response.status,
      headers: Object.fromEntries(response.headers),
    };
    if (!response.ok) {
      return {...head, errorBody: await response.text()};
    }
    const bytes = await readBytes(response);
    onProgress(bytes.length);
    return {...head, file: await files.writeFile({name, type, bytes})};
  },

  async readFile(name) {
    const cache = await caches.open(CACHE_NAME);
    const response = await cache.match(toCacheKey(name));
    return response ? readBytes(response) : null;
  },

  async clearFiles() {
    await caches.delete(CACHE_NAME);
  },

  toFormPart: toBrowserFile,

  async readFont(fileName) {
    return readBytes(await fetchAsset(FONT_URLS[`./${fileName}`]));
  },
};

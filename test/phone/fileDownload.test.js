import {entries, urlHandlers} from '@dr.pogodin/react-native-fs';
import {files} from '~native/files';
import {downloadToFile} from '~services/fileDownload';
import {createHttpClient} from '~services/http';

const API_URL = 'https://api.firm.example';
const API_HEADERS = {'Kaambahi-Api': '1'};

async function downloadFrom(handleRequest) {
  urlHandlers.set(`${API_URL}/export`, handleRequest);
  const http = createHttpClient({
    device: {apiUrl: API_URL, keychain: {writeTokens: jest.fn()}},
    isOnline: () => true,
  });
  await http.credentials.saveTokens({accessToken: 'access'});
  return downloadToFile(http, '/export', {
    files,
    name: 'export.zip',
    type: 'application/zip',
    onProgress: jest.fn(),
  });
}

beforeEach(() => entries.clear());

test('saves an authorised download in the cache directory', async () => {
  const file = await downloadFrom(({Authorization}) => ({
    statusCode: 200,
    headers: API_HEADERS,
    body: Authorization,
  }));

  expect(file.uri).toBe('file:///app/cache/files/export.zip');
  expect(String(entries.get('/app/cache/files/export.zip'))).toBe(
    'Bearer access',
  );
});

test("rejects with the server's refusal", async () => {
  const download = downloadFrom(() => ({
    statusCode: 409,
    headers: {...API_HEADERS, 'Content-Type': 'application/problem+json'},
    body: '{"code":"export_in_progress"}',
  }));

  await expect(download).rejects.toMatchObject({code: 'export_in_progress'});
});

test("does not take a captive portal's page for the file", async () => {
  const download = downloadFrom(() => ({
    statusCode: 200,
    headers: {},
    body: '<html>',
  }));

  await expect(download).rejects.toMatchObject({code: 'unreachable'});
});

test('rejects when the connection breaks and iOS offers to resume', async () => {
  const download = downloadFrom(() => ({isResumable: true}));

  await expect(download).rejects.toMatchObject({code: 'unreachable'});
});

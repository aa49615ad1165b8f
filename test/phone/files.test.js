import {
  MainBundlePath,
  androidAssets,
  entries,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {files} from '~native/files';

const EVERY_BYTE = Uint8Array.from({length: 256}, (_, index) => index);

const writePdf = name =>
  files.writeFile({name, type: 'application/pdf', bytes: EVERY_BYTE});

function installAsset(assetPath, content) {
  if (Platform.OS === 'android') {
    androidAssets.set(assetPath, Buffer.from(content));
  } else {
    entries.set(`${MainBundlePath}/${assetPath}`, Buffer.from(content));
  }
}

beforeEach(() => entries.clear());

test('reads back every byte value that was written', async () => {
  await writePdf('invoice.pdf');
  expect(await files.readFile('invoice.pdf')).toEqual(EVERY_BYTE);
});

test('replaces the slashes of a document number in the file name', async () => {
  const file = await writePdf('INV/25-26/0042.pdf');
  expect(file.name).toBe('INV-25-26-0042.pdf');
});

test('reads a file by the name that it was written with', async () => {
  await writePdf('/media/logo');
  expect(await files.readFile('/media/logo')).toEqual(EVERY_BYTE);
});

test('reads a missing file as null', async () => {
  expect(await files.readFile('missing.pdf')).toBeNull();
});

test('clearFiles removes written files', async () => {
  await writePdf('invoice.pdf');
  await files.clearFiles();
  expect(await files.readFile('invoice.pdf')).toBeNull();
});

test('clearFiles succeeds before any file is written', async () => {
  await expect(files.clearFiles()).resolves.toBeUndefined();
});

test("reads a font from the app's assets", async () => {
  installAsset('fonts/Poppins-Bold.ttf', EVERY_BYTE);
  expect(await files.readFont('Poppins-Bold.ttf')).toEqual(EVERY_BYTE);
});

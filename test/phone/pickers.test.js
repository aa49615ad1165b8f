import {fileURLToPath} from 'node:url';
import {entries} from '@dr.pogodin/react-native-fs';
import {pick} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {files} from '~native/files';
import {pickers} from '~native/pickers';

describe('pickImage', () => {
  test("corrects iOS's image/jpg to image/jpeg", async () => {
    const uri = 'file:///tmp/logo.jpg';
    launchImageLibrary.mockResolvedValueOnce({
      assets: [{uri, fileName: 'logo.jpg', type: 'image/jpg'}],
    });
    expect(await pickers.pickImage()).toEqual({
      status: 'picked',
      file: {uri, name: 'logo.jpg', type: 'image/jpeg'},
    });
  });

  test('requests the options that convert HEIC', async () => {
    launchImageLibrary.mockResolvedValueOnce({didCancel: true});
    await pickers.pickImage();
    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({
        quality: 0.9,
        assetRepresentationMode: 'compatible',
      }),
    );
  });

  test.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'denied'],
  ])('maps %j to %s', async (response, status) => {
    launchImageLibrary.mockResolvedValueOnce(response);
    expect(await pickers.pickImage()).toEqual({status});
  });

  test('rejects on any other error code', async () => {
    launchImageLibrary.mockResolvedValueOnce({
      errorCode: 'others',
      errorMessage: 'Disk full',
    });
    await expect(pickers.pickImage()).rejects.toThrow('Disk full');
  });
});

describe('pickDocument', () => {
  const SOURCE_URI = 'content://downloads/7';

  function pickDocument(content) {
    entries.set(SOURCE_URI, Buffer.from(content));
    pick.mockResolvedValueOnce([
      {uri: SOURCE_URI, name: 'HDFC Jan.csv', type: null},
    ]);
    return pickers.pickDocument();
  }

  const readContent = ({uri}) => entries.get(fileURLToPath(uri))?.toString();

  beforeEach(() => entries.clear());

  test('supplies a type when the provider gives none', async () => {
    expect(await pickDocument('rows')).toMatchObject({
      status: 'picked',
      file: {name: 'HDFC Jan.csv', type: 'application/octet-stream'},
    });
  });

  test('returns a copy that outlives the picked file', async () => {
    const {file} = await pickDocument('rows');
    entries.delete(SOURCE_URI);
    expect(readContent(file)).toBe('rows');
  });

  test('replaces an earlier copy of the same name', async () => {
    await pickDocument('rows');
    const {file} = await pickDocument('corrected rows');
    expect(readContent(file)).toBe('corrected rows');
  });

  test('keeps the copy where clearFiles removes it', async () => {
    await pickDocument('rows');
    await files.clearFiles();
    expect([...entries.keys()]).toEqual([SOURCE_URI]);
  });

  test('rejects when the file cannot be copied', async () => {
    pick.mockResolvedValueOnce([{uri: SOURCE_URI}]);
    await expect(pickers.pickDocument()).rejects.toThrow('No such file');
  });

  test('reports cancellation', async () => {
    pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
    expect(await pickers.pickDocument()).toEqual({status: 'cancelled'});
  });

  test('rejects on any other error', async () => {
    pick.mockRejectedValueOnce(new Error('No provider'));
    await expect(pickers.pickDocument()).rejects.toThrow('No provider');
  });
});

describe('attachments', () => {
  beforeEach(() => entries.clear());

  function takePhoto() {
    entries.set('/tmp/1F2E.jpg', Buffer.from('photo'));
    launchCamera.mockResolvedValueOnce({
      assets: [{uri: 'file:///tmp/1F2E.jpg', type: 'image/jpg', fileSize: 5}],
    });
    return pickers.takePhoto();
  }

  async function pickPdf() {
    const uri = 'content://downloads/8';
    entries.set(uri, Buffer.from('%PDF'));
    pick.mockResolvedValueOnce([
      {uri, name: 'Bill.pdf', type: 'application/pdf'},
    ]);
    return (await pickers.pickPdf()).files[0];
  }

  test('takePhoto returns a readable name, the type and the size', async () => {
    expect((await takePhoto()).files).toMatchObject([
      {name: 'Photo.jpg', type: 'image/jpeg', size: 5},
    ]);
  });

  test('takePhoto keeps the photo where clearFiles removes it', async () => {
    await takePhoto();
    await files.clearFiles();
    expect(entries.size).toBe(0);
  });

  test('takePhoto reports a device without a camera', async () => {
    launchCamera.mockResolvedValueOnce({errorCode: 'camera_unavailable'});
    expect((await pickers.takePhoto()).status).toBe('unavailable');
  });

  test('pickPhotos limits the selection', async () => {
    launchImageLibrary.mockResolvedValueOnce({didCancel: true});
    await pickers.pickPhotos({maxCount: 3});
    expect(launchImageLibrary).toHaveBeenLastCalledWith(
      expect.objectContaining({selectionLimit: 3}),
    );
  });

  test('pickPdf keeps two files of one name apart', async () => {
    const [first, second] = [await pickPdf(), await pickPdf()];
    expect(second.name).toBe('Bill.pdf');
    expect(second.uri).not.toBe(first.uri);
  });
});

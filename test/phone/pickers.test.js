import {pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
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
  test('supplies a type when the provider gives none', async () => {
    const document = {uri: 'content://downloads/7', name: 'clients.csv'};
    pick.mockResolvedValueOnce([{...document, type: null, size: 10}]);
    expect(await pickers.pickDocument()).toEqual({
      status: 'picked',
      file: {...document, type: 'application/octet-stream'},
    });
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

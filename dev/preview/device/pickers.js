import {isSwitchOn} from '../switches.js';
import {toDeviceFile} from './files.js';

function openFileChooser(accept) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () =>
      resolve({status: 'picked', file: toDeviceFile(input.files[0])}),
    );
    input.addEventListener('cancel', () => resolve({status: 'cancelled'}));
    input.click();
  });
}

export const pickers = {
  pickImage: async () =>
    isSwitchOn('denyPhotos')
      ? {status: 'denied'}
      : openFileChooser('image/png,image/jpeg'),
  pickDocument: () => openFileChooser('*/*'),
};

import {isSwitchOn} from '../switches.js';
import {toDeviceFile} from './files.js';

function chooseFiles(inputProperties) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', ...inputProperties});
    input.addEventListener('change', () =>
      resolve({status: 'picked', files: [...input.files].map(toDeviceFile)}),
    );
    input.addEventListener('cancel', () => resolve({status: 'cancelled'}));
    input.click();
  });
}

const chooseImages = async inputProperties =>
  isSwitchOn('denyPhotos')
    ? {status: 'denied'}
    : chooseFiles({accept: 'image/png,image/jpeg', ...inputProperties});

const toSingleResult = ({status, files}) => ({status, file: files?.[0]});

export const pickers = {
  pickImage: async () => toSingleResult(await chooseImages()),
  takePhoto: () => chooseImages(),
  pickPhotos: () => chooseImages({multiple: true}),
  pickDocument: async () => toSingleResult(await chooseFiles()),
  pickPdf: () => chooseFiles({accept: 'application/pdf'}),
};

import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {moveToFilesDirectory} from './files';

// At this size even an incompressible PNG is under the 2 MB upload limit.
const MAX_IMAGE_SIDE = 700;

const IMAGE_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_SIDE,
  maxHeight: MAX_IMAGE_SIDE,
  // Without these two, iOS can return HEIC bytes labelled as JPEG.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

// Content providers may omit both, and Android cannot upload without a type.
const applyDefaults = ({uri, name, type}) => ({
  uri,
  name: name ?? 'file',
  type: type ?? 'application/octet-stream',
});

async function pickImage() {
  const {assets, didCancel, errorCode, errorMessage} =
    await launchImageLibrary(IMAGE_OPTIONS);
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode === 'permission') {
    return {status: 'denied'};
  }
  if (errorCode) {
    throw new Error(
      `launchImageLibrary failed with ${errorCode}: ${errorMessage}`,
    );
  }
  const [{uri, fileName, type}] = assets;
  const file = applyDefaults({
    uri,
    name: fileName,
    type: type === 'image/jpg' ? 'image/jpeg' : type,
  });
  return {status: 'picked', file};
}

// An import uploads its file at each step, and iOS deletes a picked file after
// about a minute.
async function copyToCache({uri, name, type}) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  return moveToFilesDirectory({uri: copy.localUri, name, type});
}

async function pickDocument() {
  try {
    // No type filter: Android providers label CSV files inconsistently.
    const [document] = await pick({mode: 'import'});
    return {status: 'picked', file: await copyToCache(applyDefaults(document))};
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return {status: 'cancelled'};
    }
    throw error;
  }
}

export const pickers = {pickImage, pickDocument};

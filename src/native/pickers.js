import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {v4 as uuidv4} from 'uuid';
import {moveToFilesDirectory} from './files';

// Without `compatible` and a quality below 1, iOS can return HEIC bytes labelled as JPEG.
const buildImageOptions = ({maxSide, quality}) => ({
  mediaType: 'photo',
  maxWidth: maxSide,
  maxHeight: maxSide,
  quality,
  assetRepresentationMode: 'compatible',
});

// At this size even an incompressible PNG is under the 2 MB upload limit.
const LOGO_OPTIONS = buildImageOptions({maxSide: 700, quality: 0.9});
// Enough to read a photographed A4 page.
const PHOTO_OPTIONS = buildImageOptions({maxSide: 1600, quality: 0.8});

const STATUSES_BY_ERROR_CODE = {
  permission: 'denied',
  camera_unavailable: 'unavailable',
};

// Content providers may omit both, and Android cannot upload without a type.
const applyDefaults = ({uri, name, type}) => ({
  uri,
  name: name ?? 'file',
  type: type ?? 'application/octet-stream',
});

function toImageFile({uri, fileName, type}) {
  return applyDefaults({
    uri,
    name: fileName,
    type: type === 'image/jpg' ? 'image/jpeg' : type,
  });
}

// The library resolves on errors and on cancellation too.
function getStatus({didCancel, errorCode, errorMessage}) {
  if (!errorCode) {
    return didCancel ? 'cancelled' : 'picked';
  }
  if (!STATUSES_BY_ERROR_CODE[errorCode]) {
    throw new Error(
      `The image picker failed with ${errorCode}: ${errorMessage}`,
    );
  }
  return STATUSES_BY_ERROR_CODE[errorCode];
}

async function pickImage() {
  const response = await launchImageLibrary(LOGO_OPTIONS);
  const status = getStatus(response);
  return status === 'picked'
    ? {status, file: toImageFile(response.assets[0])}
    : {status};
}

// The library's own file names are random, and sign-out does not empty its directory.
async function keepPhoto(asset) {
  const {uri, type} = toImageFile(asset);
  const extension = type === 'image/png' ? 'png' : 'jpg';
  const file = await moveToFilesDirectory({
    uri,
    name: `${uuidv4()}.${extension}`,
    type,
  });
  return {...file, name: `Photo.${extension}`, size: asset.fileSize};
}

const collectPhotos = async ({assets = [], ...response}) => ({
  status: getStatus(response),
  files: await Promise.all(assets.map(keepPhoto)),
});

// Android needs no permission for it, as long as the manifest does not declare CAMERA.
const takePhoto = async () => collectPhotos(await launchCamera(PHOTO_OPTIONS));

const pickPhotos = async ({maxCount}) =>
  collectPhotos(
    await launchImageLibrary({...PHOTO_OPTIONS, selectionLimit: maxCount}),
  );

// iOS deletes a picked file after about a minute, and an upload may be repeated later.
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

/** Resolves to null if the user cancels. */
async function openDocumentPicker(options) {
  try {
    const [document] = await pick({mode: 'import', ...options});
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function pickDocument() {
  // No type filter: Android providers label CSV files inconsistently.
  const document = await openDocumentPicker();
  return document
    ? {status: 'picked', file: await copyToCache(applyDefaults(document))}
    : {status: 'cancelled'};
}

async function pickPdf() {
  const document = await openDocumentPicker({type: types.pdf});
  if (!document) {
    return {status: 'cancelled'};
  }
  const {uri, name, type} = applyDefaults(document);
  // Two attachments can have one name.
  const copy = await copyToCache({uri, name: `${uuidv4()}.pdf`, type});
  return {status: 'picked', files: [{...copy, name, size: document.size}]};
}

export const pickers = {
  pickImage,
  takePhoto,
  pickPhotos,
  pickDocument,
  pickPdf,
};

import {useCallback, useState} from 'react';
import {useDevice} from '~context/DeviceContext';
import {useRequest} from '../data/useRequest';
import {useOrganisationActions} from '../organisation/useOrganisationActions';
import {useOrganisation} from '../useSession';

const REVISION_NAMES = ['organisation'];
const FIELD_NAMES = {logo: 'logoUrl', signature: 'signatureUrl'};

/** Returns the `logo` or the `signature` as a local file's URI. `saveImage(null)` removes it. */
export function useOrganisationImage(kind) {
  const {files} = useDevice();
  const fieldName = FIELD_NAMES[kind];
  const url = useOrganisation()[fieldName];
  const {fetchImageBytes, uploadImage, updateOrganisation} =
    useOrganisationActions();
  const [urisByUrl, setUrisByUrl] = useState({});

  const loadImage = useCallback(async () => {
    if (!url) {
      return;
    }
    // iOS needs an extension on a local image. Decoders go by content, so a JPEG loads too.
    const {uri} = await files.writeFile({
      name: `${url}.png`,
      type: 'image/png',
      bytes: await fetchImageBytes(url),
    });
    setUrisByUrl(uris => ({[url]: uri, ...uris}));
  }, [files, fetchImageBytes, url]);
  const request = useRequest(loadImage, REVISION_NAMES);
  const imageUri = urisByUrl[url];

  return {
    kind,
    imageUri,
    request: {...request, hasData: !url || Boolean(imageUri)},
    saveImage: file =>
      file
        ? uploadImage(fieldName, file)
        : updateOrganisation({[fieldName]: null}),
  };
}

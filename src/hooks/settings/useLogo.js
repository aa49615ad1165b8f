import {useCallback, useState} from 'react';
import {useDevice} from '~context/DeviceContext';
import {useRequest} from '../data/useRequest';
import {useOrganisationActions} from '../organisation/useOrganisationActions';
import {useOrganisation} from '../useSession';

const REVISION_NAMES = ['organisation'];

/** Returns the logo as a local file's URI. `saveLogo(null)` removes it. */
export function useLogo() {
  const {files} = useDevice();
  const {logoUrl} = useOrganisation();
  const {fetchLogoBytes, uploadLogo, updateOrganisation} =
    useOrganisationActions();
  const [urisByLogoUrl, setUrisByLogoUrl] = useState({});

  const loadLogo = useCallback(async () => {
    if (!logoUrl) {
      return;
    }
    // iOS needs an extension on a local image. Decoders go by content, so a JPEG loads too.
    const {uri} = await files.writeFile({
      name: `${logoUrl}.png`,
      type: 'image/png',
      bytes: await fetchLogoBytes(logoUrl),
    });
    setUrisByLogoUrl(uris => ({[logoUrl]: uri, ...uris}));
  }, [files, fetchLogoBytes, logoUrl]);
  const request = useRequest(loadLogo, REVISION_NAMES);
  const imageUri = urisByLogoUrl[logoUrl];

  return {
    imageUri,
    request: {...request, hasData: !logoUrl || Boolean(imageUri)},
    saveLogo: file =>
      file ? uploadLogo(file) : updateOrganisation({logoUrl: null}),
  };
}

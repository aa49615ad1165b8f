import {useCallback, useState} from 'react';
import {useActions} from '~hooks/data/useActions';
import {useRequest} from '~hooks/data/useRequest';
import {mediaActions} from '~redux/actions/mediaActions';

const NO_RESOURCE_NAMES = [];

/** Reads the file at `url` from the phone, or else from the server. */
export function useMediaBytes(url) {
  const {fetchBytes} = useActions(mediaActions);
  const [bytesByUrl, setBytesByUrl] = useState({});

  const loadBytes = useCallback(async () => {
    const bytes = await fetchBytes(url);
    setBytesByUrl(current => (current[url] ? current : {[url]: bytes}));
  }, [fetchBytes, url]);
  const request = useRequest(loadBytes, NO_RESOURCE_NAMES);

  return {bytes: bytesByUrl[url], request};
}

import {useCallback, useState} from 'react';
import {ssoActions} from '~redux/actions/ssoActions';
import {useActions} from '../data/useActions';
import {useRequest} from '../data/useRequest';
import {useIsOnline} from '../data/useIsOnline';

const NO_RESOURCES = [];

export const useSsoActions = () => useActions(ssoActions);

/** Returns `{issuer, clientId}`, or null unless the server has single sign-on. */
export function useSsoConfig() {
  const {fetchSsoConfig} = useSsoActions();
  const isOnline = useIsOnline();
  const [config, setConfig] = useState(null);
  const loadConfig = useCallback(async () => {
    if (isOnline) {
      setConfig(await fetchSsoConfig());
    }
  }, [fetchSsoConfig, isOnline]);
  useRequest(loadConfig, NO_RESOURCES);

  return config?.issuer ? config : null;
}

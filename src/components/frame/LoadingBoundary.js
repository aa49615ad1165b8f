import _ from 'lodash';
import {useEffect, useState} from 'react';
import {useIsOnline} from '~hooks/data/useIsOnline';
import {LoadingState} from './RequestState';

// On a slow connection, cached content matters more than a stable layout.
const TIMEOUT_MS = 1000;

/**
 * Shows a spinner instead of `children` while one of `requests` is loading without data, so
 * that a late section does not move those below it. Falsy entries of `requests` are ignored.
 * Once shown, `children` stay mounted.
 */
export const LoadingBoundary = ({requests, children}) => {
  // Offline, a request fails only after a connection check, which can take seconds.
  const isOnline = useIsOnline();
  const isLoading =
    isOnline && _.some(requests, {isLoading: true, hasData: false});
  const [isWaiting, setIsWaiting] = useState(isLoading);

  if (isWaiting && !isLoading) {
    setIsWaiting(false);
  }

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timeout = setTimeout(setIsWaiting, TIMEOUT_MS, false);
    return () => clearTimeout(timeout);
  }, [isWaiting]);

  return isWaiting ? <LoadingState /> : children;
};

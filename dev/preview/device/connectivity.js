import {isSwitchOn, subscribeToSwitches} from '../switches.js';

function subscribe(listener) {
  let wasOnline;
  const reportChange = () => {
    const isOnline = navigator.onLine && !isSwitchOn('offline');
    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      listener(isOnline);
    }
  };

  const initialReportTimer = setTimeout(reportChange);
  const unsubscribeFromSwitches = subscribeToSwitches(reportChange);
  window.addEventListener('online', reportChange);
  window.addEventListener('offline', reportChange);

  return () => {
    clearTimeout(initialReportTimer);
    unsubscribeFromSwitches();
    window.removeEventListener('online', reportChange);
    window.removeEventListener('offline', reportChange);
  };
}

export const connectivity = {subscribe};

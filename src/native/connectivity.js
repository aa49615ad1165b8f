import NetInfo from '@react-native-community/netinfo';

// By default the library polls a Google URL. The company's server may be on a
// network with no internet access, so only the link state matters.
NetInfo.configure({reachabilityShouldRun: () => false});

function subscribe(listener) {
  let wasOnline;
  return NetInfo.addEventListener(({isConnected}) => {
    // `isConnected` is null while unknown, which must not block requests.
    const isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      listener(isOnline);
    }
  });
}

export const connectivity = {subscribe};

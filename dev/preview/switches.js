// The switches beside the phone frame: 'offline' and 'denyPhotos'. They are
// cookies so that they survive a reload and the API proxy can read them.

const CHANGE_EVENT = 'switchchange';

export function hasSwitchCookie(cookieHeader, name) {
  return cookieHeader.split('; ').includes(`preview-${name}=true`);
}

export function isSwitchOn(name) {
  return hasSwitchCookie(document.cookie, name);
}

export function setSwitch(name, isOn) {
  document.cookie = `preview-${name}=${isOn}; path=/; samesite=strict`;
  window.top.dispatchEvent(new Event(CHANGE_EVENT));
}

export function subscribeToSwitches(listener) {
  window.top.addEventListener(CHANGE_EVENT, listener);
  return () => window.top.removeEventListener(CHANGE_EVENT, listener);
}

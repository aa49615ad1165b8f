const listeners = new Set();

export function emitState(state) {
  listeners.forEach(listener => listener(state));
}

// The mocked phone starts without a signal.
function addEventListener(listener) {
  listeners.add(listener);
  listener({type: 'none', isConnected: false});
  return () => listeners.delete(listener);
}

export default {addEventListener, configure: jest.fn()};

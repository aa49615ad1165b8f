import {emitState} from '@react-native-community/netinfo';
import {connectivity} from '~native/connectivity';

function collectReports(states) {
  const reports = [];
  const unsubscribe = connectivity.subscribe(isOnline =>
    reports.push(isOnline),
  );
  states.forEach(emitState);
  unsubscribe();
  return reports;
}

test('reports the initial state and each change', () => {
  expect(collectReports([{isConnected: true}, {isConnected: false}])).toEqual([
    false,
    true,
    false,
  ]);
});

test('does not report a move from Wi-Fi to mobile data', () => {
  expect(
    collectReports([
      {type: 'wifi', isConnected: true},
      {type: 'cellular', isConnected: true},
    ]),
  ).toEqual([false, true]);
});

test('treats an unknown state as online', () => {
  expect(collectReports([{isConnected: null}])).toEqual([false, true]);
});

test('stops reporting after unsubscribe', () => {
  const reports = collectReports([]);
  emitState({isConnected: true});
  expect(reports).toEqual([false]);
});

import NetInfo from '@react-native-community/netinfo';

import { createNativeConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function reportConnection(isConnected) {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
}

test('the reachability probe never runs', () => {
  createNativeConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('an unknown connection counts as online', () => {
  const connectivity = createNativeConnectivity();

  reportConnection(null);

  expect(connectivity.isOnline()).toBe(true);
});

test('a listener receives only changes', () => {
  const listener = jest.fn();
  createNativeConnectivity().subscribe(listener);

  [true, false, false, true].forEach(reportConnection);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('an unsubscribed listener receives nothing', () => {
  const listener = jest.fn();
  const unsubscribe = createNativeConnectivity().subscribe(listener);

  unsubscribe();
  reportConnection(false);

  expect(listener).not.toHaveBeenCalled();
});

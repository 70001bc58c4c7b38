import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from '../../core/device/expo/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'http://localhost:3000';
const ONLINE = { isConnected: true, isInternetReachable: true };
const PROBING = { isConnected: true, isInternetReachable: null };
const UNREACHABLE = { isConnected: true, isInternetReachable: false };
const DISCONNECTED = { isConnected: false, isInternetReachable: null };

function getReportedChanges(states) {
  const changes = [];
  createConnectivity(API_URL).onChange((isOnline) => changes.push(isOnline));
  states.forEach((state) => NetInfo.addEventListener.mock.lastCall[0](state));
  return changes;
}

test("probes the server's health route on both platforms", () => {
  createConnectivity(API_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: `${API_URL}/health`,
    useNativeReachability: false,
  });
});

test('reports a lost and a restored connection', () => {
  expect(getReportedChanges([ONLINE, DISCONNECTED, PROBING, ONLINE])).toEqual([true, false, true]);
});

test('reports offline on a network that does not reach the server', () => {
  expect(getReportedChanges([UNREACHABLE])).toEqual([false]);
});

test('reports nothing before the first probe ends', () => {
  expect(getReportedChanges([PROBING])).toEqual([]);
});

test('reports a repeated state once', () => {
  expect(getReportedChanges([ONLINE, ONLINE])).toEqual([true]);
});

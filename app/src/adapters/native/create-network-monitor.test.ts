import type { NetInfoConfiguration } from '@react-native-community/netinfo';
import { createEventEmitter } from '../../utilities/event-emitter';
import type { AppState } from '../app-state-monitor';
import { createNetworkMonitor, type NetworkInfo } from './create-network-monitor';

function createWifi(ipAddress: string): NetworkInfo {
  return { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false, ipAddress } };
}

async function createFixture() {
  const networks = createEventEmitter<NetworkInfo>();
  const appStates = createEventEmitter<AppState>();
  const netInfo = {
    configure: jest.fn<void, [Partial<NetInfoConfiguration>]>(),
    refresh: jest.fn(() => Promise.resolve(createWifi('192.0.2.1'))),
    addEventListener: networks.subscribe,
  };
  const monitor = await createNetworkMonitor({
    netInfo,
    appStateMonitor: { subscribe: appStates.subscribe, getState: () => 'foreground' },
    logError: jest.fn(),
  });
  const listener = jest.fn();
  monitor.subscribe(listener);
  return { appStates, listener, netInfo, networks };
}

it('turns the reachability check off', async () => {
  const { netInfo } = await createFixture();

  expect(netInfo.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each<[string, NetworkInfo, boolean, boolean]>([
  ['another Wi-Fi network', createWifi('198.51.100.1'), true, false],
  ['mobile data', { type: 'cellular', isConnected: true, details: { isConnectionExpensive: true } }, true, true],
  ['no network', { type: 'none', isConnected: false, details: null }, false, false],
])('emits on a move to %s', async (_name, network, isConnected, isMetered) => {
  const { listener, networks } = await createFixture();

  networks.emit(network);

  expect(listener.mock.calls).toEqual([[{ isConnected, isMetered }]]);
});

it('ignores another report of the same network', async () => {
  const { listener, networks } = await createFixture();

  networks.emit(createWifi('192.0.2.1'));

  expect(listener).not.toHaveBeenCalled();
});

it('reads the network again on a return to the foreground', async () => {
  const { appStates, netInfo } = await createFixture();

  appStates.emit('foreground');

  expect(netInfo.refresh).toHaveBeenCalledTimes(2);
});

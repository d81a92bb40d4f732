import { selectPlatform } from './support/selectPlatform';

/** Loads the adapter on NetInfo's real JavaScript. */
function loadNetworkMonitor(initialState) {
  const { DeviceEventEmitter, NativeModules } = selectPlatform('ios');
  const getCurrentState = jest.fn().mockResolvedValue(initialState);
  NativeModules.RNCNetInfo = {
    getCurrentState,
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return {
    getCurrentState,
    emitState: state =>
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state),
    ...require('../../src/adapters/networkMonitor'),
  };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('reads the state %j as isOnline %s', async (state, expected) => {
  const { networkMonitor } = loadNetworkMonitor(state);

  expect(await networkMonitor.isOnline()).toBe(expected);
});

it('sends no reachability request', async () => {
  const fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockResolvedValue({ status: 204 });
  const { networkMonitor } = loadNetworkMonitor({ isConnected: true });

  await networkMonitor.isOnline();

  expect(fetchSpy).not.toHaveBeenCalled();
});

it('notices a reconnection that happened while the app was suspended', async () => {
  const { networkMonitor, getCurrentState } = loadNetworkMonitor({
    isConnected: false,
  });
  await networkMonitor.isOnline();

  getCurrentState.mockResolvedValue({ isConnected: true });

  expect(await networkMonitor.isOnline()).toBe(true);
});

it('reports only changes between online and offline', () => {
  const { networkMonitor, emitState } = loadNetworkMonitor({
    isConnected: true,
  });
  const listener = jest.fn();
  networkMonitor.subscribe(listener);

  emitState({ type: 'wifi', isConnected: true });
  emitState({ type: 'none', isConnected: false });
  emitState({ type: 'cellular', isConnected: true });
  emitState({ type: 'wifi', isConnected: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

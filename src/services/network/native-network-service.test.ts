import NetInfo from '@react-native-community/netinfo';
import { nativeNetwork } from './native-network-service';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(callback =>
    callback({ isConnected }),
  );

  nativeNetwork.onChange(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

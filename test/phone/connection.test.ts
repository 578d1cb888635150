import NetInfo from '@react-native-community/netinfo';
import { watchConnection } from '../../src/device/connection';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('when the system says connected is %s, online is %s', (isConnected, online) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(report => report({ isConnected }));

  watchConnection(listener);

  expect(listener).toHaveBeenCalledWith(online);
});

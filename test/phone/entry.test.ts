jest.mock('../../App', () => ({ App: 'App' }));
jest.mock('../../src/api/firebase', () => ({
  createFirebase: (settings, persistence) => ({ settings, persistence }),
  mediaEndpoint: jest.fn(),
}));
jest.mock('../../src/config/NotConfiguredScreen', () => ({ NotConfiguredScreen: 'NotConfigured' }));
jest.mock('../../src/config/signInPersistence', () => ({ signInPersistence: 'on the phone' }));
jest.mock('../../src/device/createPhoneDevice', () => ({ createPhoneDevice: () => 'phone' }));

function launchWith(firebaseSettings) {
  jest.resetModules();
  jest.doMock('../../src/config/firebaseSettings', () => ({ firebaseSettings }));
  require('../../index');
  const [, provideRoot] = require('react-native').AppRegistry.registerComponent.mock.lastCall;
  return provideRoot()();
}

test('a build that lacks Firebase settings names them instead of starting', () => {
  expect(launchWith({ apiKey: ' ', appId: '', projectId: 'demo-raboj' })).toMatchObject({
    type: 'NotConfigured',
    props: { missing: ['apiKey', 'appId'] },
  });
});

test('a build with its settings starts the app on that project', () => {
  const settings = { apiKey: 'key', appId: 'app', projectId: 'demo-raboj' };

  expect(launchWith(settings)).toMatchObject({
    type: 'App',
    props: { firebase: { settings, persistence: 'on the phone' }, device: 'phone' },
  });
});

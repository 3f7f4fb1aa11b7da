import * as Sentry from '@sentry/react-native';

import {startCrashReporter} from '../tools/device/crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: {slug: 'takelark', version: '1.2.3'},
}));

test('Sentry starts with the release and without personal data', () => {
  startCrashReporter('https://key@sentry.test/1');

  expect(Sentry.init).toHaveBeenLastCalledWith(
    expect.objectContaining({release: 'takelark@1.2.3', sendDefaultPii: false}),
  );
});

test('Sentry learns only the id of the user', () => {
  startCrashReporter().setUserId('user-1');

  expect(Sentry.setUser).toHaveBeenLastCalledWith({id: 'user-1'});
});

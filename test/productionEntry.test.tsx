import { registerRootComponent } from 'expo';
import { render, screen } from 'expo-router/testing-library';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { advanceTime } from './render';

// Metro resolves the package's `react-native` field; Jest resolves `main`, which codegen rejects.
jest.mock('react-native-pdf-renderer', () => jest.requireActual('react-native-pdf-renderer/src'));

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) => (name === 'StoreBilling' ? {} : expo.requireNativeModule(name)),
  };
});
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  setItemAsync: async () => {},
}));
jest.mock('expo-widgets', () => ({
  createWidget: () => ({ updateSnapshot: jest.fn() }),
  createLiveActivity: () => ({ getInstances: () => [] }),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('@/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));
// axios detects `XMLHttpRequest` at import. React Native defines it and Jest does not.
jest.mock('axios', () => {
  globalThis.XMLHttpRequest = jest.fn(() => ({ open: jest.fn(), send: jest.fn() }));
  return jest.requireActual('axios');
});

test('the first launch on the device services replaces the splash with the welcome screen', async () => {
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_API_URL = 'https://api.soglia.test';
  jest.requireActual('../index');
  const [RootComponent] = registerRootComponent.mock.lastCall;

  render(<RootComponent />);
  await advanceTime();
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
});

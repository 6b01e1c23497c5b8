/**
 * Runs `index.ts` on the real device services, with fakes only for what the phone itself provides.
 * `test:app` runs this file under the iOS preset and `test:native` under the Android preset.
 * Modules of the app are loaded after the fakes are installed, so none is imported here.
 */
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';

import { installFakeNativeModules } from './fakeNativeModules';
import { createFakeXmlHttpRequest } from './fakeXmlHttpRequest';

// These packages name their phone build in a package.json field that Metro reads and Jest does not.
jest.mock('react-native-pdf-renderer', () => jest.requireActual('react-native-pdf-renderer/src'));
jest.mock('socket.io-client', () => jest.requireActual('socket.io-client/dist/socket.io.js'));
// jest-expo provides the native module of Expo Go, which a build of the app does not have.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
// `require.context` exists only in Metro.
jest.mock('@/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));

const mockLoadedLibraries = [];
jest.mock('@cantoo/pdf-lib', () => mockLoadedLibraries.push('pdf-lib'));
jest.mock('@maplibre/maplibre-react-native', () => mockLoadedLibraries.push('maplibre'));

const API_URL = 'https://api.soglia.test';

const nativeModules = installFakeNativeModules();
let server;
let RootComponent;

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  const handleRequest = (request) => server.handleRequest(request);
  globalThis.XMLHttpRequest = createFakeXmlHttpRequest({ handleRequest }, API_URL);
  globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockReturnValue('main');

  jest.requireActual('expo-router/testing-library');
  jest.requireActual('../index');

  const [, getComponent] = registerComponent.mock.lastCall;
  RootComponent = getComponent();
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  nativeModules.keychainEntries.clear();
  const { buildHome } = jest.requireActual('./homeFixtures');
  server = jest
    .requireActual('./fakeServer')
    .createFakeServer()
    .on('GET /homes', { items: [buildHome()], nextCursor: null });
});

function storeSession() {
  const { SESSION_KEY } = jest.requireActual('@/api/ApiClient');
  const { TEST_USER } = jest.requireActual('./fakeServer');
  const { Directory, Paths } = jest.requireActual('expo-file-system');
  // Without the files of an earlier launch, the app treats the session as left by an uninstall.
  new Directory(Paths.document, 'ciphertext').create({ idempotent: true });
  const tokens = { accessToken: 'stored-access', refreshToken: 'stored-refresh' };
  nativeModules.keychainEntries.set(SESSION_KEY, JSON.stringify({ userId: TEST_USER.id, tokens }));
}

async function launchApp() {
  render(<RootComponent />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

describe(`on ${Platform.OS}`, () => {
  test('the first launch replaces the splash with the welcome screen', async () => {
    await launchApp();

    expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
    expect(nativeModules.hideSplashScreen).toHaveBeenCalled();
  });

  describe('with a stored session', () => {
    beforeEach(async () => {
      storeSession();
      await launchApp();
    });

    test("the launch shows the user's homes", () => {
      expect(screen.getByText('Via del Pigneto 83')).toBeOnTheScreen();
      expect(server.getRequests('GET /homes')[0].token).toBe('stored-access');
    });

    test('the launch loads neither the map nor the PDF library', () => {
      expect(mockLoadedLibraries).toEqual([]);
    });

    test('the launch registers the background task', () => {
      expect(nativeModules.registerBackgroundTask).toHaveBeenCalledWith('background-refresh', {
        minimumInterval: 15,
      });
    });

    test("the launch updates this platform's widget", () => {
      const { updateWidgetTimeline, getWidgetInfo } = nativeModules;

      expect(
        Platform.select({ ios: updateWidgetTimeline, android: getWidgetInfo }),
      ).toHaveBeenCalled();
    });

    test('the launch opens a socket to the server', () => {
      expect(WebSocket.mock.lastCall[0]).toMatch('wss://api.soglia.test/socket.io/');
    });
  });
});

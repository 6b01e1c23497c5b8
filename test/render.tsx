import { act, renderHook } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesContext } from '@/platform';
import { StoreProvider } from '@/store';
import { ThemeProvider } from '@/theme';
import { ToastProvider } from '@/ui';

import { createFakeServer } from './fakeServer';
import { createFakeServices } from './fakeServices';

/** Advances the fake clock, and runs the promises and renders that become due. */
export function advanceTime(milliseconds = 0) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

function throwStoreError() {
  throw new Error('openStore rejected.');
}

async function renderWithServices({ server = createFakeServer(), ...options }, renderTree) {
  jest.useFakeTimers({ now: Date.now() });
  const services = createFakeServices({ server, ...options });
  const ServicesProvider = ({ children }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  const view = renderTree(ServicesProvider);
  // The first pass opens the store; the second answers the requests of the first render.
  await advanceTime();
  await advanceTime();
  return { ...view, server, services };
}

/**
 * Renders `element` at `/` in the app's providers; every other path is an empty screen. The
 * options are those of `createFakeServices`. Like the other render functions, it fakes the timers.
 */
export function renderScreen(element, options = {}) {
  const routes = {
    _layout: () => (
      <GestureHandlerRootView>
        <StoreProvider renderError={throwStoreError}>
          <ThemeProvider preference="light">
            <ToastProvider>
              <Stack screenOptions={{ headerShown: false }} />
            </ToastProvider>
          </ThemeProvider>
        </StoreProvider>
      </GestureHandlerRootView>
    ),
    index: () => element,
    '[...path]': () => null,
  };
  return renderWithServices(options, (wrapper) => renderRouter(routes, { wrapper }));
}

/** Renders the routes of `app/` at `initialUrl`. */
export function renderApp(initialUrl = '/', options = {}) {
  return renderWithServices(options, (wrapper) => renderRouter('./app', { initialUrl, wrapper }));
}

/** Renders a hook that needs only the services and the store. */
export function renderStoreHook(useHook, options = {}) {
  return renderWithServices(options, (ServicesProvider) =>
    renderHook(useHook, {
      wrapper: ({ children }) => (
        <ServicesProvider>
          <StoreProvider renderError={throwStoreError}>{children}</StoreProvider>
        </ServicesProvider>
      ),
    }),
  );
}

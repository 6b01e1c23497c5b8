import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Call before rendering. Returns a function that presses Android's back button. */
export function mockSystemBack() {
  const listeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(() => void [...listeners].reverse().some((listener) => listener()));
}

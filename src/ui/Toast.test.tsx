import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ToastProvider, useShowToast } from './Toast';

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <ToastProvider>{children}</ToastProvider>
    </SafeAreaInsetsContext>
  );
}

async function showToasts(...toasts) {
  const { result } = renderHook(useShowToast, { wrapper: Providers });
  for (const toast of toasts) await act(async () => result.current(toast));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a new toast replaces the current one', async () => {
  await showToasts({ message: 'Saved' }, { message: 'Deleted' });
  expect(screen.getByRole('alert')).toHaveTextContent('Deleted');
});

test('a toast is removed after its timeout', async () => {
  await showToasts({ message: 'Saved' });
  act(() => jest.runOnlyPendingTimers());
  expect(screen.queryByText('Saved')).toBeNull();
});

test('the action button calls its handler', async () => {
  const onPress = jest.fn();
  await showToasts({ message: 'Deleted', action: { label: 'Undo', onPress } });
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});

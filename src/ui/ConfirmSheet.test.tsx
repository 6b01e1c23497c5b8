import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import '@/i18n';

import { ConfirmSheet } from './ConfirmSheet';

function renderSheet(props) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <ConfirmSheet
        visible
        title="Delete this home?"
        message="This cannot be undone."
        confirmLabel="Delete"
        {...handlers}
        {...props}
      />
    </SafeAreaInsetsContext>,
  );
  return handlers;
}

function pressAndroidBack() {
  fireEvent(screen.getByText('Delete this home?'), 'requestClose');
}

async function dragSheet(event) {
  await act(async () => fireGestureHandler(getByGestureTestId('sheet-drag'), [event]));
}

test('the confirm button confirms', () => {
  const { onConfirm } = renderSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('Android back cancels', () => {
  const { onCancel } = renderSheet();
  pressAndroidBack();
  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('Android back is ignored while the action is in progress', () => {
  const { onCancel } = renderSheet({ loading: true });
  pressAndroidBack();
  expect(onCancel).not.toHaveBeenCalled();
});

test('a downward fling cancels', async () => {
  const { onCancel } = renderSheet();
  await dragSheet({ translationY: 40, velocityY: 4000 });
  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('a short, slow drag keeps the sheet open', async () => {
  const { onCancel } = renderSheet();
  await dragSheet({ translationY: 40, velocityY: 0 });
  expect(onCancel).not.toHaveBeenCalled();
});

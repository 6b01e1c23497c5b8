import { act, render, screen } from '@testing-library/react-native';
import noop from 'lodash/noop';

import { runWithoutNestedModals } from './nestedModals';
import { SheetModal } from './SheetModal';

// The preset's mock unmounts the content without waiting for the native `onDismiss` event.
jest.unmock('react-native/Libraries/Modal/Modal');
jest.useFakeTimers();

function NestedModals({ visible }) {
  return (
    <SheetModal testID="parent" visible={visible}>
      <SheetModal testID="child" visible={visible} />
    </SheetModal>
  );
}

function closeBothModals() {
  render(<NestedModals visible />);
  screen.rerender(<NestedModals visible={false} />);
}

test('a modal stays presented while its nested modal is being dismissed', () => {
  closeBothModals();

  expect(screen.getByTestId('child', { hidden: true })).toHaveProp('visible', false);
  expect(screen.getByTestId('parent', { hidden: true })).toHaveProp('visible', true);
});

test('a modal is dismissed after its nested modal', () => {
  closeBothModals();

  act(() => screen.getByTestId('child', { hidden: true }).props.onDismiss());

  expect(screen.getByTestId('parent', { hidden: true })).toHaveProp('visible', false);
});

describe('runWithoutNestedModals', () => {
  const dismissChild = () =>
    act(async () => screen.getByTestId('child', { hidden: true }).props.onDismiss());

  async function startAction(action = jest.fn()) {
    render(<NestedModals visible />);
    await act(async () => void runWithoutNestedModals(action).catch(noop));
    return action;
  }

  test('the action starts only after the nested modal is dismissed', async () => {
    const action = await startAction();
    expect(screen.getByTestId('child', { hidden: true })).toHaveProp('visible', false);
    expect(action).not.toHaveBeenCalled();

    await dismissChild();

    expect(action).toHaveBeenCalledTimes(1);
  });

  test('the action starts after the timeout if no dismissal is reported', async () => {
    const action = await startAction();

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(action).toHaveBeenCalledTimes(1);
  });

  test('the nested modal is presented again after the action fails', async () => {
    await startAction(jest.fn().mockRejectedValue(new Error('Keychain is locked.')));

    await dismissChild();

    expect(screen.getByTestId('child', { hidden: true })).toHaveProp('visible', true);
  });
});

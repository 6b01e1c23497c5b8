import { act, render, screen } from '@testing-library/react-native';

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

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { SheetScrollView } from './SheetScrollView';

function shrinkViewport({ top, height }) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, top, 300, height),
  });
  render(<SheetScrollView />);
  fireEvent(screen.getByTestId('sheet-content'), 'layout', {
    nativeEvent: { layout: { height: 200 } },
  });
}

beforeEach(() => ScrollView.prototype.scrollTo.mockClear());

test.each([
  ['below the viewport is revealed', { top: 400, height: 50 }, [[{ y: 282 }]]],
  ['taller than the viewport keeps its top visible', { top: 400, height: 300 }, [[{ y: 400 }]]],
  ['inside the viewport causes no scroll', { top: 20, height: 50 }, []],
])('a focused input %s', (_name, inputLayout, expectedCalls) => {
  shrinkViewport(inputLayout);

  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual(expectedCalls);
});

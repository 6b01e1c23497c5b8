import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

function pressButton(props) {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return onPress;
}

test('a press calls onPress', () => {
  expect(pressButton()).toHaveBeenCalledTimes(1);
});

test.each(['loading', 'disabled'])('a %s button ignores presses', (propName) => {
  expect(pressButton({ [propName]: true })).not.toHaveBeenCalled();
});

test('a held button dims', () => {
  render(<Button label="Save" onPress={jest.fn()} />);
  fireEvent(screen.getByRole('button'), 'pressIn');
  expect(screen.getByRole('button')).toHaveStyle({ opacity: 0.8 });
});

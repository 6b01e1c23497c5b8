import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './render';

/** Presses the control with this accessible `name` and `role`, and runs the requests that it starts. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

export function pressButton(name) {
  return pressControl(name, 'button');
}

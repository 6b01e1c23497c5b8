import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render';

/** Enters each text in the field with that accessible label, in order. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime();
  }
}

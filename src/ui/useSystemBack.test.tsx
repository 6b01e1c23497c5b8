import { View } from 'react-native';

import { renderScreen } from '@test/index';
import { mockSystemBack } from '@test/systemBack';

import { ConcealingOverlayContext } from './Concealable';
import { useSystemBack } from './useSystemBack';

function Step({ isEnabled, onBack }) {
  useSystemBack(isEnabled, onBack);
  return null;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  { isEnabled: true, isConcealed: false, callCount: 1 },
  { isEnabled: false, isConcealed: false, callCount: 0 },
  { isEnabled: true, isConcealed: true, callCount: 0 },
])(
  'back calls onBack $callCount times if isEnabled is $isEnabled and isConcealed is $isConcealed',
  async ({ isEnabled, isConcealed, callCount }) => {
    const pressBack = mockSystemBack();
    const onBack = jest.fn();
    await renderScreen(
      <ConcealingOverlayContext value={isConcealed ? <View /> : null}>
        <Step isEnabled={isEnabled} onBack={onBack} />
      </ConcealingOverlayContext>,
    );

    pressBack();

    expect(onBack).toHaveBeenCalledTimes(callCount);
  },
);

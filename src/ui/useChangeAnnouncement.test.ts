import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useChangeAnnouncement } from './useChangeAnnouncement';

afterEach(() => jest.useRealTimers());

test('announces each settled change, but not the initial message', () => {
  jest.useFakeTimers();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const { rerender } = renderHook(useChangeAnnouncement, { initialProps: '€900' });

  rerender('€9');
  rerender('€950');
  act(() => jest.runOnlyPendingTimers());
  rerender('€900');
  act(() => jest.runOnlyPendingTimers());

  expect(announce.mock.calls).toEqual([['€950'], ['€900']]);
});

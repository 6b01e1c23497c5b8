import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusStripLayout } from './StatusStripLayout';
import { Text } from './Text';

function TopInset() {
  return <Text testID="top-inset">{useSafeAreaInsets().top}</Text>;
}

test.each([
  [null, '47'],
  ['Offline', '0'],
])('with message %p the content has a top inset of %s', async (message, expectedInset) => {
  render(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <StatusStripLayout message={message}>
        <TopInset />
      </StatusStripLayout>
    </SafeAreaInsetsContext>,
  );
  expect(await screen.findByTestId('top-inset')).toHaveTextContent(expectedInset);
});

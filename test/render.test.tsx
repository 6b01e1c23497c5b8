import { screen, userEvent } from '@testing-library/react-native';
import { Link } from 'expo-router';

import { useGetAccountQuery } from '@/api';

import { renderScreen, TEST_USER } from './index';

function AccountLink() {
  return <Link href="/profile">{useGetAccountQuery().data?.email}</Link>;
}

test('a rendered screen reads from the fake server and navigates', async () => {
  await renderScreen(<AccountLink />);

  await userEvent.press(screen.getByText(TEST_USER.email));

  expect(screen).toHavePathname('/profile');
});

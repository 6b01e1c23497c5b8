import { router, Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';

import '@/i18n';

import { Button, Dock, Page, TextField, useDiscardGuard } from '.';

function EditScreen() {
  const [name, setName] = useState('');
  const guard = useDiscardGuard(name !== '');

  function saveName() {
    guard.allowLeave();
    router.back();
  }

  return (
    <Page title="Edit" parentHref="/">
      <TextField label="Name" value={name} onChangeText={setName} />
      <Button label="Save" onPress={saveName} />
      {guard.sheet}
    </Page>
  );
}

function renderStack(initialUrl) {
  renderRouter({ _layout: () => <Stack />, index: () => null, edit: EditScreen }, { initialUrl });
}

function openDirtyForm() {
  renderStack('/');
  act(() => router.push('/edit'));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Pigneto');
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('back opens the parent route when there is no history', async () => {
  renderStack('/edit');
  await pressButton('Back');
  expect(screen).toHavePathname('/');
});

describe('leaving a dirty form', () => {
  test('keeps the text when the user continues editing', async () => {
    openDirtyForm();
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pigneto');
  });

  test('navigates when the user discards the changes', async () => {
    openDirtyForm();
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen).toHavePathname('/');
  });

  test('needs no confirmation after allowLeave', async () => {
    openDirtyForm();
    await pressButton('Save');
    expect(screen).toHavePathname('/');
  });
});

test('a dock item opens its tab', async () => {
  const items = [
    { routeName: 'index', label: 'Homes', icon: 'home-outline', activeIcon: 'home' },
    { routeName: 'profile', label: 'Profile', icon: 'person-outline', activeIcon: 'person' },
  ];
  renderRouter({
    _layout: () => <Tabs tabBar={(props) => <Dock {...props} items={items} />} />,
    index: () => null,
    profile: () => null,
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  expect(screen).toHavePathname('/profile');
});

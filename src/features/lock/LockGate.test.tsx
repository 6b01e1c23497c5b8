import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, TextInput } from 'react-native';

import { useServices } from '@/platform';
import { BottomSheet, Button, Text, ToastProvider, useShowToast } from '@/ui';
import { changeAppState } from '@test/appState';
import {
  advanceTime,
  createDeferred,
  createFakeServices,
  pressButton,
  renderScreen,
} from '@test/index';

import { LockGate } from './LockGate';
import { LockProvider } from './LockProvider';
import { LockRow } from './LockRow';
import { LOCK_KEY } from './useLockSetting';

const HOME_VALUE = '€310,900';

function NoteField() {
  const [note, setNote] = useState('');
  return <TextInput aria-label="Note" value={note} onChangeText={setNote} />;
}

function PrivateScreen() {
  const { documentScanner, fileSharer, photoPicker, roomScanner } = useServices();
  const showToast = useShowToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Text>{HOME_VALUE}</Text>
      <LockRow />
      <Button label="Camera" onPress={() => photoPicker.pickPhoto('camera')} />
      <Button label="Document" onPress={() => documentScanner.scanPages(1)} />
      <Button label="Room" onPress={() => roomScanner.scanRoom()} />
      <Button label="Share" onPress={() => fileSharer.shareFile()} />
      <Button
        label="Toast"
        onPress={() => setTimeout(() => showToast({ message: 'Up 3%' }), 1000)}
      />
      <Button label="Sheet" onPress={() => setIsSheetVisible(true)} />
      <BottomSheet visible={isSheetVisible} title="Bill" onClose={() => setIsSheetVisible(false)}>
        <NoteField />
      </BottomSheet>
    </>
  );
}

let services;
let authenticate;

beforeEach(async () => {
  services = createFakeServices();
  ({ authenticate } = services.biometrics);
  authenticate.mockResolvedValue('cancelled');
  await services.secureStore.setItem(LOCK_KEY, 'enabled');
});

async function launchApp() {
  await renderScreen(
    <LockProvider>
      <LockGate>
        <ToastProvider>
          <PrivateScreen />
        </ToastProvider>
      </LockGate>
    </LockProvider>,
    { services },
  );
  await advanceTime();
}

async function launchUnlockedApp() {
  authenticate.mockResolvedValueOnce('authenticated');
  await launchApp();
  authenticate.mockClear();
}

function deferNextCall(mock) {
  const deferred = createDeferred();
  mock.mockReturnValueOnce(deferred.promise);
  return (result) => act(async () => deferred.resolve(result));
}

async function toggleLock() {
  await userEvent.press(screen.getByRole('switch', { name: /App lock/ }));
  await advanceTime();
}

describe('at launch', () => {
  test('content is not mounted while the setting is being read', async () => {
    const { getItem } = services.secureStore;
    services.secureStore.getItem = (key) =>
      key === LOCK_KEY ? createDeferred().promise : getItem(key);

    await launchApp();

    expect(screen.queryByText(HOME_VALUE, { includeHiddenElements: true })).toBeNull();
  });

  test.each(['cancelled', 'failed', 'unavailable'])(
    'content is not mounted after a result of %s',
    async (result) => {
      authenticate.mockResolvedValue(result);

      await launchApp();

      expect(screen.queryByText(HOME_VALUE, { includeHiddenElements: true })).toBeNull();
    },
  );

  test('an unreadable setting locks the app', async () => {
    const { getItem } = services.secureStore;
    services.secureStore.getItem = (key) =>
      key === LOCK_KEY ? Promise.reject(new Error('Keychain is locked.')) : getItem(key);

    await launchApp();

    expect(screen.getByText('Soglia is locked')).toBeOnTheScreen();
  });

  test('the unlock button works after a cancelled prompt', async () => {
    await launchApp();
    authenticate.mockResolvedValue('authenticated');

    await pressButton('Unlock');

    expect(screen.getByText(HOME_VALUE)).toBeVisible();
  });

  test('native screen privacy is enabled', async () => {
    await launchApp();

    expect(services.screenPrivacy.setEnabled).toHaveBeenLastCalledWith(true);
  });
});

describe('during the prompt', () => {
  test.each([
    ['inactive', 'authenticated'],
    ['inactive', 'cancelled'],
    ['background', 'authenticated'],
    ['background', 'cancelled'],
  ])('%s, then %s, opens no second prompt', async (appState, result) => {
    const closePrompt = deferNextCall(authenticate);
    await launchApp();

    await changeAppState(appState);
    await closePrompt(result);
    await changeAppState('active');

    expect(authenticate).toHaveBeenCalledTimes(1);
  });

  test('a success in the background does not unlock a later return', async () => {
    const closePrompt = deferNextCall(authenticate);
    await launchApp();
    await changeAppState('background');
    await closePrompt('authenticated');

    await advanceTime(10_000);
    await changeAppState('active');

    expect(screen.queryByText(HOME_VALUE)).toBeNull();
  });
});

describe('after an unlock', () => {
  beforeEach(launchUnlockedApp);

  test('an inactive app conceals its content', async () => {
    await changeAppState('inactive');

    expect(screen.queryByText(HOME_VALUE)).toBeNull();
  });

  test('a return from inactive needs no authentication', async () => {
    await changeAppState('inactive', 'active');

    expect(screen.getByText(HOME_VALUE)).toBeVisible();
  });

  test('a return from the background needs authentication', async () => {
    await changeAppState('background', 'active');

    expect(authenticate).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(HOME_VALUE)).toBeNull();
  });

  test('an open sheet is concealed', async () => {
    await pressButton('Sheet');

    await changeAppState('inactive');

    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  test('a form keeps its text while locked', async () => {
    await pressButton('Sheet');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Boiler');
    authenticate.mockResolvedValue('authenticated');

    await changeAppState('background', 'active');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Boiler');
  });

  test('signing out from the lock over an open sheet ends the session', async () => {
    await pressButton('Sheet');
    await changeAppState('background', 'active');
    await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await advanceTime(100);

    await pressButton('Sign out on this phone');

    expect(screen.queryByText('Soglia is locked')).toBeNull();
  });

  test('a toast is neither shown nor announced while locked', async () => {
    await pressButton('Toast');
    await changeAppState('background', 'active');

    await advanceTime(1000);

    expect(screen.getByText('Up 3%', { includeHiddenElements: true })).not.toBeVisible();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Up 3%');
  });

  test.each([
    ['Camera', 119_000, 0],
    ['Share', 119_000, 0],
    ['Document', 119_000, 0],
    ['Room', 119_000, 0],
    ['Camera', 121_000, 1],
    ['Camera', -60_000, 1],
  ])('a return from %s after %d ms opens %d prompts', async (label, elapsedMs, promptCount) => {
    const serviceCalls = {
      Camera: services.photoPicker.pickPhoto,
      Document: services.documentScanner.scanPages,
      Room: services.roomScanner.scanRoom,
      Share: services.fileSharer.shareFile,
    };
    const closeSystemScreen = deferNextCall(serviceCalls[label]);
    await pressButton(label);
    await changeAppState('background');

    jest.setSystemTime(Date.now() + elapsedMs);
    await closeSystemScreen();
    await changeAppState('active');

    expect(authenticate).toHaveBeenCalledTimes(promptCount);
  });

  test('leaving the app after the camera has closed locks it', async () => {
    await pressButton('Camera');

    await changeAppState('background', 'active');

    expect(screen.getByText('Soglia is locked')).toBeOnTheScreen();
  });
});

describe('the switch', () => {
  test.each([
    ['authenticated', 'enabled'],
    ['cancelled', null],
  ])('enabling with a result of %s stores %s', async (result, expected) => {
    await services.secureStore.removeItem(LOCK_KEY);
    authenticate.mockResolvedValue(result);
    await launchApp();

    await toggleLock();

    expect(await services.secureStore.getItem(LOCK_KEY)).toBe(expected);
    expect(authenticate).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['authenticated', null],
    ['cancelled', 'enabled'],
  ])('disabling with a result of %s stores %s', async (result, expected) => {
    await launchUnlockedApp();
    authenticate.mockResolvedValue(result);

    await toggleLock();

    expect(await services.secureStore.getItem(LOCK_KEY)).toBe(expected);
  });

  test('a failed write is reported and changes nothing', async () => {
    await launchUnlockedApp();
    authenticate.mockResolvedValue('authenticated');
    jest
      .spyOn(services.secureStore, 'removeItem')
      .mockRejectedValue(new Error('Keychain is locked.'));

    await toggleLock();

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t change the lock/);
    expect(screen.getByRole('switch')).toBeChecked();
  });
});

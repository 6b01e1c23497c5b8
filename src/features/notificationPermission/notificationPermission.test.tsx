import { screen } from '@testing-library/react-native';

import { Button } from '@/ui';
import { changeAppState } from '@test/appState';
import { advanceTime, createFakeServices, pressButton, renderScreen } from '@test/index';

import { NotificationOfferProvider, useOfferNotifications } from './NotificationOfferProvider';
import { NotificationsRow } from './NotificationsRow';

const OFFER_TITLE = 'Don’t miss a thing';

function SaveButton() {
  return <Button label="Save" onPress={useOfferNotifications()} />;
}

async function renderWithPermission(permission) {
  const services = createFakeServices();
  services.notifications.permission = permission;
  await renderScreen(
    <NotificationOfferProvider>
      <SaveButton />
      <NotificationsRow />
    </NotificationOfferProvider>,
    { services },
  );
  return services.notifications;
}

async function triggerOffer() {
  await pressButton('Save');
  await advanceTime(1000);
}

test("the explanation precedes the system's prompt", async () => {
  const notifications = await renderWithPermission('undetermined');
  await triggerOffer();
  expect(notifications.requestPermission).not.toHaveBeenCalled();

  await pressButton('Turn on notifications');

  expect(await screen.findByText('On')).toBeOnTheScreen();
});

test('a declined offer is not repeated', async () => {
  await renderWithPermission('undetermined');
  await triggerOffer();
  await pressButton('Not now');

  await triggerOffer();

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test.each(['granted', 'denied'])('a %s permission gets no offer', async (permission) => {
  await renderWithPermission(permission);

  await triggerOffer();

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('a failed request keeps the offer open with an error', async () => {
  const notifications = await renderWithPermission('undetermined');
  notifications.requestPermission.mockRejectedValue(new Error('No activity'));
  await pressButton(/Notifications/);

  await pressButton('Turn on notifications');

  expect(screen.getByText(/couldn’t ask your phone/)).toBeOnTheScreen();
});

test('a denied row opens the settings and shows the permission on return', async () => {
  const notifications = await renderWithPermission('denied');

  await pressButton(/Notifications/);
  await changeAppState('background');
  notifications.permission = 'granted';
  await changeAppState('active');

  expect(notifications.openSettings).toHaveBeenCalled();
  expect(screen.getByText('On')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import {
  createFakeServer,
  failNetwork,
  fillFields,
  pressButton,
  pressControl,
  renderScreen,
} from '@test/index';

import { MatchProfileScreen } from './MatchProfileScreen';

function renderForm(saveResponse = ({ body }) => ({ profile: body })) {
  const server = createFakeServer()
    .on('GET /match-profile', { profile: null })
    .on('PUT /match-profile', saveResponse);
  return renderScreen(<MatchProfileScreen />, { server });
}

test('the criteria that are filled in are saved', async () => {
  const { server } = await renderForm();

  await fillFields({ Budget: '300.000' });
  await pressControl('Lift', 'checkbox');
  await pressButton('Save and see matches');

  expect(server.getBodies('PUT /match-profile')).toEqual([
    { budgetMax: 300_000, minAreaM2: null, zoneIds: [], drawnArea: null, needs: ['lift'] },
  ]);
});

test('an empty profile asks for one criterion', async () => {
  await renderForm();

  await pressButton('Save and see matches');

  expect(screen.getByText(/Fill in at least one thing/)).toBeOnTheScreen();
});

test('a failed save is reported and keeps the input', async () => {
  await renderForm(() => failNetwork());

  await fillFields({ Budget: '300,000' });
  await pressButton('Save and see matches');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Budget')).toHaveDisplayValue('300,000');
});

import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createFakeServer,
  pressButton,
  refuse,
  renderScreen,
  respondWithFile,
} from '@test/index';

import { CaseScreen } from './CaseScreen';

const PASSPORT_CASE = {
  id: 'case-1',
  user: { id: 'user-2', displayName: 'Anna', isVerified: false, createdAt: '2026-03-01T10:00:00Z' },
  options: [{ action: 'reject_passport', reasons: ['unreadable', 'other'] }],
  documentType: 'passport',
  imageKinds: ['front', 'selfie'],
};

async function openCase(queues = { passports: [PASSPORT_CASE], reports: [], listings: [] }) {
  const server = createFakeServer()
    .on('GET /moderation/queues', queues)
    .on('GET /moderation/passports/:id/image', () =>
      respondWithFile({ base64: 'AAAA', mimeType: 'image/jpeg' }),
    );
  const view = await renderScreen(<CaseScreen caseId="case-1" />, { server });
  await advanceTime(100);
  await advanceTime(100);
  return view;
}

test('passport images are shown without being stored', async () => {
  const { services } = await openCase();

  expect(screen.getByRole('button', { name: 'Enlarge: Selfie' })).toBeOnTheScreen();
  const imageStorage = await services.storageProvider.openStorage('images');
  expect(await imageStorage.getAllKeys()).toEqual([]);
});

test('a decision offers the reasons that the server lists', async () => {
  await openCase();

  await pressButton('Reject');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('a case outside the queues shows as closed', async () => {
  await openCase({ passports: [], reports: [], listings: [] });

  expect(screen.getByText('This case is closed')).toBeOnTheScreen();
});

test('a user without the moderator role is told so', async () => {
  await openCase(refuse(403, 'forbidden'));

  expect(screen.getByText('For moderators only')).toBeOnTheScreen();
});

import { groupAuditEntries } from './groupAuditEntries';

const FRONT_VIEW = {
  action: 'view_passport_image',
  createdAt: '2026-05-04T10:00:00Z',
  imageKind: 'front',
  moderator: { id: 'moderator-1' },
  subject: { id: 'user-1' },
};
const BACK_VIEW = { ...FRONT_VIEW, imageKind: 'back' };

test("the views of one case's images form one group", () => {
  expect(groupAuditEntries([FRONT_VIEW, BACK_VIEW])).toMatchObject([
    { imageKinds: ['front', 'back'] },
  ]);
});

test.each([
  ['a repeated view', FRONT_VIEW],
  ['another moderator', { ...BACK_VIEW, moderator: { id: 'moderator-2' } }],
  ['another subject', { ...BACK_VIEW, subject: { id: 'user-2' } }],
  ['an earlier view', { ...BACK_VIEW, createdAt: '2026-05-04T09:58:00Z' }],
  ['a decision', { ...FRONT_VIEW, action: 'approve_passport', imageKind: null }],
])('%s starts a new group', (_name, entry) => {
  expect(groupAuditEntries([FRONT_VIEW, entry])).toHaveLength(2);
});

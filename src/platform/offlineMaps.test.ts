import { updatePacks } from './offlineMaps';

const REGION = { styleUrls: ['light', 'dark'], revision: 'revision-2' };

/** Downloads `REGION` beside the complete packs of `storedRevision`, and returns the writes. */
async function downloadRegion(storedRevision) {
  const calls = [];
  const packs = ['light', 'dark', 'another-city'].map((styleUrl) => ({
    id: styleUrl,
    metadata: { styleUrl, revision: storedRevision },
    status: async () => ({ state: 'complete' }),
  }));
  const manager = {
    getPacks: async () => packs,
    deletePack: async (id) => calls.push(`delete ${id}`),
    clearAmbientCache: async () => calls.push('clear cache'),
    createPack: async ({ mapStyle, metadata }) =>
      calls.push(`create ${mapStyle} ${metadata.revision}`),
  };
  await updatePacks(manager, REGION);
  return calls;
}

test('the packs of the current revision are kept', async () => {
  expect(await downloadRegion('revision-2')).toEqual([]);
});

test.each(['revision-1', undefined])('the packs of %s are replaced', async (storedRevision) => {
  expect(await downloadRegion(storedRevision)).toEqual([
    'delete light',
    'delete dark',
    'clear cache',
    'create light revision-2',
    'create dark revision-2',
  ]);
});

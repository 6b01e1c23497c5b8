import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildBill } from './billFixtures';
import { createFakeServer } from './fakeServer';
import { buildHome } from './homeFixtures';
import { advanceTime, renderApp } from './render';

export const BILLS_PATH = '/homes/home-1/bills';

/** Opens the utilities centre of a home that has `bills`, and then `subpath` under it. */
export async function renderBillsRoute(
  subpath,
  bills,
  listResponse = { items: bills, nextCursor: null },
) {
  const server = createFakeServer()
    .on('GET /homes', { items: [buildHome()], nextCursor: null })
    .on(`GET ${BILLS_PATH}`, listResponse)
    .on(`POST ${BILLS_PATH}`, ({ body }) => buildBill(body))
    .on(`PATCH ${BILLS_PATH}/:id`, ({ params, body }) => buildBill({ ...params, ...body }))
    .on(`DELETE ${BILLS_PATH}/:id`, null);
  const view = await renderApp(BILLS_PATH, { server });
  if (subpath) act(() => router.push(BILLS_PATH + subpath));
  await advanceTime();
  return view;
}

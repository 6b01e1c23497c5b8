import { buildBill } from './billFixtures';
import { BILLS_PATH } from './billRoutes';
import { createJob, serveCoins } from './coinFixtures';
import { createFakeServer } from './fakeServer';
import { buildHome } from './homeFixtures';
import { pressButton } from './press';
import { advanceTime, renderApp } from './render';

export const JOB_PATH = `${BILLS_PATH}/jobs/job-1`;

export function buildReadField(value, text = String(value)) {
  const box = { left: 0.1, top: 0.2, width: 0.3, height: 0.02 };
  return { value, source: { pageNumber: 2, box, text } };
}

const GAS_READING = {
  category: buildReadField('gas'),
  amount: buildReadField(148.1, 'Totale da pagare 148,10 €'),
  isCreditNote: false,
  period: buildReadField({ start: '2026-03-01', end: '2026-04-30' }, 'MAR. 2026 - APR. 2026'),
  consumption: buildReadField(112),
  unit: buildReadField('Smc'),
};

/** Opens the scan sheet of the utilities centre. Any file gives a gas bill with `reading` applied. */
export async function openScanSheet({ reading = {}, job = {}, balance = 5 } = {}) {
  const result = { ...GAS_READING, ...reading };
  const billJob = createJob({ kind: 'bill', status: 'succeeded', result, ...job });
  const server = serveCoins(createFakeServer(), { balance })
    .on('GET /homes', { items: [buildHome()], nextCursor: null })
    .on(`GET ${BILLS_PATH}`, { items: [], nextCursor: null })
    .on(`POST ${BILLS_PATH}`, ({ body }) => buildBill(body))
    .on('POST /ai/bill', billJob)
    .on('GET /ai/jobs/job-1', billJob);
  const view = await renderApp(BILLS_PATH, { server });
  await advanceTime();
  await pressButton('Scan bill (2 coins)');
  return { ...view, job: billJob };
}

export async function scanBill(source, options) {
  const view = await openScanSheet(options);
  await pressButton(source);
  if (source === 'Camera') await pressButton('Read the bill');
  await advanceTime(1000);
  return view;
}

import { act, screen } from '@testing-library/react-native';

import { english } from '@/i18n/en';
import { serveCoins } from '@test/coinFixtures';
import { buildAppraisal, buildHome, buildUncoveredHome } from '@test/homeFixtures';
import {
  advanceTime,
  createFakeServer,
  failNetwork,
  pressButton,
  refuse,
  renderApp,
  respondWithFile,
} from '@test/index';

const APPRAISAL_BUTTON = 'Refresh appraisal (3 coins)';
const REPORT_ROUTE = 'GET /homes/home-1/valuations/appraisal-1/report';
const PDF = { base64: 'JVBERi0=', mimeType: 'application/pdf' };
const APPRAISED_HOME = buildHome({ floor: 0, valuation: buildAppraisal() });

async function renderValueTab(home, appraisals = { items: [], nextCursor: null }) {
  const server = createFakeServer()
    .on('GET /homes', { items: [home], nextCursor: null })
    .on('GET /homes/:id/appraisals', appraisals)
    .on(REPORT_ROUTE, respondWithFile(PDF));
  serveCoins(server, { balance: 5 });
  const view = await renderApp(`/homes/${home.id}?section=value`, { server });
  await advanceTime(100);
  await advanceTime(100);
  return view;
}

describe('an appraised home', () => {
  test('the badge keeps the appraisal date after a price update', async () => {
    await renderValueTab(buildHome({ valuation: { ...buildAppraisal(), date: '2027-03-20' } }));

    expect(screen.getByText('AI appraisal · 8 Jan')).toBeOnTheScreen();
  });

  test('shows the asking price with its range', async () => {
    await renderValueTab(APPRAISED_HOME);

    expect(screen.getByText('€334,000')).toBeOnTheScreen();
    expect(screen.getByLabelText(/between €275,000 and €405,000/)).toBeOnTheScreen();
  });

  test('explains the wider range outside the fitted area', async () => {
    await renderValueTab(buildHome({ valuation: buildAppraisal({ isInFittedArea: false }) }));

    expect(screen.getByText(/the range is wider/)).toBeOnTheScreen();
  });

  test('the cost sheet warns that a repeat may give the same value', async () => {
    await renderValueTab(APPRAISED_HOME);

    await pressButton(APPRAISAL_BUTTON);

    expect(screen.getByText(/may well give the same value/)).toBeOnTheScreen();
  });
});

describe('the report', () => {
  test('is shared in the language of the app', async () => {
    const { server, services } = await renderValueTab(APPRAISED_HOME);

    await pressButton('Share the PDF report');

    expect(server.getRequests(REPORT_ROUTE)[0].query).toEqual({ language: 'en' });
    expect(services.fileSharer.shareFile).toHaveBeenCalledWith(
      PDF,
      'soglia-via-del-pigneto-83-appraisal.pdf',
    );
  });

  test('a failed download is reported', async () => {
    const { server } = await renderValueTab(APPRAISED_HOME);
    server.on(REPORT_ROUTE, failNetwork());

    await pressButton('Share the PDF report');

    expect(screen.getByText(english.errors.network_error)).toBeOnTheScreen();
  });
});

describe('the history', () => {
  test('marks an outdated appraisal', async () => {
    await renderValueTab(buildHome(), { items: [buildAppraisal({ isOutdated: true })] });

    expect(screen.getByText('€309,320')).toBeOnTheScreen();
    expect(screen.getByText('Outdated')).toBeOnTheScreen();
  });

  test('omits the current appraisal', async () => {
    const items = [buildAppraisal(), buildAppraisal({ id: 'appraisal-0', date: '2026-05-02' })];
    await renderValueTab(APPRAISED_HOME, { items });

    expect(screen.getByRole('button', { name: /^Share the PDF of/ })).toHaveAccessibleName(
      /2 May 2026/,
    );
  });

  test('a server error is reported', async () => {
    await renderValueTab(buildHome(), refuse(500, 'internal_error'));

    expect(screen.getByText('We couldn’t load your earlier appraisals.')).toBeOnTheScreen();
  });
});

describe('the appraisal button', () => {
  test('is disabled offline', async () => {
    const { services } = await renderValueTab(buildHome());

    await act(async () => services.connectivity.setOnline(false));

    expect(screen.getByRole('button', { name: APPRAISAL_BUTTON })).toBeDisabled();
  });

  test('is absent without a zone price', async () => {
    await renderValueTab(buildUncoveredHome());

    expect(screen.getByText('Valuation not yet available in this city')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Refresh appraisal/ })).not.toBeOnTheScreen();
  });
});

test('the accuracy page shows the error that the server measured', async () => {
  const { server } = await renderValueTab(buildHome());
  const errors = { medianErrorPct: 10.7, zonePriceErrorPct: 17.5, rangeCoveragePct: 80 };
  server.on('GET /ai/appraisal/accuracy', { ...errors, listingCount: 9000, dataYear: 2023 });

  await pressButton(/How accurate/);

  expect(await screen.findAllByText('10.7%')).toHaveLength(2);
});

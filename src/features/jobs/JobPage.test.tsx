import { act, screen } from '@testing-library/react-native';

import { RealtimeProvider } from '@/features/realtime';
import { Text } from '@/ui';
import { createJob, serveCoins } from '@test/coinFixtures';
import { advanceTime, createFakeServer, pressButton, refuse, renderScreen } from '@test/index';

import { JobPage } from './JobPage';
import { JobUpdates } from './JobUpdates';

const JOB_ROUTE = 'GET /ai/jobs/job-1';
const ACKNOWLEDGE_ROUTE = 'POST /ai/jobs/job-1/acknowledge';
const SUCCEEDED_JOB = createJob({ status: 'succeeded', revision: 9 });
const FAILED_JOB = createJob({ status: 'failed', errorCode: 'engine_error', revision: 9 });

function renderJob(response, props = {}) {
  return renderScreen(
    <RealtimeProvider>
      <JobUpdates />
      <JobPage
        jobId="job-1"
        title="Appraising your home"
        parentHref="/parent"
        renderProgress={(job) => <Text>Progress {job.progress}</Text>}
        onRetry={jest.fn()}
        {...props}
      >
        {() => <Text>Result</Text>}
      </JobPage>
    </RealtimeProvider>,
    { server: serveCoins(createFakeServer()).on(JOB_ROUTE, response) },
  );
}

async function emitJob(services, job) {
  act(() => services.socketFactory.emit('aiJob', job));
  await advanceTime(100);
}

describe('a running job', () => {
  test('shows the progress that the socket delivers', async () => {
    const { services } = await renderJob(createJob());
    await emitJob(services, createJob({ revision: 2, progress: 0.5 }));
    expect(screen.getByText('Progress 0.5')).toBeVisible();
  });

  test('ignores an older revision from the socket or a poll', async () => {
    const { services } = await renderJob(createJob());
    await emitJob(services, createJob({ revision: 3, progress: 0.8 }));
    await emitJob(services, createJob({ revision: 2, progress: 0.5 }));
    await advanceTime(3000);
    expect(screen.getByText('Progress 0.8')).toBeVisible();
  });

  test('reaches its result by polling when the socket is silent', async () => {
    const { server } = await renderJob(createJob());
    server.on(JOB_ROUTE, SUCCEEDED_JOB);
    await advanceTime(3000);
    expect(screen.getByText('Result')).toBeVisible();
  });

  test('does not appear failed when the connection drops', async () => {
    const { services } = await renderJob(createJob());
    act(() => services.connectivity.setOnline(false));
    await advanceTime(5000);
    expect(screen.getByText('Progress 0')).toBeVisible();
    expect(screen.getByText(/The result will appear when you’re back online/)).toBeVisible();
  });

  test('can continue in the background', async () => {
    const { getPathname } = await renderJob(createJob());
    await pressButton('Continue in the background');
    expect(getPathname()).toBe('/parent');
  });

  test('is announced when it finishes while another route is open', async () => {
    const { services } = await renderJob(createJob());
    await emitJob(services, SUCCEEDED_JOB);
    expect(screen.getByText('Your appraisal is ready')).toBeOnTheScreen();
  });

  test('is reported missing once its home is deleted', async () => {
    const { server } = await renderJob(createJob());
    server.on(JOB_ROUTE, refuse(404, 'not_found'));
    await advanceTime(3000);
    expect(screen.getByText('This result is no longer available')).toBeVisible();
  });
});

describe('a finished job', () => {
  test('is not polled', async () => {
    const { server } = await renderJob({ ...SUCCEEDED_JOB, isAcknowledged: true });
    await advanceTime(10_000);
    expect(server.getRequests(JOB_ROUTE)).toHaveLength(1);
  });

  test.each([SUCCEEDED_JOB, FAILED_JOB])('is acknowledged once shown as $status', async (job) => {
    const { server } = await renderJob(job);
    await advanceTime(100);
    expect(server.getRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(1);
  });

  test.each(['keepsResultListed', 'isRevealing'])(
    'is not acknowledged with %s',
    async (propName) => {
      const { server } = await renderJob(SUCCEEDED_JOB, { [propName]: true });
      await advanceTime(100);
      expect(server.getRequests(ACKNOWLEDGE_ROUTE)).toEqual([]);
    },
  );
});

describe('a failed job', () => {
  test('says that nothing was charged', async () => {
    await renderJob(FAILED_JOB);
    expect(screen.getByText('No coins were charged.')).toBeVisible();
  });

  test('offers a retry and the manual alternative', async () => {
    const onRetry = jest.fn();
    const alternative = { label: 'Add it manually', onPress: jest.fn() };
    await renderJob(FAILED_JOB, { onRetry, alternative });
    await pressButton('Try again');
    await pressButton('Add it manually');
    expect(onRetry).toHaveBeenCalledTimes(1);
    expect(alternative.onPress).toHaveBeenCalledTimes(1);
  });
});

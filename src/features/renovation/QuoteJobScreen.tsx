import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuoteResponse } from '@/api';
import type { Home } from '@/features/homes';
import { JobPage, JobProgress } from '@/features/jobs';

import { getNewQuoteHref, getQuotesHref } from './hrefs';
import { QuotePage } from './QuotePage';
import { useManualAlternative } from './useManualAlternative';

export function QuoteJobScreen({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('renovation');
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const alternative = useManualAlternative(home.id);

  return (
    <JobPage
      jobId={jobId}
      title={t('quote.title')}
      subtitle={home.address}
      parentHref={getQuotesHref(home.id)}
      alternative={alternative}
      onRetry={() => router.dismissTo(getNewQuoteHref(home.id))}
      renderProgress={({ progress, stage }) => (
        <JobProgress
          progress={progress}
          caption={t('progress.caption')}
          steps={[
            {
              key: 'pricing',
              label: t('progress.pricing'),
              state: stage === 'saving' ? 'done' : 'active',
            },
            {
              key: 'saving',
              label: t('progress.saving'),
              state: stage === 'saving' ? 'active' : 'waiting',
            },
          ]}
        />
      )}
    >
      {(job) => <QuotePage home={home} quote={job.result as QuoteResponse} />}
    </JobPage>
  );
}

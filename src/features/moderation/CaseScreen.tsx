import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetModerationQueuesQuery } from '@/api';
import { EmptyView, Page, useGoBack } from '@/ui';

import { CaseView } from './CaseView';
import { ConsoleFallback } from './ConsoleFallback';
import { QUEUE_NAMES, type ModerationCase } from './queues';

export function CaseScreen({ caseId }: { caseId: string }): ReactElement {
  const { t } = useTranslation('moderation');
  const goBack = useGoBack('/moderation');
  const query = useGetModerationQueuesQuery();
  const pendingCase = QUEUE_NAMES.flatMap<ModerationCase>((name) => query.data?.[name] ?? []).find(
    ({ id }) => id === caseId,
  );
  // Retained so that another moderator's decision cannot unmount an open sheet with its note.
  const [latestCase, setLatestCase] = useState(pendingCase);
  if (pendingCase && pendingCase !== latestCase) setLatestCase(pendingCase);

  if (latestCase) {
    return <CaseView moderationCase={latestCase} isPending={pendingCase !== undefined} />;
  }
  return (
    <Page title={t('title')} parentHref="/moderation">
      {query.data && !query.isFetching ? (
        <EmptyView
          scene="moderation"
          {...t('case.closed', { returnObjects: true })}
          action={{ label: t('case.back'), variant: 'tinted', onPress: goBack }}
        />
      ) : (
        <ConsoleFallback query={query} />
      )}
    </Page>
  );
}

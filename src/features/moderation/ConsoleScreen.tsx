import { router } from 'expo-router';
import sum from 'lodash/sum';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage, useGetModerationQueuesQuery, type ModerationQueues } from '@/api';
import { Card, EmptyView, Page, RetryNotice, Row, RowGroup } from '@/ui';

import { CaseRow } from './CaseRow';
import { ConsoleFallback } from './ConsoleFallback';
import { QUEUE_NAMES, type QueueName } from './queues';
import { QueueTabs } from './QueueTabs';

function Queues({ queues }: { queues: ModerationQueues }): ReactElement {
  const { t } = useTranslation('moderation');
  const [selectedName, setSelectedName] = useState<QueueName>();
  const queueName =
    selectedName ?? QUEUE_NAMES.find((name) => queues.counts[name] > 0) ?? 'passports';
  const cases = queues[queueName];
  const hiddenCount = queues.counts[queueName] - cases.length;

  return (
    <>
      <QueueTabs counts={queues.counts} value={queueName} onChange={setSelectedName} />
      {cases.length > 0 ? (
        <RowGroup
          title={t('oldestFirst')}
          footnote={hiddenCount > 0 ? t('moreCases', { hiddenCount }) : undefined}
        >
          {cases.map((moderationCase) => (
            <CaseRow key={moderationCase.id} moderationCase={moderationCase} />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <EmptyView
            scene="moderation"
            title={t('queueEmpty')}
            message={t(`queues.${queueName}.empty`)}
          />
        </Card>
      )}
      <RowGroup title={t('records')}>
        <Row
          icon="ban-outline"
          tone="neutral"
          label={t('suspensions.title')}
          onPress={() => router.push('/moderation/suspensions')}
        />
        <Row
          icon="time-outline"
          tone="neutral"
          label={t('audit.title')}
          onPress={() => router.push('/moderation/audit-log')}
        />
      </RowGroup>
    </>
  );
}

export function ConsoleScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const getErrorMessage = useErrorMessage();
  const query = useGetModerationQueuesQuery();
  const { data: queues, error, refetch } = query;

  return (
    <Page
      title={t('title')}
      subtitle={queues && t('waiting', { count: sum(Object.values(queues.counts)) })}
      parentHref="/profile"
      onRefresh={refetch}
    >
      {queues && error && <RetryNotice message={getErrorMessage(error)} onRetry={refetch} />}
      {queues ? <Queues queues={queues} /> : <ConsoleFallback query={query} />}
    </Page>
  );
}

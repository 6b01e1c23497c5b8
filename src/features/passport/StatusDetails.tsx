import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PassportResponse } from '@/api';
import { useFormatter } from '@/format';
import { Notice, Row, RowGroup } from '@/ui';

const FACT_ICONS = {
  chat: 'chatbubbles',
  badge: 'shield-checkmark',
  access: 'lock-closed',
  retention: 'trash',
  deleted: 'trash',
} as const;

const FACTS_BY_STATUS = {
  none: ['chat', 'badge', 'access', 'retention'],
  pending: ['access', 'retention'],
  verified: ['chat', 'badge', 'deleted'],
  rejected: ['access'],
} as const;

export function StatusDetails({ status, submission }: PassportResponse): ReactElement {
  const { t } = useTranslation('passport');
  const { formatDate } = useFormatter();
  const reason = submission?.rejectionReason;

  return (
    <>
      {reason && (
        <Notice
          tone="danger"
          title={t(`reasons.${reason}.title`)}
          message={t(`reasons.${reason}.advice`)}
        />
      )}
      {submission?.rejectionNote ? (
        <Notice
          tone="accent"
          icon="chatbox"
          title={t('details.note')}
          message={submission.rejectionNote}
        />
      ) : null}
      {submission && status !== 'verified' && (
        <RowGroup>
          <Row label={t('details.document')} value={t(`documents.${submission.documentType}`)} />
          <Row label={t('details.submitted')} value={formatDate(submission.submittedAt)} />
          {status === 'rejected' && (
            <Row
              label={t('details.photos')}
              value={
                submission.imagesExpireAt
                  ? t('details.keptUntil', { date: formatDate(submission.imagesExpireAt) })
                  : t('details.deleted')
              }
            />
          )}
        </RowGroup>
      )}
      <RowGroup>
        {FACTS_BY_STATUS[status].map((fact) => (
          <Row
            key={fact}
            icon={FACT_ICONS[fact]}
            tone={status === 'verified' ? 'success' : 'accent'}
            label={t(`facts.${fact}.title`)}
            detail={t(`facts.${fact}.detail`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

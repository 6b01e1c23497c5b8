import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateReportMutation, type ReportKind, type ReportReason } from '@/api';

import { ReasonSheet } from './ReasonSheet';

const REASONS_BY_KIND: Record<ReportKind, ReportReason[]> = {
  message: ['scam', 'harassment', 'spam', 'other'],
  user: ['scam', 'harassment', 'impersonation', 'agency', 'other'],
  listing: ['scam', 'misleading', 'not_for_sale', 'agency', 'other'],
};

interface ReportSheetProps {
  /** Null hides the sheet. */
  target: { kind: ReportKind; id: string } | null;
  onClose: () => void;
}

export function ReportSheet({ target, onClose }: ReportSheetProps): ReactElement | null {
  const { t } = useTranslation('moderation');
  const [createReport] = useCreateReportMutation();
  // Retained so that the content stays during the closing animation.
  const [latestTarget, setLatestTarget] = useState(target);
  if (target && target.id !== latestTarget?.id) setLatestTarget(target);
  if (!latestTarget) return null;
  const { kind, id: targetId } = latestTarget;

  return (
    <ReasonSheet
      visible={target !== null}
      icon="flag-outline"
      tone="warning"
      texts={{
        title: t(`report.${kind}.title`),
        message: t(`report.${kind}.message`),
        noteLabel: t('report.noteLabel'),
        confirm: t('report.confirm'),
        done: t('report.done'),
      }}
      reasons={REASONS_BY_KIND[kind]}
      onSubmit={({ reason, note }) =>
        createReport({
          createReportRequest: { kind, targetId, reason: reason ?? 'other', note },
        }).unwrap()
      }
      onClose={onClose}
    />
  );
}

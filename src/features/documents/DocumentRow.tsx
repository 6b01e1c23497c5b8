import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { VaultDocument } from '@/features/vault';
import { useFormatter } from '@/format';
import { Badge, Icon, Row } from '@/ui';

import { DOCUMENT_ICONS } from './documentTypes';
import { useFileSummary } from './useFileSummary';

interface DocumentRowProps {
  document: VaultDocument;
  isLocked: boolean;
  onPress: () => void;
}

export function DocumentRow({ document, isLocked, onPress }: DocumentRowProps): ReactElement {
  const { t } = useTranslation('documents');
  const { formatDayAndMonth } = useFormatter();
  const summary = useFileSummary(document);
  const { type, title, recipientCount, sharedUntil, contentUrl, isWaiting } = document;
  const typeName = t(`types.${type}`);
  const detail = sharedUntil
    ? t('list.shared', { count: recipientCount, date: formatDayAndMonth(sharedUntil) })
    : summary;

  function renderStatus(): ReactElement | null {
    if (isLocked) return <Icon name="lock-closed" size={18} color="muted" />;
    if (isWaiting || !contentUrl)
      return <Badge tone="warning" icon="time" label={t('list.waiting')} />;
    return null;
  }

  return (
    <Row
      icon={DOCUMENT_ICONS[type]}
      label={title}
      detail={title === typeName ? detail : `${typeName}\n${detail}`}
      trailing={renderStatus()}
      onPress={onPress}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DOCUMENT_ICONS } from '@/features/documents';
import type { VaultDocument } from '@/features/vault';
import { useFormatter } from '@/format';
import { Notice, Row, RowGroup, Text } from '@/ui';

import { KeyFingerprint } from './KeyFingerprint';

interface ShareSummaryProps {
  document: VaultDocument;
  name: string;
  publicKey: string;
}

export function ShareSummary({ document, name, publicKey }: ShareSummaryProps): ReactElement {
  const { t } = useTranslation('documentSharing');
  const { formatFileSize } = useFormatter();
  return (
    <>
      <RowGroup variant="inset">
        <Row
          icon={DOCUMENT_ICONS[document.type]}
          label={document.title}
          detail={formatFileSize(document.sizeBytes)}
        />
      </RowGroup>
      <Text variant="callout" color="secondary">
        {t('summary.access')}
      </Text>
      <Notice tone="warning" message={t('summary.copyWarning')} />
      <KeyFingerprint
        publicKey={publicKey}
        label={t('fingerprint.recipient', { name })}
        hint={t('fingerprint.recipientHint')}
      />
    </>
  );
}

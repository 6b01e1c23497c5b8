import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShareResponse } from '@/api';
import { getDocumentHref } from '@/features/documents';
import { useVaultGate } from '@/features/vault';
import { useFormatter } from '@/format';
import { Button, Card, Row, type IconName } from '@/ui';

import { RevokeShareSheet } from './RevokeShareSheet';

const STATUS_ICONS: Record<ShareResponse['status'], IconName> = {
  active: 'document-lock',
  expired: 'time-outline',
  revoked: 'eye-off-outline',
};

interface SharedDocumentBubbleProps {
  share: ShareResponse;
  isOwn: boolean;
}

export function SharedDocumentBubble({ share, isOwn }: SharedDocumentBubbleProps): ReactElement {
  const { t } = useTranslation('documentSharing');
  const { formatDayAndMonth } = useFormatter();
  const requireVault = useVaultGate();
  const [isRevokeSheetOpen, setIsRevokeSheetOpen] = useState(false);
  const { id: shareId, homeId, documentId, title, status } = share;
  const isActive = status === 'active';

  function openDocument(): void {
    router.navigate(
      isOwn && homeId && documentId
        ? getDocumentHref(homeId, documentId)
        : { pathname: '/shared-documents/[shareId]', params: { shareId } },
    );
  }

  return (
    <Card padded={false} className="w-[82%] py-1">
      <Row
        icon={STATUS_ICONS[status]}
        tone={isActive ? 'accent' : 'neutral'}
        label={title}
        detail={t(`status.${status}`, { date: formatDayAndMonth(share.expiresAt) })}
        onPress={isActive ? () => requireVault(openDocument) : undefined}
      />
      {isOwn && isActive && (
        <Button
          variant="dangerText"
          size="small"
          label={t('revoke.action')}
          aria-label={t('revoke.actionLabel', { title })}
          className="mx-4 -mb-1 border-t border-track"
          onPress={() => setIsRevokeSheetOpen(true)}
        />
      )}
      {isOwn && (
        <RevokeShareSheet
          share={share}
          isOpen={isRevokeSheetOpen}
          onClose={() => setIsRevokeSheetOpen(false)}
        />
      )}
    </Card>
  );
}

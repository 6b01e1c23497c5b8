import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChatResponse } from '@/api';
import { ReportSheet } from '@/features/reports';
import { BottomSheet, ConfirmSheet, IconButton, Row, RowGroup } from '@/ui';

import { useChatText } from './useChatText';
import { useToggleBlock } from './useToggleBlock';

export function ThreadMenu({ chat }: { chat: ChatResponse }): ReactElement | null {
  const { t } = useTranslation('chat');
  const name = useChatText().getCounterpartName(chat);
  const { isPending, toggleBlock } = useToggleBlock(chat);
  const [topSheet, setTopSheet] = useState<'menu' | 'report' | 'block' | null>(null);
  const { counterpart } = chat;

  function closeSheets(): void {
    setTopSheet(null);
  }

  function toggleAndClose(): void {
    void toggleBlock().then(closeSheets);
  }

  if (!counterpart) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('menu.open')}
        className="-mr-3"
        onPress={() => setTopSheet('menu')}
      />
      <BottomSheet
        visible={topSheet !== null}
        title={name}
        subtitle={t(counterpart.isVerified ? 'verified' : 'notVerified')}
        icon={counterpart.isVerified ? 'shield-checkmark' : 'person'}
        tone={counterpart.isVerified ? 'success' : 'neutral'}
        onClose={closeSheets}
      >
        <RowGroup variant="plain">
          <Row
            icon="flag-outline"
            label={t('menu.report')}
            detail={t('menu.reportDetail')}
            onPress={() => setTopSheet('report')}
          />
          {chat.isBlockedByMe ? (
            <Row
              icon="lock-open-outline"
              label={t('block.unblock')}
              disabled={isPending}
              onPress={toggleAndClose}
            />
          ) : (
            <Row
              destructive
              icon="ban-outline"
              label={t('menu.block')}
              detail={t('menu.blockDetail')}
              onPress={() => setTopSheet('block')}
            />
          )}
        </RowGroup>
        <ReportSheet
          target={topSheet === 'report' ? { kind: 'user', id: counterpart.id } : null}
          onClose={closeSheets}
        />
        <ConfirmSheet
          destructive
          visible={topSheet === 'block'}
          icon="ban-outline"
          title={t('block.title')}
          message={t('block.message')}
          confirmLabel={t('block.confirm')}
          loading={isPending}
          onConfirm={toggleAndClose}
          onCancel={closeSheets}
        />
      </BottomSheet>
    </>
  );
}

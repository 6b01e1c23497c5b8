import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ChatResponse } from '@/api';
import { OfferSheet, useCanMakeOffer } from '@/features/offers';
import { useVisits, VisitSheet } from '@/features/visits';
import { BottomSheet, IconButton, Row, RowGroup } from '@/ui';

import { DocumentSheet } from './DocumentSheet';

/** The composer's "+" button, and what it can add to `chat` besides text. */
export function ComposerMenu({ chat }: { chat: ChatResponse }): ReactElement {
  const { t } = useTranslation('chat');
  const { openVisit } = useVisits(chat.id);
  const canMakeOffer = useCanMakeOffer(chat);
  const [topSheet, setTopSheet] = useState<'menu' | 'visit' | 'offer' | 'document' | null>(null);

  function openMenu(): void {
    Keyboard.dismiss();
    setTopSheet('menu');
  }

  function closeSheets(): void {
    setTopSheet(null);
  }

  return (
    <>
      <IconButton icon="add" variant="tinted" label={t('composer.openMenu')} onPress={openMenu} />
      <BottomSheet visible={topSheet !== null} title={t('composer.openMenu')} onClose={closeSheets}>
        <RowGroup variant="plain">
          {chat.listing?.status !== 'sold' && (
            <Row
              icon="calendar-outline"
              label={t(openVisit ? 'composer.rescheduleVisit' : 'composer.proposeVisit')}
              detail={t('composer.visitDetail')}
              onPress={() => setTopSheet('visit')}
            />
          )}
          {canMakeOffer && (
            <Row
              icon="pricetag-outline"
              label={t('composer.makeOffer')}
              detail={t('composer.offerDetail')}
              onPress={() => setTopSheet('offer')}
            />
          )}
          <Row
            icon="document-lock-outline"
            label={t('composer.shareDocument')}
            detail={t('composer.documentDetail')}
            onPress={() => setTopSheet('document')}
          />
        </RowGroup>
        <VisitSheet chat={chat} visible={topSheet === 'visit'} onClose={closeSheets} />
        <OfferSheet chat={chat} visible={topSheet === 'offer'} onClose={closeSheets} />
        <DocumentSheet chat={chat} visible={topSheet === 'document'} onClose={closeSheets} />
      </BottomSheet>
    </>
  );
}

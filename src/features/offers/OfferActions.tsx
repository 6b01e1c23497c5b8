import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, type ChatResponse, type OfferResponse } from '@/api';
import { useFormatter } from '@/format';
import { useOnlineAction } from '@/offline';
import { useAppDispatch } from '@/store';
import { Button, ConfirmSheet, Notice } from '@/ui';

import { isNegotiable } from './offerRules';
import { OfferSheet } from './OfferSheet';
import { useCacheNegotiation } from './useNegotiation';

const ANSWERS = {
  accept: { endpoint: 'acceptOffer', icon: 'checkmark-circle' },
  decline: { endpoint: 'declineOffer', icon: 'close-circle' },
  withdraw: { endpoint: 'withdrawOffer', icon: 'arrow-undo' },
} as const;

type Answer = keyof typeof ANSWERS;

interface OfferActionsProps {
  chat: ChatResponse;
  offer: OfferResponse;
  /** The sheets outlive the buttons, so that they can close or explain a conflict. */
  isOpen: boolean;
}

export function OfferActions({ chat, offer, isOpen }: OfferActionsProps): ReactElement {
  const { t } = useTranslation('offers');
  const { formatEuros } = useFormatter();
  const dispatch = useAppDispatch();
  const cacheNegotiation = useCacheNegotiation();
  const { isRunning, runAction } = useOnlineAction(t('offline'));
  const [answer, setAnswer] = useState<Answer>('accept');
  const [openSheet, setOpenSheet] = useState<'answer' | 'counter' | null>(null);
  const isOwn = offer.author === chat.role;
  const canAnswer = isOpen && !isOwn && isNegotiable(chat);
  const hasOtherSale = chat.listing?.status === 'under_offer';

  function requestConfirmation(chosenAnswer: Answer): void {
    setAnswer(chosenAnswer);
    setOpenSheet('answer');
  }

  async function sendAnswer(): Promise<void> {
    const { initiate } = api.endpoints[ANSWERS[answer].endpoint];
    await runAction(() =>
      cacheNegotiation(dispatch(initiate({ threadId: chat.id, offerId: offer.id }))),
    );
    setOpenSheet(null);
  }

  return (
    <>
      {isOpen && hasOtherSale && <Notice message={t('card.otherSale')} className="mt-1" />}
      {canAnswer && (
        <View className="mt-2 flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            size="medium"
            className="grow"
            label={t('decline.action')}
            onPress={() => requestConfirmation('decline')}
          />
          <Button
            variant="secondary"
            size="medium"
            className="grow"
            label={t('card.counter')}
            onPress={() => setOpenSheet('counter')}
          />
          <Button
            size="medium"
            className="grow"
            label={t('accept.action')}
            disabled={hasOtherSale}
            onPress={() => requestConfirmation('accept')}
          />
        </View>
      )}
      {isOpen && isOwn && (
        <Button
          variant="secondary"
          size="medium"
          className="mt-2"
          label={t('withdraw.action')}
          onPress={() => requestConfirmation('withdraw')}
        />
      )}
      <ConfirmSheet
        visible={openSheet === 'answer'}
        destructive={answer !== 'accept'}
        icon={ANSWERS[answer].icon}
        title={t(`${answer}.title`, { amount: formatEuros(offer.amountEur) })}
        message={t(`${answer}.message`)}
        confirmLabel={t(`${answer}.confirm`)}
        loading={isRunning}
        onConfirm={sendAnswer}
        onCancel={() => setOpenSheet(null)}
      >
        {answer === 'accept' && (
          <>
            {offer.hasMortgageCondition && (
              <Notice icon="wallet-outline" message={t('form.mortgageDetail')} />
            )}
            <Notice icon="shield-checkmark-outline" message={t('disclaimer')} />
          </>
        )}
      </ConfirmSheet>
      {!isOwn && (
        <OfferSheet
          chat={chat}
          counteredOffer={offer}
          visible={openSheet === 'counter'}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

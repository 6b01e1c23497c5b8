import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  RequestErrorView,
  useGetChatQuery,
  useGetNegotiationQuery,
  type SaleStepKind,
} from '@/api';
import { useFormatter } from '@/format';
import { useIsOnline } from '@/offline';
import { Button, Card, Notice, Page, SectionHeading, Skeleton, SkeletonGroup } from '@/ui';

import { CancelSaleSheet } from './CancelSaleSheet';
import { Checklist } from './Checklist';
import { ConfirmationBar } from './ConfirmationBar';
import { SaleHeader } from './SaleHeader';
import { findCurrentStep, type SaleProps } from './saleRules';
import { SaleStep } from './SaleStep';
import { STEP_ICONS, TimelineEntry } from './TimelineEntry';

/** Explains the steps while the thread has no sale in progress. */
function TimelinePreview(): ReactElement {
  const { t } = useTranslation('sale');
  return (
    <Card>
      <SectionHeading title={t('preview.title')} subtitle={t('preview.message')} className="mb-4" />
      {(Object.keys(STEP_ICONS) as SaleStepKind[]).map((kind) => (
        <TimelineEntry key={kind} kind={kind} status="upcoming" />
      ))}
    </Card>
  );
}

function SaleContent({ chat, sale }: SaleProps): ReactElement {
  const { t } = useTranslation('sale');
  const isOnline = useIsOnline();
  const [isCancelling, setIsCancelling] = useState(false);
  const isInProgress = sale.status === 'in_progress';
  const isEditable = isInProgress && !chat.readOnlyReason;

  return (
    <>
      {isInProgress && !isOnline && (
        <Notice tone="warning" icon="cloud-offline" message={t('offline')} />
      )}
      {isInProgress && !isEditable && <Notice tone="warning" message={t('readOnly')} />}
      <SaleHeader chat={chat} sale={sale} />
      {sale.status === 'cancelled' ? (
        <TimelinePreview />
      ) : (
        <Card>
          {sale.steps.map((step) => (
            <SaleStep key={step.kind} chat={chat} sale={sale} step={step} isEditable={isEditable} />
          ))}
        </Card>
      )}
      {isInProgress && (
        <>
          <Checklist chat={chat} sale={sale} isEditable={isEditable} />
          <Button
            variant="dangerText"
            label={t('cancel.action')}
            onPress={() => setIsCancelling(true)}
          />
        </>
      )}
      <CancelSaleSheet
        chat={chat}
        sale={sale}
        visible={isCancelling}
        onClose={() => setIsCancelling(false)}
      />
    </>
  );
}

export function SaleTimelineScreen({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation('sale');
  const { formatArea } = useFormatter();
  const chatQuery = useGetChatQuery({ threadId });
  const negotiationQuery = useGetNegotiationQuery({ threadId });
  const { data: chat } = chatQuery;
  const { data: negotiation } = negotiationQuery;
  const sale = negotiation?.sales.at(-1);
  const currentStep = sale && findCurrentStep(sale);
  const listing = chat?.listing;

  function refetchSale(): Promise<unknown> {
    return Promise.all([chatQuery.refetch(), negotiationQuery.refetch()]);
  }

  function renderContent(): ReactElement {
    if (chat && negotiation) {
      return (
        <>
          {sale ? <SaleContent key={sale.id} chat={chat} sale={sale} /> : <TimelinePreview />}
          <Notice icon="shield-checkmark-outline" message={t('disclaimer')} />
        </>
      );
    }
    const error = chatQuery.error ?? negotiationQuery.error;
    return error ? (
      <RequestErrorView
        title={t('loadFailed')}
        error={error}
        retrying={chatQuery.isFetching || negotiationQuery.isFetching}
        onRetry={refetchSale}
      />
    ) : (
      <SkeletonGroup className="gap-3">
        <Skeleton shape="card" className="h-44" />
        <Skeleton shape="card" className="h-96" />
      </SkeletonGroup>
    );
  }

  return (
    <Page
      title={t('title')}
      subtitle={listing ? `${listing.zoneName} · ${formatArea(listing.areaM2)}` : undefined}
      parentHref={`/chats/${threadId}`}
      onRefresh={refetchSale}
      footer={
        chat &&
        currentStep &&
        !chat.readOnlyReason && <ConfirmationBar chat={chat} sale={sale} step={currentStep} />
      }
    >
      {renderContent()}
    </Page>
  );
}

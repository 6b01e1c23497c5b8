import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportCase, ReportSnapshot } from '@/api';
import { useFormatter } from '@/format';
import { Badge, Card, Notice, SectionHeading, Text } from '@/ui';

import { ListingEvidence } from './ListingEvidence';
import { ReasonPanel } from './ReasonPanel';
import { useUserName } from './useUserName';

function SnapshotQuote({ snapshot }: { snapshot: ReportSnapshot }): ReactElement {
  const { formatArea, formatEuros, formatInstant } = useFormatter();
  const { text, sentAt, documentTitle, priceEur, areaM2, address } = snapshot;
  return (
    <View className="gap-1.5 border-l-2 border-accent-graphic pl-3">
      {priceEur !== null && (
        <Text variant="callout" weight="semibold">
          {compact([formatEuros(priceEur), formatArea(areaM2), address]).join(' · ')}
        </Text>
      )}
      {documentTitle ? <Badge icon="document-lock-outline" label={documentTitle} /> : null}
      {text ? (
        <Text selectable variant="callout">
          {text}
        </Text>
      ) : null}
      {sentAt !== null && (
        <Text variant="caption" color="muted">
          {formatInstant(sentAt)}
        </Text>
      )}
    </View>
  );
}

export function ReportEvidence({ report }: { report: ReportCase }): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatInstant } = useFormatter();
  const getUserName = useUserName();
  const { kind, snapshot, listing } = report;
  return (
    <>
      <Card className="gap-3">
        <SectionHeading
          title={t('evidence.report')}
          subtitle={`${getUserName(report.reporter)} · ${formatInstant(report.createdAt)}`}
        />
        <ReasonPanel reason={report.reason} note={report.note} />
      </Card>
      {(kind !== 'user' || snapshot.text !== '') && (
        <Card className="gap-3">
          <SectionHeading title={t(`evidence.snapshot.${kind}`)} />
          <SnapshotQuote snapshot={snapshot} />
        </Card>
      )}
      {kind !== 'listing' && <Notice icon="lock-closed-outline" message={t('evidence.privacy')} />}
      {listing && listing.status !== 'withdrawn' && (
        <>
          <SectionHeading title={t('evidence.currentListing')} className="px-1 pt-2" />
          <ListingEvidence listing={listing} />
        </>
      )}
    </>
  );
}

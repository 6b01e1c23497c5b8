import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PriceCheckResponse } from '@/api';
import { useFormatter } from '@/format';
import { Card, EmptyView, GradientPanel, Notice, Row, RowGroup, Text } from '@/ui';

import { NextSteps } from './NextSteps';
import type { PriceCheckSubmission } from './schema';
import { VerdictCard } from './VerdictCard';

interface PriceCheckResultProps {
  submission: PriceCheckSubmission;
  result: PriceCheckResponse;
  onEdit: () => void;
}

export function PriceCheckResult({
  submission: { addressLabel, query },
  result,
  onEdit,
}: PriceCheckResultProps): ReactElement {
  const { t } = useTranslation(['priceCheck', 'addresses', 'value']);
  const { formatArea, formatEuros, formatEurosPerSquareMetre, formatSemester } = useFormatter();
  const { resolvedAddress, zone, estimate, noEstimateReason, verdict } = result;
  const address = resolvedAddress?.address ?? addressLabel;
  const precision = resolvedAddress?.precision ?? 'exact';

  return (
    <>
      <GradientPanel className="gap-4 rounded-card p-5">
        <View accessible>
          <Text variant="heading" color="white">
            {address}
          </Text>
          <Text variant="footnote" color="white" className="opacity-80">
            {[zone?.name, formatArea(query.areaM2)].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View accessible>
          <Text variant="footnote" color="white" className="opacity-80">
            {t('estimate')}
          </Text>
          <Text variant="hero" color="white">
            {formatEuros(estimate?.value)}
          </Text>
          {estimate && (
            <Text variant="footnote" color="white">
              {t('range', { low: formatEuros(estimate.low), high: formatEuros(estimate.high) })}
            </Text>
          )}
        </View>
      </GradientPanel>
      {precision !== 'exact' && <Notice message={t(`addresses:precision.${precision}`)} />}
      {noEstimateReason && (
        <Card>
          <EmptyView
            scene="map"
            title={t(`noEstimate.${noEstimateReason}.title`)}
            message={t(`noEstimate.${noEstimateReason}.message`)}
          />
        </Card>
      )}
      {verdict && <VerdictCard verdict={verdict} />}
      {estimate && (
        <RowGroup footnote={t('askingNote')}>
          <Row label={t('typicalAskingPrice')} value={formatEuros(estimate.typicalAskingPrice)} />
          {verdict && (
            <Row
              label={t('askingPerSquareMetre')}
              value={formatEurosPerSquareMetre(verdict.askingPriceEur / query.areaM2)}
            />
          )}
          <Row label={t('zonePrice')} value={formatEurosPerSquareMetre(zone?.medianEurM2)} />
        </RowGroup>
      )}
      {estimate && !verdict && (
        <Notice
          tone="accent"
          icon="pricetag"
          message={t('addPrice.message')}
          action={{ label: t('addPrice.action'), onPress: onEdit }}
        />
      )}
      <NextSteps
        price={query.askingPriceEur ?? estimate?.value}
        point={zone ? { lat: result.lat, lng: result.lng, label: address } : undefined}
      />
      {estimate && (
        <Notice message={t('value:source', { semester: formatSemester(zone?.semester) })} />
      )}
    </>
  );
}

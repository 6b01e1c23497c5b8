import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PRICE_RULES } from '@/features/homeAttributes';
import type { Home } from '@/features/homes';
import { parseNumber, useFormatter } from '@/format';
import { Notice, Row, RowGroup } from '@/ui';

import { getPriceBand } from './pricing';

interface PriceGuideProps {
  home: Home;
  /** The content of the price field. */
  priceText: string;
}

/** Compares a price with the zone and the home's valuation, and states its consequence. */
export function PriceGuide({ home, priceText }: PriceGuideProps): ReactElement {
  const { t } = useTranslation('selling');
  const { formatEuros, formatEurosPerSquareMetre, formatPercent } = useFormatter();
  const { areaM2, zone, valuation } = home;
  const parsed = parseNumber(priceText, PRICE_RULES.kind);
  const priceEur =
    parsed.ok && parsed.value !== null && parsed.value >= PRICE_RULES.min ? parsed.value : null;
  const medianEurM2 = zone?.medianEurM2;
  const band = priceEur && medianEurM2 ? getPriceBand(priceEur, areaM2, medianEurM2) : null;
  const highPriceEur = valuation?.askingPriceHigh ?? valuation?.high ?? Infinity;

  function describeDifference(referenceEur: number): string | undefined {
    if (priceEur === null) return undefined;
    const ratio = priceEur / referenceEur - 1;
    if (Math.abs(ratio) < 0.005) return t('price.inLine');
    const percent = formatPercent(Math.abs(ratio), { fractionDigits: 0 });
    return t(ratio > 0 ? 'price.above' : 'price.below', { percent });
  }

  return (
    <>
      {band === 'review' && (
        <Notice tone="warning" {...t('price.review', { returnObjects: true })} />
      )}
      {band === 'bargain' && (
        <Notice tone="success" icon="pricetag" {...t('price.bargain', { returnObjects: true })} />
      )}
      {band === 'regular' && priceEur !== null && priceEur > highPriceEur && (
        <Notice tone="accent" message={t('price.high')} />
      )}
      <RowGroup variant="inset">
        <Row
          label={t('price.perSquareMetre')}
          value={formatEurosPerSquareMetre(priceEur && priceEur / areaM2)}
        />
        <Row
          label={t('price.zoneMedian')}
          detail={medianEurM2 ? describeDifference(medianEurM2 * areaM2) : undefined}
          value={formatEurosPerSquareMetre(medianEurM2)}
        />
        {valuation && (
          <Row
            label={t(valuation.appraisal ? 'price.appraisal' : 'price.estimate')}
            detail={describeDifference(valuation.value)}
            value={formatEuros(valuation.value)}
          />
        )}
        {valuation?.askingPrice ? (
          <Row
            label={t('price.suggested')}
            detail={describeDifference(valuation.askingPrice)}
            value={formatEuros(valuation.askingPrice)}
          />
        ) : null}
      </RowGroup>
    </>
  );
}

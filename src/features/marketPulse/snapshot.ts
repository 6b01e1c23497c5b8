import type { MarketPulseResponse, PriceTrend } from '@/api';
import { createFormatter } from '@/format';
import { i18n, type Language } from '@/i18n';
import type { MarketFigures, MarketSnapshot } from '@/platform';

const MARKET_PATH = '/market';
const MAX_BAR_COUNT = 8;
/** A smaller change is displayed as 0.0%. */
const MIN_GROWTH_PCT = 0.05;
const TREND_PREFIXES = { up: '▲ ', down: '▼ ', flat: '' };

export interface SnapshotInputs {
  /** Undefined until the server has answered once. */
  pulse: MarketPulseResponse | undefined;
  isSignedIn: boolean;
  isLockEnabled: boolean;
  language: Language;
}

function getTrendDirection(growthPct: number | null): MarketFigures['trendDirection'] {
  if (growthPct === null || Math.abs(growthPct) < MIN_GROWTH_PCT) return 'flat';
  return growthPct > 0 ? 'up' : 'down';
}

function buildFigures(trend: PriceTrend, language: Language): MarketFigures {
  const t = i18n.getFixedT(language, 'widget');
  const { formatEurosPerSquareMetre, formatPercent, formatSemester } = createFormatter(language);
  const { growthPct } = trend;
  const growth = formatPercent(growthPct === null ? null : growthPct / 100, { signed: true });
  const trendDirection = getTrendDirection(growthPct);
  const prices = trend.history.slice(-MAX_BAR_COUNT).map(({ medianEurM2 }) => medianEurM2);
  return {
    price: formatEurosPerSquareMetre(trend.medianEurM2),
    trend: TREND_PREFIXES[trendDirection] + t('growth', { growth }),
    trendDirection,
    barHeights: prices.length > 1 ? prices.map((price) => price / Math.max(...prices)) : [],
    source: t('source', { semester: formatSemester(trend.semester) }),
  };
}

function buildEmptySnapshot(title: string, message: string): MarketSnapshot {
  const accessibilityLabel = `${title}. ${message}`;
  return { path: MARKET_PATH, title, message, isMessageHighlighted: false, accessibilityLabel };
}

/** With the lock enabled, the snapshot depends on neither the user's zone nor their matches. */
export function buildSnapshot({
  pulse,
  isSignedIn,
  isLockEnabled,
  language,
}: SnapshotInputs): MarketSnapshot {
  const t = i18n.getFixedT(language, 'widget');
  if (!isSignedIn) return buildEmptySnapshot(t('title'), t('signedOut'));
  const trend = (isLockEnabled ? null : pulse?.zone) ?? pulse?.city;
  if (!pulse || !trend) return buildEmptySnapshot(t('title'), t('empty'));

  const figures = buildFigures(trend, language);
  const title = trend === pulse.city ? t('cityTitle', { name: trend.name }) : trend.name;
  const count = isLockEnabled ? 0 : pulse.newMatchCount;
  const emptyMessage = isLockEnabled ? t('openMarket') : t('noMatches');
  const message = count > 0 ? t('matchCount', { count }) : emptyMessage;
  return {
    path: MARKET_PATH,
    title,
    figures,
    message,
    isMessageHighlighted: count > 0 || isLockEnabled,
    accessibilityLabel: [title, figures.price, figures.trend, message].join('. '),
  };
}

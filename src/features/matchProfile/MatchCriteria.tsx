import compact from 'lodash/compact';
import round from 'lodash/round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MarketListing, Match, MatchProfileResponse } from '@/api';
import { useFormatter } from '@/format';
import { Row, RowGroup } from '@/ui';

export type ScoredListing = Pick<MarketListing, 'id' | 'priceEur' | 'areaM2' | 'matchScore'>;

interface MatchCriteriaProps {
  listing: ScoredListing;
  match: Match;
  profile: MatchProfileResponse;
}

export function MatchCriteria({ listing, match, profile }: MatchCriteriaProps): ReactElement {
  const { t } = useTranslation('market');
  const { formatArea, formatEuros, formatNumber } = useFormatter();

  function describeNeeds(group: 'metNeeds' | 'unmetNeeds'): string | null {
    const needs = match[group].map((need) => t(`amenity.${need}`).toLowerCase()).join(', ');
    return needs ? t(`match.${group}`, { needs }) : null;
  }

  function explainCriterion({ name, isMet }: Match['criteria'][number]): string {
    switch (name) {
      case 'budget': {
        const budget = formatEuros(profile.budgetMax);
        const excess = formatEuros(
          listing.priceEur && profile.budgetMax && listing.priceEur - profile.budgetMax,
        );
        return isMet
          ? t('match.withinBudget', { budget })
          : t('match.overBudget', { budget, excess });
      }
      case 'area':
        return t('match.area', {
          area: formatArea(listing.areaM2),
          minArea: formatArea(profile.minAreaM2),
        });
      case 'location':
        return t(isMet ? 'match.insideLocation' : 'match.outsideLocation');
      case 'needs':
        return compact([describeNeeds('metNeeds'), describeNeeds('unmetNeeds')]).join('\n');
    }
  }

  return (
    <RowGroup variant="plain">
      {match.criteria.map((criterion) => (
        <Row
          key={criterion.name}
          icon={criterion.isMet ? 'checkmark' : 'remove'}
          tone={criterion.isMet ? 'success' : 'warning'}
          label={t(`match.criterion.${criterion.name}`)}
          detail={explainCriterion(criterion)}
          value={t('match.points', {
            points: formatNumber(round(criterion.points, 1)),
            maxPoints: formatNumber(round(criterion.maxPoints, 1)),
          })}
        />
      ))}
    </RowGroup>
  );
}

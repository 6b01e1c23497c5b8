import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '@/theme';
import { Text } from '@/ui';

import type { Portfolio } from './portfolio';

interface CoverageNoteProps {
  portfolio: Portfolio;
  color: ColorName;
}

/** States how many homes the equity and debt totals cover, when either omits a home. */
export function CoverageNote({ portfolio, color }: CoverageNoteProps): ReactElement | null {
  const { t } = useTranslation('portfolio');
  const { homeCount } = portfolio;
  const sentences = (['equityCount', 'debtCount'] as const)
    .filter((name) => portfolio[name] > 0 && portfolio[name] < homeCount)
    .map((name) => t(`coverage.${name}`, { coveredCount: portfolio[name], homeCount }));
  if (sentences.length === 0) return null;

  return (
    <Text variant="footnote" color={color}>
      {sentences.join(' ')}
    </Text>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MISSING_VALUE } from '@/format';
import { Card, EmptyView, Text } from '@/ui';

import type { LocalHome } from './localHome';

const STATE_SCENES = {
  unsynced: 'offline',
  unlocated: 'search',
  outside_coverage: 'map',
  zone_without_quotation: 'map',
} as const;

interface NoValuationCardProps {
  home: LocalHome;
  onEditDetails: () => void;
}

function getState({ noValuationReason, lat }: LocalHome): keyof typeof STATE_SCENES {
  // The server gives either a valuation or a reason, so a home with neither has not reached it.
  if (noValuationReason === null) return 'unsynced';
  return lat === null ? 'unlocated' : noValuationReason;
}

export function NoValuationCard({ home, onEditDetails }: NoValuationCardProps): ReactElement {
  const { t } = useTranslation('value');
  const state = getState(home);

  return (
    <Card>
      <Text variant="footnote" color="secondary">
        {t('estimate.title')}
      </Text>
      <Text variant="display">{MISSING_VALUE}</Text>
      <EmptyView
        scene={STATE_SCENES[state]}
        title={t(`unavailable.${state}.title`)}
        message={t(`unavailable.${state}.message`)}
        action={
          state === 'unsynced'
            ? undefined
            : { label: t('unavailable.checkAddress'), variant: 'tinted', onPress: onEditDetails }
        }
      />
    </Card>
  );
}

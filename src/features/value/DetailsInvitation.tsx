import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconDisc, Text } from '@/ui';

import type { LocalHome } from './localHome';
import { listMissingDetails } from './missingDetails';

const MIN_MISSING_COUNT = 2;

interface DetailsInvitationProps {
  home: LocalHome;
  onEditDetails: () => void;
}

export function DetailsInvitation({
  home,
  onEditDetails,
}: DetailsInvitationProps): ReactElement | null {
  const { t } = useTranslation(['value', 'homes']);
  const labels = listMissingDetails(home).map((detail) => t(`homes:fact.${detail}`).toLowerCase());
  // Adding details would outdate a paid appraisal.
  if (labels.length < MIN_MISSING_COUNT || home.valuation?.appraisal) return null;

  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconDisc icon="options-outline" />
        <View className="flex-1">
          <Text role="heading" weight="semibold">
            {t('invitation.title')}
          </Text>
          <Text variant="footnote" color="secondary">
            {t('invitation.message', {
              details: labels.slice(0, -1).join(', '),
              lastDetail: labels.at(-1),
            })}
          </Text>
        </View>
      </View>
      <Button icon="add" label={t('invitation.action')} onPress={onEditDetails} />
    </Card>
  );
}

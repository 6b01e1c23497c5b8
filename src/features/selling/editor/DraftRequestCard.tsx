import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetWalletQuery } from '@/api';
import { usePaidAction } from '@/features/jobs';
import { Button, Card, Icon, Row, SegmentedControl } from '@/ui';

const LANGUAGES = ['it', 'en'] as const;
const TONES = ['professional', 'warm', 'concise'] as const;

interface DraftRequestCardProps {
  homeId: string;
  startsExpanded: boolean;
  onStarted: (jobId: string) => void;
}

export function DraftRequestCard({
  homeId,
  startsExpanded,
  onStarted,
}: DraftRequestCardProps): ReactElement {
  const { t, i18n } = useTranslation(['selling', 'jobs']);
  const { data: wallet } = useGetWalletQuery();
  const action = usePaidAction({ kind: 'listing', homeId, onStarted: ({ id }) => onStarted(id) });
  const [isExpanded, setIsExpanded] = useState(startsExpanded);
  const [language, setLanguage] = useState(i18n.language);
  const [tone, setTone] = useState<(typeof TONES)[number]>('professional');
  const label = t('draft.action');

  return (
    <Card padded={false} className="py-1">
      <Row
        icon="sparkles"
        label={t('draft.title')}
        detail={t('draft.subtitle')}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View className="gap-2.5 px-4 pb-3 pt-1">
          <SegmentedControl
            label={t('draft.language')}
            options={LANGUAGES.map((value) => ({ value, label: t(`draft.languages.${value}`) }))}
            value={language}
            onChange={setLanguage}
          />
          <SegmentedControl
            label={t('draft.tone')}
            options={TONES.map((value) => ({ value, label: t(`draft.tones.${value}`) }))}
            value={tone}
            onChange={setTone}
          />
          <Button
            variant="tinted"
            size="medium"
            icon="sparkles"
            label={wallet ? t('jobs:bar.label', { label, count: wallet.costs.listing }) : label}
            onPress={() => action.open({ body: { language, tone } })}
          />
        </View>
      )}
      {action.sheet}
    </Card>
  );
}

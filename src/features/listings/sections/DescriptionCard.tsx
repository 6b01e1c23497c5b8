import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Text } from '@/ui';

const COLLAPSED_LINE_COUNT = 7;
const MAX_UNCOLLAPSED_LENGTH = 450;

export function DescriptionCard({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('listing');
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <Card className="gap-2">
      <Text role="heading" variant="heading">
        {t('description.title')}
      </Text>
      <Text variant="callout" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isCollapsed && (
        <Button
          variant="text"
          size="small"
          label={t('description.expand')}
          onPress={() => setIsExpanded(true)}
          className="-mb-2"
        />
      )}
    </Card>
  );
}

import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetWalletQuery } from '@/api';
import { Badge, Card, Icon, IconDisc, SectionHeading, Text } from '@/ui';

import { TOOLS, type Tool } from './tools';

const [PAID_TOOLS, FREE_TOOLS] = partition(TOOLS, 'paidAction');

interface CatalogueProps {
  onSelectTool: (tool: Tool) => void;
}

function ToolText({ tool }: { tool: Tool }): ReactElement {
  const { t } = useTranslation('tools');
  return (
    <View>
      <Text weight="semibold">{t(`items.${tool.id}.title`)}</Text>
      <Text variant="footnote" color="muted">
        {t(`items.${tool.id}.description`)}
      </Text>
    </View>
  );
}

export function Catalogue({ onSelectTool }: CatalogueProps): ReactElement {
  const { t } = useTranslation(['tools', 'coins']);
  const { data: wallet } = useGetWalletQuery();

  return (
    <View className="gap-3">
      {PAID_TOOLS.map((tool) => (
        <Card
          key={tool.id}
          className="flex-row items-center gap-3.5"
          onPress={() => onSelectTool(tool)}
        >
          <IconDisc solid icon={tool.icon} size={48} />
          <View className="flex-1 gap-1.5">
            <ToolText tool={tool} />
            {wallet && tool.paidAction && (
              <Badge
                tone="warning"
                className="self-start"
                label={t('coins:coinCount', { count: wallet.costs[tool.paidAction] })}
              />
            )}
          </View>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Card>
      ))}
      <SectionHeading title={t('freeTitle')} className="mt-2" />
      <View className="flex-row flex-wrap gap-3">
        {FREE_TOOLS.map((tool) => (
          <Card key={tool.id} className="grow basis-2/5 gap-2.5" onPress={() => onSelectTool(tool)}>
            <IconDisc icon={tool.icon} size={40} />
            <ToolText tool={tool} />
          </Card>
        ))}
      </View>
    </View>
  );
}

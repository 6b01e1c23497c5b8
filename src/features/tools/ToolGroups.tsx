import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetWalletQuery } from '@/api';
import { getPriceCheckHref } from '@/features/priceCheck';
import {
  Badge,
  Card,
  GradientPanel,
  Icon,
  IconDisc,
  Row,
  RowGroup,
  SectionHeading,
  Text,
} from '@/ui';

import { BUYING_TOOLS, type OwnerTool } from './tools';
import { getComingSoonHref, UPCOMING_SERVICES } from './upcomingServices';

function PriceCheckCard(): ReactElement {
  const { t } = useTranslation(['tools', 'priceCheck']);
  return (
    <Card padded={false} onPress={() => router.push(getPriceCheckHref())}>
      <GradientPanel className="flex-row items-center gap-3.5 rounded-card px-4 py-5">
        <IconDisc icon="speedometer" size={52} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" color="white">
            {t('priceCheck:title')}
          </Text>
          <Text variant="footnote" color="white" className="opacity-90">
            {t('priceCheck:description')}
          </Text>
        </View>
        <Icon name="arrow-forward" size={20} color="white" />
      </GradientPanel>
    </Card>
  );
}

export function BuyingGroup({ homeId }: { homeId?: string }): ReactElement {
  const { t } = useTranslation('tools');
  return (
    <View className="gap-3">
      <SectionHeading
        title={t('group.buying')}
        trailing={<Badge tone="success" label={t('free')} />}
      />
      <PriceCheckCard />
      <View className="flex-row flex-wrap gap-3">
        {BUYING_TOOLS.map(({ id, icon, getHref }) => (
          <Card
            key={id}
            className="grow basis-2/5 gap-2.5"
            onPress={() => router.push(getHref(homeId))}
          >
            <IconDisc icon={icon} size={40} />
            <View>
              <Text variant="callout" weight="semibold">
                {t(`items.${id}.title`)}
              </Text>
              <Text variant="footnote" color="muted">
                {t(`items.${id}.description`)}
              </Text>
            </View>
          </Card>
        ))}
      </View>
    </View>
  );
}

interface OwnerGroupProps {
  title: string;
  tools: readonly OwnerTool[];
  onOpen: (tool: OwnerTool) => void;
}

export function OwnerGroup({ title, tools, onOpen }: OwnerGroupProps): ReactElement {
  const { t } = useTranslation(['tools', 'coins']);
  const { data: wallet } = useGetWalletQuery();
  return (
    <View className="gap-3">
      <SectionHeading title={title} />
      <RowGroup>
        {tools.map((tool) => (
          <Row
            key={tool.id}
            icon={tool.icon}
            label={t(`items.${tool.id}.title`)}
            detail={t(`items.${tool.id}.description`)}
            trailing={
              wallet &&
              tool.paidAction && (
                <Badge
                  tone="warning"
                  label={t('coins:coinCount', { count: wallet.costs[tool.paidAction] })}
                />
              )
            }
            onPress={() => onOpen(tool)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

export function UpcomingGroup({ homeId }: { homeId?: string }): ReactElement {
  const { t } = useTranslation('tools');
  return (
    <View className="gap-3">
      <SectionHeading title={t('comingSoon.title')} />
      <View className="flex-row flex-wrap gap-3">
        {UPCOMING_SERVICES.map(({ id, icon }) => (
          <Card
            key={id}
            padded={false}
            aria-label={`${t(`services.${id}.title`)}, ${t('comingSoon.title')}`}
            className="grow basis-1/4 items-center gap-2 px-2 py-4"
            onPress={() => router.push(getComingSoonHref(id, homeId))}
          >
            <IconDisc icon={icon} tone="neutral" size={40} />
            <Text variant="label" weight="semibold" className="text-center">
              {t(`services.${id}.title`)}
            </Text>
          </Card>
        ))}
      </View>
    </View>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QuoteGroup, QuoteLine } from '@/api';
import { useFormatter } from '@/format';
import { useLanguage } from '@/i18n';
import { Icon, Text, Touchable } from '@/ui';

import { GROUP_STYLES } from './works';

function LineItem({ line }: { line: QuoteLine }): ReactElement {
  const { t } = useTranslation('renovation');
  const { formatEuros, formatNumber } = useFormatter();
  const language = useLanguage();
  const quantity = t(`units.${line.unit}`, { quantity: formatNumber(line.quantity) });

  return (
    <View accessible>
      <View className="flex-row gap-3">
        <Text variant="label" weight="medium" className="flex-1">
          {line.label[language]}
        </Text>
        <Text tabular variant="label" weight="medium">
          {formatEuros(line.amount, { cents: true })}
        </Text>
      </View>
      <Text variant="caption" color="secondary">
        {`${line.code} · ${quantity} × ${formatEuros(line.unitPrice, { cents: true })}`}
      </Text>
    </View>
  );
}

interface GroupRowProps {
  group: QuoteGroup;
  /** The group's part of the works, from 0 to 1. */
  share: number;
}

/** A group's amount, which expands to its line items and their assumptions. */
export function GroupRow({ group, share }: GroupRowProps): ReactElement {
  const { t } = useTranslation('renovation');
  const { formatEuros, formatPercent } = useFormatter();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const { icon, color } = GROUP_STYLES[group.name];

  return (
    <View className="px-4">
      <Touchable
        feedback="row"
        aria-expanded={isExpanded}
        className="min-h-14 flex-row items-center gap-3 py-2"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View
          className="h-9 w-9 items-center justify-center rounded-full"
          style={{ backgroundColor: color }}
        >
          <Icon name={icon} size={18} color="white" />
        </View>
        <View className="flex-1">
          <Text variant="callout" weight="semibold">
            {t(`groups.${group.name}`)}
          </Text>
          <Text variant="footnote" color="muted">
            {t('quote.groupDetail', {
              count: group.lines.length,
              share: formatPercent(share, { fractionDigits: 0 }),
            })}
          </Text>
        </View>
        <Text tabular variant="callout" weight="semibold">
          {formatEuros(group.amount)}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />
      </Touchable>
      {isExpanded && (
        <View className="mb-3 gap-3 rounded-control bg-inset p-3">
          <Text variant="footnote" color="secondary">
            {group.note[language]}
          </Text>
          {group.lines.map((line) => (
            <LineItem key={line.code} line={line} />
          ))}
        </View>
      )}
    </View>
  );
}
